import type { Area } from '../platform/area';
import { seedAccounts } from './demo';
import { accountRoutes } from './routes';
import { dropExpiredSessions } from './sessions';
import { dropOldCodes } from './signInCodes';

export const accountsArea: Area = {
  routes: accountRoutes,
  jobs: { dropExpiredSessions, dropOldCodes },
  seedDemo: seedAccounts,
};
