import { z } from 'zod';
import { UPLOADS_OFF, type YoutubeAccess } from '@squash/core/videos/api';
import { readSettings, StartupError, type Config } from '../../platform/config';
import { perServer, type Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';

const address = (standard: string): z.ZodDefault<z.ZodURL> =>
  z
    .url({ protocol: /^https?$/, error: `must be an address such as ${standard}` })
    .default(standard);

const settings = z.object({
  YOUTUBE_CLIENT_ID: z.string().optional(),
  YOUTUBE_CLIENT_SECRET: z.string().optional(),
  YOUTUBE_TOKEN_KEY: z
    .string()
    .regex(/^[\da-f]{64}$/i, 'must be 64 hex digits, as from `openssl rand -hex 32`')
    .optional(),
  YOUTUBE_CONSENT_URL: address('https://accounts.google.com/o/oauth2/v2/auth'),
  YOUTUBE_TOKEN_URL: address('https://oauth2.googleapis.com/token'),
  YOUTUBE_REVOKE_URL: address('https://oauth2.googleapis.com/revoke'),
  YOUTUBE_UPLOAD_URL: address('https://youtube.googleapis.com/upload/youtube/v3/videos'),
});

const NEEDED = ['YOUTUBE_CLIENT_ID', 'YOUTUBE_CLIENT_SECRET', 'YOUTUBE_TOKEN_KEY'] as const;

export type YoutubeSettings = Required<z.output<typeof settings>>;

/** Null when YouTube is not set up. */
export function readYoutubeSettings(config: Config): YoutubeSettings | null {
  const read = readSettings(settings, config.environment);
  const missing: string[] = NEEDED.filter((name) => !read[name]);
  if (missing.length === NEEDED.length) return null;
  if (config.production && !config.publicUrl) missing.push('PUBLIC_URL');
  if (missing.length > 0) {
    throw new StartupError(`${missing.join(' and ')}: must be set for YouTube uploads`);
  }
  return read as YoutubeSettings;
}

export const youtubeSettings = perServer(({ config }) => readYoutubeSettings(config));

export function uploadMode(context: Context): YoutubeAccess['mode'] {
  if (youtubeSettings(context)) return 'youtube';
  return context.config.production ? 'off' : 'local';
}

export function requireYoutube(context: Context): YoutubeSettings {
  const configured = youtubeSettings(context);
  if (configured) return configured;
  throw new Refusal(
    403,
    context.config.production ? UPLOADS_OFF : 'The local version does not connect to YouTube.',
  );
}
