import { registerImporter } from '../imports/importers';
import { registerFixtureKind } from '../matches/fixtures';
import type { Area } from '../platform/area';
import { seedDraws } from './demo';
import { drawFixtures } from './fixture';
import { drawsImporter } from './imports/drawsImporter';
import { entriesImporter } from './imports/entriesImporter';
import { purgeDraws } from './purge';
import { drawRoutes } from './routes';

export const drawsArea: Area = {
  routes: drawRoutes,
  start(context) {
    registerFixtureKind(context, 'draw', drawFixtures);
    registerImporter(context, entriesImporter);
    registerImporter(context, drawsImporter);
  },
  rooms: { tournament: (_, user) => user !== null },
  seedDemo: seedDraws,
  purgeUser: purgeDraws,
};
