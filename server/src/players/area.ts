import type { Area } from '../platform/area';
import { seedPlayers } from './demo';
import { tidyOpenGames } from './openGames';
import { purgePlayer } from './purge';
import { expireRequests } from './requests';
import { playerRoutes } from './routes';

export const playersArea: Area = {
  routes: playerRoutes,
  jobs: { expireRequests: (context) => expireRequests(context), tidyOpenGames },
  seedDemo: seedPlayers,
  purgeUser: purgePlayer,
};
