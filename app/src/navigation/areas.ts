import { routes as accounts } from '../screens/accounts/routes';
import { routes as alerts } from '../screens/alerts/routes';
import { routes as draws } from '../screens/draws/routes';
import { routes as federation } from '../screens/federation/routes';
import { routes as home } from '../screens/home/routes';
import { routes as imports } from '../screens/imports/routes';
import { routes as ladders } from '../screens/ladders/routes';
import { routes as leagues } from '../screens/leagues/routes';
import { routes as live } from '../screens/live/routes';
import { routes as matches } from '../screens/matches/routes';
import { routes as news } from '../screens/news/routes';
import { routes as players } from '../screens/players/routes';
import { routes as rankings } from '../screens/rankings/routes';
import { routes as scoring } from '../screens/scoring/routes';
import { routes as settings } from '../screens/settings/routes';
import { routes as support } from '../screens/support/routes';
import { routes as tournaments } from '../screens/tournaments/routes';
import { routes as venues } from '../screens/venues/routes';
import { routes as videos } from '../screens/videos/routes';
import type { AreaRoutes } from './areaRoutes';

export const areas: AreaRoutes[] = [
  accounts,
  alerts,
  draws,
  federation,
  home,
  imports,
  ladders,
  leagues,
  live,
  matches,
  news,
  players,
  rankings,
  scoring,
  settings,
  support,
  tournaments,
  venues,
  videos,
];
