import { registerImporter } from '../imports/importers';
import type { Area } from '../platform/area';
import { seedVenues } from './demo';
import { purgePosts } from './feed';
import { setHomeClubs } from './homeClubs';
import { venueImporter } from './import/importer';
import { venueRoutes } from './routes';

export const venuesArea: Area = {
  start: (context) => registerImporter(context, venueImporter),
  routes: venueRoutes,
  seedDemo: seedVenues,
  async purgeUser(context, userId) {
    await purgePosts(context, userId);
    await setHomeClubs(context, userId, []);
  },
};
