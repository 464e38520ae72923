import { uuid } from '@squash/core/api/fields';
import type { Area } from '../platform/area';
import { ageActivity } from './activity';
import { seedMatches } from './demo';
import { purgeMatches } from './purge';
import { matchRoutes } from './routes';

export const matchesArea: Area = {
  routes: matchRoutes,
  // Anyone signed in who has a match's link may watch, even before its first upload.
  rooms: { match: (_context, user, id) => user !== null && uuid.safeParse(id).success },
  jobs: { ageActivity },
  seedDemo: seedMatches,
  purgeUser: purgeMatches,
};
