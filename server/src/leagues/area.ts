import { uuid } from '@squash/core/api/fields';
import { registerFixtureKind } from '../matches/fixtures';
import type { Area } from '../platform/area';
import { seedLeague } from './demo';
import { remindCaptains } from './lineUpReminders';
import { purgeLeagues } from './purge';
import { leagueRoutes } from './routes';
import { rubberRules } from './rubberFixtures';

export const leaguesArea: Area = {
  routes: leagueRoutes,
  start: (context) => registerFixtureKind(context, 'rubber', rubberRules),
  jobs: { remindCaptains },
  // Anyone signed in who has a league's link may follow it.
  rooms: { league: (_context, user, id) => user !== null && uuid.safeParse(id).success },
  seedDemo: seedLeague,
  purgeUser: purgeLeagues,
};
