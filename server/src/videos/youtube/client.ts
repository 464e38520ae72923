import type { auth } from '@googleapis/youtube';
import type { YoutubeSettings } from './settings';

export const UPLOAD_SCOPE = 'https://www.googleapis.com/auth/youtube.upload';
const CALL_TIMEOUT_MS = 10_000;

export type GoogleClient = InstanceType<typeof auth.OAuth2>;

export async function googleClient(settings: YoutubeSettings): Promise<GoogleClient> {
  // Loaded on first use, since most servers never call YouTube.
  const { auth } = await import('@googleapis/youtube');
  return new auth.OAuth2({
    clientId: settings.YOUTUBE_CLIENT_ID,
    clientSecret: settings.YOUTUBE_CLIENT_SECRET,
    endpoints: {
      oauth2AuthBaseUrl: settings.YOUTUBE_CONSENT_URL,
      oauth2TokenUrl: settings.YOUTUBE_TOKEN_URL,
      oauth2RevokeUrl: settings.YOUTUBE_REVOKE_URL,
    },
    // After a 401, only a refresh tells an expired token from revoked consent.
    forceRefreshOnFailure: true,
    transporterOptions: { timeout: CALL_TIMEOUT_MS, noProxy: ['127.0.0.1', 'localhost'] },
  });
}
