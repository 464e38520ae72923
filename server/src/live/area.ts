import type { Area } from '../platform/area';
import { playSampleMatches, seedSampleStream } from './demo';
import { liveRoutes } from './routes';

export const liveArea: Area = {
  routes: liveRoutes,
  jobs: { playSampleMatches },
  seedDemo: seedSampleStream,
};
