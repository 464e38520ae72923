import { and, eq, sql } from 'drizzle-orm';
import type { PlayerSummary } from '@squash/core/accounts/profile';
import type { Page, PageQuery } from '@squash/core/api/paging';
import { chatMessageSent, type ChatMessage, type MessageDraft } from '@squash/core/chat/api';
import { TEAM_NAME } from '@squash/core/support/api';
import { loadPlayers } from '../accounts/playerSummaries';
import { staffIds } from '../accounts/sessions';
import { raiseAlerts } from '../alerts/alerts';
import type { Caller, Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { broadcast, userRoom } from '../platform/realtime';
import { Refusal } from '../platform/refusal';
import { only, takeTurn } from '../platform/sql';
import { readThread } from './inbox';
import { supportMessages, supportThreads, type SupportMessageRow } from './tables';

type Sender = Pick<Caller, 'id' | 'staff'>;

/** The person whose thread it is, if the caller may open it. */
async function threadOwner(
  context: Context,
  caller: Sender,
  threadId: string,
): Promise<PlayerSummary> {
  if (caller.id === threadId) return (await loadPlayers(context, [caller.id]))(caller.id);
  if (!caller.staff) throw new Refusal(403, 'This conversation is not yours');
  return (await readThread(context, threadId)).player;
}

const toMessage = (row: SupportMessageRow, owner: PlayerSummary): ChatMessage => ({
  id: row.id,
  position: row.position,
  senderId: row.senderId,
  senderName: row.senderId === owner.id ? owner.name : TEAM_NAME,
  text: row.text,
  at: row.at.toISOString(),
});

export async function supportHistory(
  context: Context,
  caller: Sender,
  threadId: string,
  query: PageQuery,
): Promise<Page<ChatMessage>> {
  const owner = await threadOwner(context, caller, threadId);
  const paging = keyset(query, 'desc', [supportMessages.position]);
  const rows = await context.db
    .select({ row: supportMessages, cursor: paging.cursor })
    .from(supportMessages)
    .where(and(eq(supportMessages.userId, owner.id), paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, ({ row }) => toMessage(row, owner));
}

/** Opens or moves the thread for a new message, and returns when its wait began. */
async function noteMessage(
  { db }: Context,
  userId: string,
  at: Date,
  answer: boolean,
): Promise<Date | null> {
  const waitingSince = answer
    ? null
    : sql`coalesce(${supportThreads.waitingSince}, excluded.latest_at)`;
  const threads = await db
    .insert(supportThreads)
    .values({ userId, latestAt: at, waitingSince: at })
    .onConflictDoUpdate({ target: supportThreads.userId, set: { latestAt: at, waitingSince } })
    .returning();
  return only(threads).waitingSince;
}

export function sendSupportMessage(
  context: Context,
  sender: Sender,
  threadId: string,
  draft: MessageDraft,
): Promise<ChatMessage> {
  return context.transaction(async (context) => {
    const { db, clock } = context;
    const owner = await threadOwner(context, sender, threadId);
    await takeTurn(context, `support ${owner.id}`);
    const [earlier] = draft.id
      ? await db.select().from(supportMessages).where(eq(supportMessages.id, draft.id))
      : [];
    if (earlier) {
      const { userId, senderId, text } = earlier;
      if (userId === owner.id && senderId === sender.id && text === draft.text) {
        return toMessage(earlier, owner);
      }
      throw new Refusal(409, 'That ID belongs to another message');
    }

    const at = clock.now();
    const waitingSince = await noteMessage(context, owner.id, at, sender.id !== owner.id);
    const row = { ...draft, userId: owner.id, senderId: sender.id, at };
    const message = toMessage(
      only(await db.insert(supportMessages).values(row).returning()),
      owner,
    );

    const team = (await staffIds(context)).filter((id) => id !== owner.id);
    if (waitingSince) await alertTeam(context, team, owner, waitingSince);
    else await alertPlayer(context, owner);
    broadcast(context, [owner.id, ...team].map(userRoom), chatMessageSent, {
      ...message,
      kind: 'support',
      threadId: owner.id,
    });
    return message;
  });
}

const alertPlayer = (context: Context, { id }: PlayerSummary): Promise<void> =>
  raiseAlerts(context, [
    { userId: id, kind: 'support_reply', text: `The ${TEAM_NAME} has replied.`, link: '/support' },
  ]);

/** Once for each wait, however many messages it holds. */
const alertTeam = (
  context: Context,
  team: string[],
  { id, name }: PlayerSummary,
  waitingSince: Date,
): Promise<void> =>
  raiseAlerts(
    context,
    team.map((userId) => ({
      userId,
      kind: 'support_reply',
      text: `${name} wrote to the team.`,
      link: `/staff/support/${id}`,
      key: `support:${id}:${waitingSince.getTime()}`,
      mentions: [id],
    })),
  );

/** The person's own thread, and whatever they wrote as staff in those of others. */
export async function purgeSupportMessages({ db }: Context, userId: string): Promise<void> {
  await db.delete(supportThreads).where(eq(supportThreads.userId, userId));
  await db.delete(supportMessages).where(eq(supportMessages.senderId, userId));
}
