import { accountsArea } from './accounts/area';
import { alertsArea } from './alerts/area';
import { importsArea } from './imports/area';
import { matchesArea } from './matches/area';
import { mediaArea } from './media/area';
import { placesArea } from './places/area';
import type { Area } from './platform/area';
import { rankingsArea } from './rankings/area';
import { scoringArea } from './scoring/area';
import { tournamentsArea } from './tournaments/area';
import { venuesArea } from './venues/area';

/** The demo is seeded in this order, so an area comes after those that it builds on. */
export const areas: Area[] = [
  placesArea,
  accountsArea,
  mediaArea,
  alertsArea,
  venuesArea,
  importsArea,
  tournamentsArea,
  matchesArea,
  scoringArea,
  rankingsArea,
];
