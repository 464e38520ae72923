import { STAND_IN_CODE } from '@squash/core/accounts/api';
import type { OwnProfile } from '@squash/core/accounts/profile';
import type { Context } from '../platform/context';
import { Refusal } from '../platform/refusal';
import { only } from '../platform/sql';
import { readOwnProfile } from './profiles';
import { openSession, randomToken, standInToken } from './sessions';
import { redeemSignInCode } from './signInCodes';
import { users } from './tables';

/** Signs in, making the account on its first visit. */
export async function signIn(
  context: Context,
  email: string,
  code: string,
): Promise<{ token: string; user: OwnProfile }> {
  const standIn = !context.config.production && code === STAND_IN_CODE;
  if (!standIn) await redeemSignInCode(context, email, code);

  return context.transaction(async (context) => {
    const account = only(
      await context.db
        .insert(users)
        .values({ email, createdAt: context.clock.now() })
        .onConflictDoUpdate({ target: users.email, set: { email } })
        .returning(),
    );
    if (account.deletionRequestedAt) {
      throw new Refusal(
        403,
        'This account is being deleted. The address is free again within 30 days.',
      );
    }
    // A database that began as a demo still has them, and one of them is staff.
    if (account.sample && context.config.production) {
      throw new Refusal(403, 'Sample accounts work only in the demo.');
    }
    const token = standIn ? standInToken(email) : randomToken();
    await openSession(context, account.id, token);
    return { token, user: await readOwnProfile(context, account.id) };
  });
}
