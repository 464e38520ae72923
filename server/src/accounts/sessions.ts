import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, inArray, isNull, lt, or, sql } from 'drizzle-orm';
import { DAY_MS } from '../platform/clock';
import { perServer, type Caller, type Context } from '../platform/context';
import { disconnectRoom, sessionRoom, userRoom } from '../platform/realtime';
import { sharedLookup } from '../platform/sharedReads';
import { sessions, users, type UserRow } from './tables';

const SESSION_DAYS = 365;
/** Anyone can work out a stand-in token, so production refuses them by this mark. */
const STAND_IN_PREFIX = 'local.';

export const sha256 = (text: string): string => createHash('sha256').update(text).digest('hex');

export const standInToken = (email: string): string => STAND_IN_PREFIX + sha256(email);
export const randomToken = (): string => randomBytes(32).toString('base64url');

export const isStaff = ({ config }: Context, user: Pick<UserRow, 'role' | 'email'>): boolean =>
  user.role === 'admin' || (user.email !== null && config.adminEmails.includes(user.email));

export async function staffIds({ db, config }: Context): Promise<string[]> {
  const staff = await db
    .select({ id: users.id })
    .from(users)
    .where(or(eq(users.role, 'admin'), inArray(users.email, config.adminEmails)));
  return staff.map(({ id }) => id);
}

// Sessions age by the real time, so that moving the demo's clock signs nobody out.
export async function openSession({ db }: Context, userId: string, token: string): Promise<void> {
  const session = { userId, expiresAt: new Date(Date.now() + SESSION_DAYS * DAY_MS) };
  await db
    .insert(sessions)
    .values({ tokenHash: sha256(token), ...session })
    .onConflictDoUpdate({ target: sessions.tokenHash, set: session });
}

const sessionLookup = perServer(({ db, config }) => {
  const query = db
    .select({ tokenHash: sessions.tokenHash, id: users.id, role: users.role, email: users.email })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`,
        gt(sessions.expiresAt, sql`now()`),
        isNull(users.deletionRequestedAt),
        config.production ? eq(users.sample, false) : undefined,
      ),
    )
    .prepare('session_lookup');
  return sharedLookup(async (tokenHashes) => {
    const rows = await query.execute({ tokenHashes });
    return new Map(rows.map((row) => [row.tokenHash, row]));
  });
});

export async function identifySession(context: Context, token: string): Promise<Caller | null> {
  if (context.config.production && token.startsWith(STAND_IN_PREFIX)) return null;
  const tokenHash = sha256(token);
  const user = await sessionLookup(context)(tokenHash);
  return user ? { id: user.id, staff: isStaff(context, user), sessionId: tokenHash } : null;
}

export async function endSession(context: Context, sessionId: string): Promise<void> {
  await context.db.delete(sessions).where(eq(sessions.tokenHash, sessionId));
  disconnectRoom(context, sessionRoom(sessionId));
}

export async function endAllSessions(context: Context, userId: string): Promise<void> {
  await context.db.delete(sessions).where(eq(sessions.userId, userId));
  disconnectRoom(context, userRoom(userId));
}

export async function dropExpiredSessions({ db }: Context): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, new Date()));
}
