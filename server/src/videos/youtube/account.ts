import { and, eq, gt } from 'drizzle-orm';
import type { ConsentAnswer, ReturnTo, YoutubeAccess } from '@squash/core/videos/api';
import { randomToken, sha256 } from '../../accounts/sessions';
import { MINUTE_MS } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { youtubeAccounts, youtubeConsents } from '../tables';
import { googleClient, UPLOAD_SCOPE, type GoogleClient } from './client';
import { fromGoogle, type YoutubeRefusal } from './faults';
import { seal, unseal } from './sealing';
import { requireYoutube, uploadMode, youtubeSettings } from './settings';

const CONSENT_MINUTES = 30;
type ConsentOptions = NonNullable<Parameters<GoogleClient['generateAuthUrl']>[0]>;

async function refreshTokenOf(context: Context, userId: string): Promise<string | null> {
  const settings = youtubeSettings(context);
  const [account] = await context.db
    .select()
    .from(youtubeAccounts)
    .where(eq(youtubeAccounts.userId, userId));
  return settings && account ? unseal(settings, userId, account.sealedRefreshToken) : null;
}

export const youtubeAccessOf = async (
  context: Context,
  userId: string,
): Promise<YoutubeAccess> => ({
  mode: uploadMode(context),
  connected: (await refreshTokenOf(context, userId)) !== null,
});

/** Google's client, acting for this person. */
export async function clientFor(context: Context, userId: string): Promise<GoogleClient> {
  const settings = requireYoutube(context);
  const token = await refreshTokenOf(context, userId);
  if (!token) throw new Refusal(403, 'Connect your YouTube account first.');
  const client = await googleClient(settings);
  client.setCredentials({ refresh_token: token });
  return client;
}

export async function consentUrl(
  context: Context,
  userId: string,
  { returnTo, redirectUri }: { returnTo: ReturnTo; redirectUri: string },
): Promise<string> {
  const client = await googleClient(requireYoutube(context));
  const state = `${returnTo}.${randomToken()}`;
  const { codeVerifier, codeChallenge } = await client.generateCodeVerifierAsync();
  const expiresAt = new Date(context.clock.now().getTime() + CONSENT_MINUTES * MINUTE_MS);
  const visit = { userId, stateHash: sha256(state), codeVerifier, redirectUri, expiresAt };
  await context.db
    .insert(youtubeConsents)
    .values(visit)
    .onConflictDoUpdate({ target: youtubeConsents.userId, set: visit });
  return client.generateAuthUrl({
    scope: UPLOAD_SCOPE,
    state,
    redirect_uri: redirectUri,
    code_challenge: codeChallenge,
    code_challenge_method: 'S256' as ConsentOptions['code_challenge_method'],
    // Without both of these, Google gives a refresh token only on the first visit ever.
    access_type: 'offline',
    prompt: 'consent',
  });
}

/**
 * The app, not the callback, completes the connection: it has the session, so a consent link
 * that was passed on cannot tie someone's channel to the sender's account.
 */
export function appAddressFor({ code = '', state = '' }: Partial<ConsentAnswer>): string {
  const app = state.startsWith('phone.') ? 'squashsocial://' : '/app/';
  return `${app}youtube-consent?${new URLSearchParams({ code, state })}`;
}

export async function connectYoutube(
  context: Context,
  userId: string,
  { code, state }: ConsentAnswer,
): Promise<void> {
  const settings = requireYoutube(context);
  const [visit] = await context.db
    .delete(youtubeConsents)
    .where(
      and(
        eq(youtubeConsents.userId, userId),
        eq(youtubeConsents.stateHash, sha256(state)),
        gt(youtubeConsents.expiresAt, context.clock.now()),
      ),
    )
    .returning();
  if (!visit) throw new Refusal(400, 'That answer from Google is out of date. Connect again.');

  const client = await googleClient(settings);
  const { tokens } = await fromGoogle(
    client.getToken({ code, codeVerifier: visit.codeVerifier, redirect_uri: visit.redirectUri }),
  );
  if (!tokens.refresh_token || !tokens.scope?.split(' ').includes(UPLOAD_SCOPE)) {
    throw new Refusal(403, 'Uploading was not allowed on Google’s page. Connect again.');
  }
  const account = { userId, sealedRefreshToken: seal(settings, userId, tokens.refresh_token) };
  await context.db
    .insert(youtubeAccounts)
    .values(account)
    .onConflictDoUpdate({ target: youtubeAccounts.userId, set: account });
}

export async function forgetYoutubeAccount({ db }: Context, userId: string): Promise<void> {
  await db.delete(youtubeAccounts).where(eq(youtubeAccounts.userId, userId));
}

/** The token goes whether or not Google can be reached. */
export const disconnectYoutube = (context: Context, userId: string): Promise<void> =>
  context.transaction(async (context) => {
    const token = await refreshTokenOf(context, userId);
    await forgetYoutubeAccount(context, userId);
    await context.db.delete(youtubeConsents).where(eq(youtubeConsents.userId, userId));
    if (!token) return;
    context.afterCommit(async () => {
      const client = await googleClient(requireYoutube(context));
      await fromGoogle(client.revokeToken(token)).catch(({ fault }: YoutubeRefusal) =>
        context.log.warn(fault, 'Google did not revoke a token'),
      );
    });
  });
