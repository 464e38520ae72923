import { accountsArea } from './accounts/area';
import { alertsArea } from './alerts/area';
import { deletionArea } from './deletion/area';
import { drawsArea } from './draws/area';
import { federationArea } from './federation/area';
import { importsArea } from './imports/area';
import { laddersArea } from './ladders/area';
import { leaguesArea } from './leagues/area';
import { liveArea } from './live/area';
import { matchesArea } from './matches/area';
import { mediaArea } from './media/area';
import { newsArea } from './news/area';
import { placesArea } from './places/area';
import type { Area } from './platform/area';
import { playersArea } from './players/area';
import { rankingsArea } from './rankings/area';
import { scoringArea } from './scoring/area';
import { supportArea } from './support/area';
import { tournamentsArea } from './tournaments/area';
import { venuesArea } from './venues/area';
import { videosArea } from './videos/area';

/** The demo is seeded in this order, so an area comes after those that it builds on. */
const productAreas: Area[] = [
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
  playersArea,
  drawsArea,
  federationArea,
  liveArea,
  leaguesArea,
  laddersArea,
  videosArea,
  newsArea,
  supportArea,
];

export const areas: Area[] = [...productAreas, deletionArea(productAreas)];
