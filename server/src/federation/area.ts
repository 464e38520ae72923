import { registerImporter } from '../imports/importers';
import type { Area } from '../platform/area';
import { seedFederation } from './demo';
import { purgeFollows } from './follows';
import { rankingsImporter } from './rankingsImporter';
import { federationRoutes } from './routes';
import { titlesImporter } from './titlesImporter';

export const federationArea: Area = {
  routes: federationRoutes,
  start(context) {
    registerImporter(context, rankingsImporter);
    registerImporter(context, titlesImporter);
  },
  seedDemo: seedFederation,
  purgeUser: purgeFollows,
};
