import { randomUUID } from 'node:crypto';
import { and, eq, isNull, or } from 'drizzle-orm';
import type { PlayerSummary } from '@squash/core/accounts/profile';
import type { Page, PageQuery } from '@squash/core/api/paging';
import { postingBar, type Post, type PostDraft } from '@squash/core/venues/clubLife';
import { summaryColumns, toPlayerSummary } from '../accounts/playerSummaries';
import { readOwnProfile } from '../accounts/profiles';
import { users } from '../accounts/tables';
import { meetableBy } from '../accounts/visibility';
import { discardPhoto, requireOwnPhoto } from '../media/photos';
import type { Caller, Context } from '../platform/context';
import { keyset } from '../platform/keyset';
import { Refusal } from '../platform/refusal';
import { readVenue } from './records';
import { posts } from './tables';

type PostRow = typeof posts.$inferSelect;

const toPost = (post: PostRow, author: PlayerSummary): Post => ({
  ...post,
  author,
  createdAt: post.createdAt.toISOString(),
});

export async function readFeed(
  context: Context,
  viewer: Caller,
  clubId: string,
  query: PageQuery,
): Promise<Page<Post>> {
  await readVenue(context, clubId);
  // Staff moderate the feed, so blocking them hides nothing.
  const shown = viewer.staff
    ? isNull(users.deletionRequestedAt)
    : or(eq(users.id, viewer.id), meetableBy(viewer.id));
  const paging = keyset(query, 'desc', [posts.createdAt, posts.id]);
  const rows = await context.db
    .select({ post: posts, author: summaryColumns, cursor: paging.cursor })
    .from(posts)
    .innerJoin(users, eq(users.id, posts.authorId))
    .where(and(eq(posts.clubId, clubId), shown, paging.after))
    .orderBy(...paging.order)
    .limit(paging.limit);
  return paging.page(rows, ({ post, author }) => toPost(post, toPlayerSummary(author)));
}

/** Deletes a post's photo, unless its owner still shows it elsewhere. */
async function releasePhoto(context: Context, { authorId, imageUrl }: PostRow): Promise<void> {
  if (!imageUrl) return;
  const { db } = context;
  const uses =
    (await db.$count(posts, and(eq(posts.authorId, authorId), eq(posts.imageUrl, imageUrl)))) +
    (await db.$count(users, and(eq(users.id, authorId), eq(users.photoUrl, imageUrl))));
  if (uses === 0) await discardPhoto(context, imageUrl);
}

/** A draft sent again, as after a lost reply, replaces the first copy with its latest wording. */
export function publishPost(
  context: Context,
  authorId: string,
  clubId: string,
  { id = randomUUID(), text, imageUrl = null }: PostDraft,
): Promise<Post> {
  return context.transaction(async (context) => {
    await readVenue(context, clubId);
    const author = await readOwnProfile(context, authorId);
    const bar = postingBar(author, clubId);
    if (bar) throw new Refusal(403, bar);
    if (imageUrl) await requireOwnPhoto(context, authorId, imageUrl);

    const [earlier] = await context.db.select().from(posts).where(eq(posts.id, id));
    const [post] = await context.db
      .insert(posts)
      .values({ id, clubId, authorId, text, imageUrl, createdAt: context.clock.now() })
      .onConflictDoUpdate({
        target: posts.id,
        set: { text, imageUrl },
        setWhere: and(eq(posts.authorId, authorId), eq(posts.clubId, clubId)),
      })
      .returning();
    if (!post) throw new Refusal(409, 'Another post has that ID');
    if (earlier) await releasePhoto(context, earlier);
    return toPost(post, author);
  });
}

/** Deleting a post that has gone already is a success. */
export function deletePost(context: Context, caller: Caller, id: string): Promise<void> {
  return context.transaction(async (context) => {
    const [post] = await context.db.select().from(posts).where(eq(posts.id, id)).for('update');
    if (!post) return;
    if (post.authorId !== caller.id && !caller.staff) {
      throw new Refusal(403, 'Only its author or staff can delete a post');
    }
    await context.db.delete(posts).where(eq(posts.id, id));
    await releasePhoto(context, post);
  });
}

export async function purgePosts({ db }: Context, userId: string): Promise<void> {
  await db.delete(posts).where(eq(posts.authorId, userId));
}
