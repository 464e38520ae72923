import { venuesApi } from '@squash/core/venues/api';
import type { Area } from '../platform/area';
import { seedVenues } from './demo';
import { setHomeClubs } from './homeClubs';
import { searchClubs } from './search';

export const venuesArea: Area = {
  routes(route) {
    route(venuesApi.list, ({ context, query }) => searchClubs(context, query));
  },
  seedDemo: seedVenues,
  purgeUser: (context, userId) => setHomeClubs(context, userId, []),
};
