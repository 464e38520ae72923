import { and, eq } from 'drizzle-orm';
import type { Page, PageQuery } from '@squash/core/api/paging';
import { chatMessageSent, type ChatMessage, type MessageDraft } from '@squash/core/chat/api';
import type { PlayRequest } from '@squash/core/players/requests';
import { loadPlayers } from '../accounts/playerSummaries';
import { readUser } from '../accounts/profiles';
import { raiseAlerts } from '../alerts/alerts';
import { MINUTE_MS } from '../platform/clock';
import type { Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { broadcast, userRoom } from '../platform/realtime';
import { Refusal } from '../platform/refusal';
import { lockRequest, readRequest } from './requestRows';
import { playRequests, requestMessages } from './tables';

/** A lively chat raises one alert in this time, not one for each message. */
const ALERT_WINDOW_MS = 15 * MINUTE_MS;

type MessageRow = typeof requestMessages.$inferSelect;

function requireOpenChat({ status }: PlayRequest): void {
  if (status === 'ended') throw new Refusal(403, 'This chat has ended');
  if (status !== 'accepted') throw new Refusal(403, 'A chat opens when the request is accepted');
}

const toMessage = ({ requestId, at, ...row }: MessageRow, senderName: string): ChatMessage => ({
  ...row,
  senderName,
  at: at.toISOString(),
});

export async function chatHistory(
  context: Context,
  userId: string,
  requestId: string,
  query: PageQuery,
): Promise<Page<ChatMessage>> {
  const request = await readRequest(context, userId, requestId);
  requireOpenChat(request);
  const paging = keyset(query, 'desc', [requestMessages.position]);
  const rows = await context.db
    .select({ message: requestMessages, cursor: paging.cursor })
    .from(requestMessages)
    .where(and(eq(requestMessages.requestId, requestId), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  const playerOf = await loadPlayers(context, [request.fromId, request.toId]);
  return paging.page(rows, ({ message }) => toMessage(message, playerOf(message.senderId).name));
}

async function storedBefore(
  { db }: Context,
  { id = '', text }: MessageDraft,
  { requestId, senderId }: Pick<MessageRow, 'requestId' | 'senderId'>,
): Promise<MessageRow> {
  const [row] = await db.select().from(requestMessages).where(eq(requestMessages.id, id));
  if (row?.requestId === requestId && row.senderId === senderId && row.text === text) return row;
  throw new Refusal(409, 'That ID belongs to another message');
}

export function sendMessage(
  context: Context,
  senderId: string,
  requestId: string,
  draft: MessageDraft,
): Promise<ChatMessage> {
  return context.transaction(async (context) => {
    const { db, clock } = context;
    const request = await lockRequest(context, senderId, requestId);
    requireOpenChat(request);
    const { name } = await readUser(context, senderId);
    const origin = { requestId: request.id, senderId };
    const [row] = await db
      .insert(requestMessages)
      .values({ ...draft, ...origin, at: clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!row) return toMessage(await storedBefore(context, draft, origin), name);

    const readerId = request.player.id;
    await db
      .update(playRequests)
      .set({ unreadBy: readerId, changedAt: row.at })
      .where(eq(playRequests.id, requestId));
    await raiseAlerts(context, [
      {
        userId: readerId,
        kind: 'chat_message',
        text: `${name} sent you a message.`,
        link: `/requests/${request.id}`,
        key: `chat:${request.id}:${Math.floor(row.at.getTime() / ALERT_WINDOW_MS)}`,
        mentions: [senderId],
      },
    ]);
    const message = toMessage(row, name);
    broadcast(context, [userRoom(senderId), userRoom(readerId)], chatMessageSent, {
      ...message,
      kind: 'request',
      threadId: request.id,
    });
    return message;
  });
}

export async function markChatRead(
  { db }: Context,
  userId: string,
  requestId: string,
): Promise<void> {
  await db
    .update(playRequests)
    .set({ unreadBy: null })
    .where(and(eq(playRequests.id, requestId), eq(playRequests.unreadBy, userId)));
}
