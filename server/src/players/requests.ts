import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import {
  MAX_PENDING_REQUESTS,
  REQUEST_LIFE_DAYS,
  requestsChanged,
  RESEND_WAIT_DAYS,
  type PlayRequest,
  type RequestDraft,
} from '@squash/core/players/requests';
import { fullDay } from '@squash/core/tournaments/days';
import { readUser } from '../accounts/profiles';
import { users, type UserRow } from '../accounts/tables';
import { visibleTo } from '../accounts/visibility';
import { raiseAlerts } from '../alerts/alerts';
import type { Context } from '../platform/context';
import { broadcast, userRoom } from '../platform/realtime';
import { found, Refusal } from '../platform/refusal';
import { only } from '../platform/sql';
import { localDay } from '../tournaments/moments';
import {
  between,
  countRequests,
  lockPlayers,
  lockRequest,
  readRequest,
  standingRequestsWith,
  stillPending,
} from './requestRows';
import { playRequests } from './tables';

export type Answer = 'accepted' | 'declined' | 'withdrawn';

export const announceChange = (context: Context, userIds: string[]): void =>
  broadcast(context, userIds.map(userRoom), requestsChanged, null);

/** Why this player may not take part in requests and open games, if there is a reason. */
export function barToMeeting(user: UserRow): Refusal | undefined {
  if (user.under18) return new Refusal(403, 'Play requests and open games are for adults only');
  return user.name === '' ? new Refusal(403, 'Set up your profile first') : undefined;
}

export async function barToAsking(
  context: Context,
  sender: UserRow,
  player: UserRow,
): Promise<Refusal | undefined> {
  const ownBar = barToMeeting(sender);
  if (ownBar) return ownBar;
  if (sender.id === player.id) return new Refusal(400, 'Choose a player other than yourself');
  if (player.under18) return new Refusal(403, `${player.name} does not take play requests`);

  const standing = (await standingRequestsWith(context, sender.id, [player.id])).get(player.id);
  if (standing?.status === 'accepted') {
    return new Refusal(409, `You and ${player.name} are in touch already. Use your chat.`);
  }
  if (standing?.fromId === sender.id)
    return new Refusal(409, `You have asked ${player.name} already`);
  if (standing) return new Refusal(409, `${player.name} has asked you. Answer in Requests.`);

  const sent = eq(playRequests.fromId, sender.id);
  const [declined] = await context.db
    .select({ resendAt: playRequests.resendAt })
    .from(playRequests)
    .where(
      and(sent, eq(playRequests.toId, player.id), gt(playRequests.resendAt, context.clock.now())),
    );
  if (declined?.resendAt) {
    const day = fullDay(localDay(declined.resendAt, sender.timeZone));
    return new Refusal(
      409,
      `${player.name} declined, and a declined request cannot be resent for ${RESEND_WAIT_DAYS} days. You can ask again on ${day}.`,
    );
  }

  const pending = await countRequests(context, sender.id, and(sent, stillPending(context)));
  if (pending < MAX_PENDING_REQUESTS) return undefined;
  return new Refusal(
    409,
    `You can have up to ${MAX_PENDING_REQUESTS} pending requests. Wait for an answer, or withdraw one.`,
  );
}

export async function expireRequests({ db, clock }: Context, which?: SQL): Promise<void> {
  await db
    .update(playRequests)
    .set({ status: 'expired' })
    .where(
      and(eq(playRequests.status, 'pending'), lte(playRequests.expiresAt, clock.now()), which),
    );
}

export function sendRequest(
  context: Context,
  senderId: string,
  { toId, note }: RequestDraft,
): Promise<PlayRequest> {
  return context.transaction(async (context) => {
    const { db, clock } = context;
    await lockPlayers(context, [senderId, toId]);
    const sender = await readUser(context, senderId);
    const [visible] = await db
      .select()
      .from(users)
      .where(and(eq(users.id, toId), visibleTo(senderId)));
    const player = found(visible, 'Player');
    const bar = await barToAsking(context, sender, player);
    if (bar) throw bar;

    await expireRequests(context, between(senderId, [player.id]));
    const now = clock.now();
    const stored = await db
      .insert(playRequests)
      .values({
        fromId: senderId,
        toId,
        note: note ?? '',
        status: 'pending',
        createdAt: now,
        changedAt: now,
        expiresAt: clock.daysFromNow(REQUEST_LIFE_DAYS),
      })
      .returning({ id: playRequests.id });
    await raiseAlerts(context, [
      {
        userId: player.id,
        kind: 'play_request',
        text: `${sender.name} asked you to play.`,
        link: '/requests',
        // Withdrawing and asking again cannot ring someone's phone all day.
        key: `asked:${senderId}:${localDay(now, player.timeZone)}`,
        mentions: [senderId],
      },
    ]);
    announceChange(context, [senderId, player.id]);
    return readRequest(context, senderId, only(stored).id);
  });
}

async function tellOfAcceptance(
  context: Context,
  { id, fromId, toId }: PlayRequest,
): Promise<void> {
  const { name } = await readUser(context, toId);
  await raiseAlerts(context, [
    {
      userId: fromId,
      kind: 'play_request',
      text: `${name} accepted your request. Say hello and fix a time.`,
      link: `/requests/${id}`,
      mentions: [toId],
    },
  ]);
}

/** Giving the same answer twice is a success. */
export function answerRequest(
  context: Context,
  userId: string,
  id: string,
  answer: Answer,
): Promise<PlayRequest> {
  return context.transaction(async (context) => {
    const { db, clock } = context;
    const request = await lockRequest(context, userId, id);
    if (answer === 'withdrawn' && request.fromId !== userId) {
      throw new Refusal(403, 'Only the sender can withdraw a request');
    }
    if (answer !== 'withdrawn' && request.toId !== userId) {
      throw new Refusal(403, 'Only the player who was asked can answer');
    }
    if (request.status === answer) return request;
    if (request.status !== 'pending') {
      throw new Refusal(409, `This request is ${request.status}, so it cannot be ${answer}`);
    }

    const resendAt = answer === 'declined' ? clock.daysFromNow(RESEND_WAIT_DAYS) : null;
    await db
      .update(playRequests)
      .set({ status: answer, resendAt, changedAt: clock.now() })
      .where(eq(playRequests.id, id));
    if (answer === 'accepted') await tellOfAcceptance(context, request);
    announceChange(context, [request.fromId, request.toId]);
    return readRequest(context, userId, id);
  });
}
