import type { Area } from '../platform/area';
import { failAbandonedAttempts } from './attempts';
import { purgeVideos } from './library';
import { videoRoutes } from './routes';
import { youtubeSettings } from './youtube/settings';

export const videosArea: Area = {
  routes: videoRoutes,
  start: (context) => void youtubeSettings(context),
  jobs: { failAbandonedAttempts },
  purgeUser: purgeVideos,
};
