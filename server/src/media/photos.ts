import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { removeMediaFile, storeMediaFile } from '../platform/mediaFiles';
import { Refusal } from '../platform/refusal';
import { blankClipTags, clipExtension } from './clips';
import { media } from './tables';

const LONGEST_SIDE = 1280;
const MAX_MEGAPIXELS = 110;
/** Only a plain JPEG or PNG is read a strip at a time. Any other is unpacked whole in memory. */
const MAX_WHOLE_MEGAPIXELS = 25;
const PHOTO_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

/** Turns the photo upright and writes it afresh, which leaves GPS and every other tag behind. */
async function reencode(bytes: Buffer): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  try {
    const photo = sharp(bytes, { limitInputPixels: MAX_MEGAPIXELS * 1e6, autoOrient: true });
    const { format, isProgressive, width, height } = await photo.metadata();
    if (!PHOTO_FORMATS.includes(format)) throw new Error('Not a photo');
    const isReadInStrips = !isProgressive && (format === 'jpeg' || format === 'png');
    if (!isReadInStrips && width * height > MAX_WHOLE_MEGAPIXELS * 1e6) {
      throw new Refusal(
        400,
        `A photo of this kind can have up to ${MAX_WHOLE_MEGAPIXELS} megapixels. Choose a smaller one.`,
      );
    }
    return await photo
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .webp()
      .toBuffer();
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      400,
      `Choose a JPEG, PNG or WebP photo of up to ${MAX_MEGAPIXELS} megapixels`,
    );
  }
}

/** A photo or a clip, without the tags that would tell where it was taken. */
export async function storeUpload(
  context: Context,
  ownerId: string,
  bytes: Buffer,
): Promise<string> {
  const clip = clipExtension(bytes);
  if (clip && clip !== 'webm') blankClipTags(bytes);
  const url = clip
    ? await storeMediaFile(context, bytes, clip)
    : await storeMediaFile(context, await reencode(bytes), 'webp');
  await context.db.insert(media).values({ url, ownerId, createdAt: context.clock.now() });
  return url;
}

export async function requireOwnPhoto(
  { db }: Context,
  ownerId: string,
  url: string,
): Promise<void> {
  const owned = await db.$count(media, and(eq(media.url, url), eq(media.ownerId, ownerId)));
  if (owned === 0 || !url.endsWith('.webp'))
    throw new Refusal(400, 'Use a photo that you uploaded');
}

export async function discardPhoto(context: Context, url: string): Promise<void> {
  const discarded = await context.db.delete(media).where(eq(media.url, url)).returning();
  if (discarded.length > 0) context.afterCommit(() => removeMediaFile(context, url));
}

/** Files go first, so that one that cannot be removed keeps its row and is tried again. */
export async function discardUploadsOf(context: Context, ownerId: string): Promise<void> {
  const owned = eq(media.ownerId, ownerId);
  for (const { url } of await context.db.select().from(media).where(owned)) {
    await removeMediaFile(context, url);
  }
  await context.db.delete(media).where(owned);
}
