import { accountsApi } from '@squash/core/accounts/api';
import { DONE } from '@squash/core/api/fields';
import type { RegisterRoute } from '../platform/route';
import { sampleAccounts } from './demo';
import { searchPlayers } from './playerSummaries';
import { editProfile, readOwnProfile } from './profiles';
import { endSession } from './sessions';
import { signIn } from './signIn';
import { sendSignInCode } from './signInCodes';

/** Enough for a whole club signing in from one Wi-Fi; each e-mail address has its own limit too. */
const perCaller = { rateLimit: { max: 300, timeWindow: '10 minutes' } };

export function accountRoutes(route: RegisterRoute): void {
  route(accountsApi.signInOptions, async ({ context }) => ({
    demo: !context.config.production,
    sampleAccounts: await sampleAccounts(context),
  }));
  route(
    accountsApi.requestCode,
    ({ context, body }) => sendSignInCode(context, body.email).then(() => DONE),
    perCaller,
  );
  route(
    accountsApi.verify,
    ({ context, body }) => signIn(context, body.email, body.code),
    perCaller,
  );
  route(accountsApi.signOut, ({ context, user }) =>
    endSession(context, user.sessionId).then(() => DONE),
  );
  route(accountsApi.me, ({ context, user }) => readOwnProfile(context, user.id));
  route(accountsApi.editProfile, ({ context, user, body }) => editProfile(context, user.id, body));
  route(accountsApi.searchPlayers, ({ context, user, query }) =>
    searchPlayers(context, user.id, query),
  );
}
