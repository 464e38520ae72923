import type { FastifyReply } from 'fastify';
import { DONE } from '@squash/core/api/fields';
import { tournamentsApi } from '@squash/core/tournaments/api';
import { countOptions } from '@squash/core/tournaments/counts';
import type { Listing, Viewpoint } from '@squash/core/tournaments/filter';
import type { Caller, Context } from '../platform/context';
import { publicOrigin } from '../platform/publicOrigin';
import { found, Refusal } from '../platform/refusal';
import type { RegisterRoute } from '../platform/route';
import { addTournament, editTournament } from './byHand';
import { calendarOf } from './calendarCopy';
import { calendarText } from './feed';
import { pageJson, seasonJson } from './listReplies';
import { readTournamentWithHistory } from './lookup';
import { outlookFor } from './outlook';
import { plannedReminders } from './reminders';
import { unwatchTournament, watchedIds, watchTournament } from './watchList';

const JSON_TYPE = 'application/json; charset=utf-8';
const NOTHING_WATCHED: ReadonlySet<string> = new Set();
/** For the routes that go through every tournament. */
const WHOLE_CALENDAR = { rateLimit: { max: 300, timeWindow: '1 minute' } };

async function viewpointOf(
  context: Context,
  user: Caller | null,
  needsWatchList: boolean,
): Promise<Viewpoint> {
  const now = context.clock.now().getTime();
  if (!needsWatchList) return { now, watched: NOTHING_WATCHED };
  if (!user) throw new Refusal(401, 'Sign in to see your watch list');
  return { now, watched: new Set(await watchedIds(context, user.id)) };
}

async function sendCalendar(
  context: Context,
  reply: FastifyReply,
  listings: Listing[],
): Promise<FastifyReply> {
  const origin = publicOrigin(context, reply.request);
  return reply
    .type('text/calendar; charset=utf-8')
    .send(await calendarText(context, listings, origin));
}

export function tournamentRoutes(route: RegisterRoute): void {
  route(tournamentsApi.list, async ({ context, user, query, reply }) => {
    const viewpoint = await viewpointOf(context, user, query.watching);
    return reply.type(JSON_TYPE).send(pageJson(calendarOf(context), query, viewpoint));
  });
  route(
    tournamentsApi.counts,
    async ({ context, user, query }) => {
      const viewpoint = await viewpointOf(context, user, query.watching || user !== null);
      const today = query.today ?? context.clock.now().toISOString().slice(0, 10);
      return countOptions(calendarOf(context).listings, query, viewpoint, today);
    },
    WHOLE_CALENDAR,
  );
  route(
    tournamentsApi.season,
    ({ context, reply }) =>
      reply.type(JSON_TYPE).send(seasonJson(calendarOf(context), context.clock.now())),
    WHOLE_CALENDAR,
  );
  route(
    tournamentsApi.feed,
    async ({ context, user, query, reply }) => {
      const viewpoint = await viewpointOf(context, user, query.watching);
      return sendCalendar(context, reply, calendarOf(context).search(query, viewpoint));
    },
    WHOLE_CALENDAR,
  );
  route(tournamentsApi.detail, ({ context, params }) =>
    readTournamentWithHistory(context, params.id),
  );
  route(tournamentsApi.calendarFile, ({ context, params, reply }) => {
    const listing = found(calendarOf(context).get(params.id), 'Tournament');
    void reply.header('content-disposition', 'attachment; filename="tournament.ics"');
    return sendCalendar(context, reply, [listing]);
  });

  route(tournamentsApi.watch, ({ context, user, params }) =>
    watchTournament(context, user.id, params.id).then(() => DONE),
  );
  route(tournamentsApi.unwatch, ({ context, user, params }) =>
    unwatchTournament(context, user.id, params.id).then(() => DONE),
  );
  route(tournamentsApi.watched, async ({ context, user }) => ({
    ids: await watchedIds(context, user.id),
  }));
  route(tournamentsApi.outlook, ({ context, user }) => outlookFor(context, user.id));
  route(tournamentsApi.reminders, async ({ context, user }) => ({
    items: await plannedReminders(context, user.id),
  }));

  route(tournamentsApi.add, ({ context, body }) => addTournament(context, body));
  route(tournamentsApi.edit, ({ context, params, body }) =>
    editTournament(context, params.id, body),
  );
}
