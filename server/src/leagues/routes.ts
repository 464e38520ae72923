import { DONE } from '@squash/core/api/fields';
import { leaguesApi, teamsApi, tiesApi } from '@squash/core/leagues/api';
import type { RegisterRoute } from '../platform/route';
import { correctLineUp, nameReferees, scheduleTie, submitLineUp } from './arrangements';
import { makeFixtures, withdrawFixtures } from './fixtureList';
import { abandonLeague, foundLeague, reviseLeague } from './leagueSetUp';
import { leaguesOf, listTies, nextStepsOf } from './listing';
import { readTie } from './openTie';
import { readOverview } from './overview';
import { enterTeam, leaveTeam, readTeam, reviseTeam, withdrawTeam } from './rosters';
import {
  awardTie,
  clearRubberResult,
  concedeTie,
  enterRubberResult,
  finaliseTie,
} from './tieResults';

const whenDone = (work: Promise<void>): Promise<typeof DONE> => work.then(() => DONE);

export function leagueRoutes(route: RegisterRoute): void {
  route(leaguesApi.mine, ({ context, user, query }) => leaguesOf(context, user.id, query));
  route(leaguesApi.next, ({ context, user }) => nextStepsOf(context, user.id));
  route(leaguesApi.create, ({ context, user, body }) => foundLeague(context, user.id, body));
  route(leaguesApi.read, ({ context, user, params }) => readOverview(context, user.id, params.id));
  route(leaguesApi.edit, ({ context, user, params, body }) =>
    reviseLeague(context, user, params.id, body),
  );
  route(leaguesApi.remove, ({ context, user, params }) =>
    whenDone(abandonLeague(context, user, params.id)),
  );
  route(leaguesApi.makeFixtures, ({ context, user, params }) =>
    whenDone(makeFixtures(context, user, params.id)),
  );
  route(leaguesApi.withdrawFixtures, ({ context, user, params }) =>
    whenDone(withdrawFixtures(context, user, params.id)),
  );
  route(leaguesApi.ties, ({ context, params, query }) => listTies(context, params.id, query));

  route(teamsApi.add, ({ context, user, params, body }) =>
    enterTeam(context, user, params.id, body),
  );
  route(teamsApi.read, ({ context, params }) => readTeam(context, params.id));
  route(teamsApi.edit, ({ context, user, params, body }) =>
    reviseTeam(context, user, params.id, body),
  );
  route(teamsApi.remove, ({ context, user, params }) =>
    whenDone(withdrawTeam(context, user, params.id)),
  );
  route(teamsApi.leave, ({ context, user, params }) =>
    whenDone(leaveTeam(context, user.id, params.id)),
  );

  route(tiesApi.read, ({ context, params }) => readTie(context, params.id));
  route(tiesApi.schedule, ({ context, user, params, body }) =>
    scheduleTie(context, user, params.id, body),
  );
  route(tiesApi.nameReferees, ({ context, user, params, body }) =>
    nameReferees(context, user, params.id, body.refereeIds),
  );
  route(tiesApi.setLineUp, ({ context, user, params: { id, side }, body }) =>
    submitLineUp(context, user, id, { side, ...body }),
  );
  route(tiesApi.correctLineUp, ({ context, user, params: { id, side }, body }) =>
    correctLineUp(context, user, id, { side, ...body }),
  );
  route(tiesApi.concede, ({ context, user, params }) =>
    concedeTie(context, user, params.id, params.side),
  );
  route(tiesApi.enterResult, ({ context, user, params, body }) =>
    enterRubberResult(context, user, params.id, body),
  );
  route(tiesApi.clearResult, ({ context, user, params }) =>
    clearRubberResult(context, user, params.id),
  );
  route(tiesApi.finalise, ({ context, user, params }) => finaliseTie(context, user, params.id));
  route(tiesApi.award, ({ context, user, params, body }) =>
    awardTie(context, user, params.id, body.winner),
  );
}
