import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import type { YoutubeSettings } from './settings';

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG = { authTagLength: 16 };

const keyOf = (settings: YoutubeSettings): Buffer => Buffer.from(settings.YOUTUBE_TOKEN_KEY, 'hex');

/** Encrypts a secret so that it opens only with this server's key, and only for its owner. */
export function seal(settings: YoutubeSettings, ownerId: string, secret: string): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keyOf(settings), nonce, TAG).setAAD(Buffer.from(ownerId));
  const body = Buffer.concat([cipher.update(secret), cipher.final()]);
  const parts = [nonce, cipher.getAuthTag(), body].map((part) => part.toString('base64url'));
  return ['v1', ...parts].join('.');
}

/** Null if the key has changed since. */
export function unseal(settings: YoutubeSettings, ownerId: string, sealed: string): string | null {
  const [, nonce, tag, body] = sealed.split('.').map((part) => Buffer.from(part, 'base64url'));
  if (!nonce || !tag || !body) return null;
  try {
    const decipher = createDecipheriv(CIPHER, keyOf(settings), nonce, TAG);
    decipher.setAAD(Buffer.from(ownerId)).setAuthTag(tag);
    return Buffer.concat([decipher.update(body), decipher.final()]).toString();
  } catch {
    return null;
  }
}
