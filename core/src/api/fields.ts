import { z } from 'zod';

/** In lower case, as the database gives IDs back, so that two spellings of one compare equal. */
export const idField = (message: string): z.ZodGUID => z.guid(message).toLowerCase();

export const uuid = idField('That link or ID is incomplete. Check it and try again.');
export const byId = z.object({ id: uuid });

/** A calendar day, `YYYY-MM-DD`, never shifted by a time zone. */
export const day = z.iso.date('Give a real date as YYYY-MM-DD');

/** A moment in ISO 8601, with `Z` or an offset. */
export const instant = z.iso.datetime({ offset: true, error: 'Give a valid date and time' });

export const countryCode = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'Give the country as two letters, such as IN');

export const webLink = z
  .url({ protocol: /^https?$/, error: 'A link must start with http:// or https://' })
  .max(2000, 'A link can have up to 2,000 characters');

/** A path that `POST /media` returned. */
export const mediaPath = z
  .string()
  .regex(/^\/media\/[\da-f-]{36}\.\w{3,4}$/, 'Upload the file first');

export const optionalText = (label: string, max: number): z.ZodString =>
  z.string(`${label} must be text`).trim().max(max, `${label} can have up to ${max} characters`);

export const requiredText = (label: string, max: number): z.ZodString =>
  z
    .string(`${label} is needed`)
    .trim()
    .min(1, `${label} is needed`)
    .max(max, `${label} can have up to ${max} characters`);

/** The reply of a route that has nothing to report but success. */
export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;
