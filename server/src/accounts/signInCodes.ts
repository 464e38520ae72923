import { randomInt } from 'node:crypto';
import { and, eq, lt, sql } from 'drizzle-orm';
import { MINUTE_MS } from '../platform/clock';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { takeTurn } from '../platform/sql';
import { sha256 } from './sessions';
import { signInCodes } from './tables';

const CODE_MINUTES = 10;
const MAX_TRIES = 5;
const CODES_PER_HOUR = 5;
const HOUR_MS = 60 * MINUTE_MS;

const hashCode = (email: string, code: string): string => sha256(`${email} ${code}`);

async function storeCode(context: Context, email: string, code: string): Promise<void> {
  await context.transaction(async (context) => {
    await takeTurn(context, `sign-in ${email}`);
    const now = context.clock.now();
    const [earlier] = await context.db
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.email, email));
    const counted = earlier && +now - +earlier.windowStart < HOUR_MS ? earlier : undefined;
    if (counted && counted.sentInWindow >= CODES_PER_HOUR) {
      const minutes = Math.ceil((+counted.windowStart + HOUR_MS - +now) / MINUTE_MS);
      throw new Refusal(429, `Too many codes for this address. Try again in ${minutes} min.`);
    }
    const fresh = {
      codeHash: hashCode(email, code),
      expiresAt: new Date(+now + CODE_MINUTES * MINUTE_MS),
      tries: 0,
      windowStart: counted?.windowStart ?? now,
      sentInWindow: (counted?.sentInWindow ?? 0) + 1,
    };
    await context.db
      .insert(signInCodes)
      .values({ email, ...fresh })
      .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
  });
}

/** Without an SMTP server there is nothing to send: local mode's stand-in code does the job. */
export async function sendSignInCode(context: Context, email: string): Promise<void> {
  if (!context.sendMail) return;
  const code = String(randomInt(1, 1_000_000)).padStart(6, '0');
  await storeCode(context, email, code);
  try {
    await context.sendMail({
      to: email,
      subject: 'Your Squash Social sign-in code',
      text: `Your code is ${code}.\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this message.\n`,
    });
  } catch (error) {
    context.log.error({ reason: (error as NodeJS.ErrnoException).code }, 'sign-in mail failed');
    // A code that never left does not count against the address.
    await context.db
      .update(signInCodes)
      .set({ codeHash: null, sentInWindow: sql`${signInCodes.sentInWindow} - 1` })
      .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, hashCode(email, code))));
    throw new Refusal(503, 'The code could not be sent. Check the address and try again.');
  }
}

/** Uses up the code, or refuses. The try is counted first, so parallel guesses count too. */
export async function redeemSignInCode(
  { db, clock }: Context,
  email: string,
  code: string,
): Promise<void> {
  const forAddress = eq(signInCodes.email, email);
  const wrong = new Refusal(400, 'That code is wrong. Check it and try again.');
  const [stored] = await db
    .update(signInCodes)
    .set({ tries: sql`${signInCodes.tries} + 1` })
    .where(forAddress)
    .returning();
  if (!stored) throw wrong;
  if (stored.codeHash === null || stored.expiresAt <= clock.now()) {
    throw new Refusal(400, 'That code has expired. Ask for a new one.');
  }
  if (stored.tries > MAX_TRIES) throw new Refusal(429, 'Too many wrong tries. Ask for a new code.');
  const redeemed = await db
    .update(signInCodes)
    .set({ codeHash: null })
    .where(and(forAddress, eq(signInCodes.codeHash, hashCode(email, code))))
    .returning();
  if (redeemed.length === 0) throw wrong;
}

export async function dropOldCodes({ db, clock }: Context): Promise<void> {
  await db.delete(signInCodes).where(lt(signInCodes.expiresAt, new Date(+clock.now() - HOUR_MS)));
}
