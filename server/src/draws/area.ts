import { registerFixtureKind } from '../matches/fixtures';
import type { Area } from '../platform/area';
import { drawFixtures } from './fixture';

export const drawsArea: Area = {
  start(context) {
    registerFixtureKind(context, 'draw', drawFixtures);
  },
  rooms: { tournament: (_, user) => user !== null },
};
