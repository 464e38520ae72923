import { z } from 'zod';
import { playerSummary, skillLevel, type OwnProfile } from '../accounts/profile';
import { endpoint } from '../api/endpoint';
import { byId, done, instant, mediaPath, uuid } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';

export const MAX_POST_LENGTH = 1000;

export const postDraft = z.object({
  /** Made by the sender, so that sending again replaces the post and never doubles it. */
  id: uuid.optional(),
  text: z
    .string('Write your update')
    .trim()
    .min(1, 'Write your update')
    .max(MAX_POST_LENGTH, 'A post can have up to 1,000 characters'),
  imageUrl: mediaPath.nullish(),
});
export type PostDraft = z.output<typeof postDraft>;

export const post = z.object({
  id: uuid,
  clubId: uuid,
  author: playerSummary,
  text: z.string(),
  imageUrl: z.string().nullable(),
  createdAt: instant,
});
export type Post = z.output<typeof post>;

export const member = playerSummary.extend({ level: skillLevel });
export type Member = z.output<typeof member>;

export const coach = playerSummary.extend({ city: z.string() });
export type Coach = z.output<typeof coach>;

/** Why this person cannot post at a club, or null. A post tells others where its author plays. */
export function postingBar(
  author: Pick<OwnProfile, 'homeClubIds' | 'under18' | 'hidden' | 'complete'>,
  clubId: string,
): string | null {
  if (author.under18) return 'Players under 18 can read a club feed, but cannot post.';
  if (!author.homeClubIds.includes(clubId)) return 'Make this a home club to post here.';
  if (author.hidden) return 'Your profile is hidden. Show it in Settings to post here.';
  return author.complete ? null : 'Finish your profile to post here.';
}

const clubPeople = {
  method: 'GET',
  access: 'user',
  params: byId,
  query: pageQuery,
  reply: pageOf(member),
} as const;

export const clubLifeApi = {
  members: endpoint({
    ...clubPeople,
    path: '/clubs/:id/members',
    summary: 'The players who call a venue a home club',
  }),
  coaches: endpoint({
    ...clubPeople,
    path: '/clubs/:id/coaches',
    summary: 'The members of a club who are verified coaches',
  }),
  feed: endpoint({
    method: 'GET',
    path: '/clubs/:id/posts',
    summary: 'A club feed, newest first',
    access: 'user',
    params: byId,
    query: pageQuery,
    reply: pageOf(post),
  }),
  post: endpoint({
    method: 'POST',
    path: '/clubs/:id/posts',
    summary: 'Post to the feed of one of your home clubs',
    access: 'user',
    params: byId,
    body: postDraft,
    reply: post,
  }),
  deletePost: endpoint({
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete a post, as its author or as staff',
    access: 'user',
    params: byId,
    reply: done,
  }),
  verifiedCoaches: endpoint({
    method: 'GET',
    path: '/admin/coaches',
    summary: 'Everyone with the coach badge',
    access: 'staff',
    query: pageQuery,
    reply: pageOf(coach),
  }),
  setCoachBadge: endpoint({
    method: 'PUT',
    path: '/admin/coaches/:id',
    summary: 'Give a player the coach badge, or take it away',
    access: 'staff',
    params: byId,
    body: z.object({ isCoach: z.boolean('Say whether the player is a coach') }),
    reply: playerSummary,
  }),
};
