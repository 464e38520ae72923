import { placesApi } from '@squash/core/places/api';
import type { Area } from '../platform/area';
import { searchCities } from './cities';

export const placesArea: Area = {
  routes(route) {
    route(placesApi.cities, ({ query }) => ({ items: searchCities(query), nextCursor: null }));
  },
};
