import { DONE } from '@squash/core/api/fields';
import type { Category } from '@squash/core/categories/categories';
import { drawsApi } from '@squash/core/draws/api';
import { localApi } from '@squash/core/draws/localApi';
import { organiserApi } from '@squash/core/draws/organiserApi';
import type { RegisterRoute } from '../platform/route';
import { sharedReply } from '../platform/sharedReads';
import { mayHaveEntries } from './entrants';
import {
  listEntries,
  listResults,
  matchDetail,
  orderOfPlay,
  playSchedule,
  wholeDraw,
} from './listings';
import {
  answerInvitation,
  createLocalTournament,
  editLocalTournament,
  invite,
  makeDraw,
  ownLocalTournaments,
} from './localTournaments';
import { nextMatchesOf } from './nextMatches';
import {
  dropReferee,
  enterResult,
  listReferees,
  nameReferee,
  removeDraw,
  removeEntry,
  reschedule,
  seedEntry,
  type DrawRef,
} from './organising';
import { playOverview } from './overview';

const done = (work: Promise<void>): Promise<typeof DONE> => work.then(() => DONE);
const drawOf = ({ id, category }: { id: string; category: Category }): DrawRef => ({
  tournamentId: id,
  category,
});

function viewerRoutes(route: RegisterRoute): void {
  route(drawsApi.overview, ({ context, user, params }) => playOverview(context, user, params.id));
  // Every viewer of a tournament asks for one of these as soon as a match begins or ends.
  route(drawsApi.draw, (call) =>
    sharedReply(call, () => wholeDraw(call.context, drawOf(call.params))),
  );
  route(drawsApi.schedule, (call) =>
    sharedReply(call, async () => ({ items: await playSchedule(call.context, call.params.id) })),
  );
  route(drawsApi.orderOfPlay, (call) =>
    sharedReply(call, () => orderOfPlay(call.context, call.params.id, call.query)),
  );
  route(drawsApi.results, (call) =>
    sharedReply(call, () => listResults(call.context, call.params.id, call.query)),
  );
  route(drawsApi.entries, ({ context, user, params, query }) =>
    listEntries(context, user, params.id, query),
  );
  route(drawsApi.match, ({ context, user, params }) => matchDetail(context, user, params.id));
  route(drawsApi.nextMatches, async ({ context, user }) => ({
    items: (await mayHaveEntries(context, user.id)) ? await nextMatchesOf(context, user.id) : [],
  }));
}

function organiserRoutes(route: RegisterRoute): void {
  route(organiserApi.reschedule, ({ context, user, params, body }) =>
    done(reschedule(context, user, params.id, body)),
  );
  route(organiserApi.enterResult, ({ context, user, params, body }) =>
    done(enterResult(context, user, params.id, body)),
  );
  route(organiserApi.clearResult, ({ context, user, params }) =>
    done(enterResult(context, user, params.id, null)),
  );
  route(organiserApi.makeDraw, ({ context, user, params, body }) =>
    done(makeDraw(context, user, drawOf(params), body.bestOf)),
  );
  route(organiserApi.removeDraw, ({ context, user, params }) =>
    done(removeDraw(context, user, drawOf(params))),
  );
  route(organiserApi.seed, ({ context, user, params, body }) =>
    done(seedEntry(context, user, params.id, body.seed)),
  );
  route(organiserApi.removeEntry, ({ context, user, params }) =>
    done(removeEntry(context, user, params.id)),
  );
  route(organiserApi.referees, async ({ context, user, params }) => ({
    items: await listReferees(context, user, params.id),
  }));
  route(organiserApi.nameReferee, ({ context, user, params: { id, userId } }) =>
    done(nameReferee(context, user, { tournamentId: id, userId })),
  );
  route(organiserApi.dropReferee, ({ context, user, params: { id, userId } }) =>
    done(dropReferee(context, user, { tournamentId: id, userId })),
  );
}

function localRoutes(route: RegisterRoute): void {
  route(localApi.own, ({ context, user, query }) => ownLocalTournaments(context, user.id, query));
  route(localApi.create, ({ context, user, body }) => createLocalTournament(context, user, body));
  route(localApi.edit, ({ context, user, params, body }) =>
    editLocalTournament(context, user, params.id, body),
  );
  route(localApi.invite, ({ context, user, params, body }) =>
    done(invite(context, user, drawOf({ ...params, ...body }), body.userId)),
  );
  route(localApi.answer, ({ context, user, params, body }) =>
    done(answerInvitation(context, user.id, params.id, body.accept)),
  );
}

export function drawRoutes(route: RegisterRoute): void {
  viewerRoutes(route);
  organiserRoutes(route);
  localRoutes(route);
}
