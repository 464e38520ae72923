import { z } from 'zod';
import { playerSummary } from '../accounts/profile';
import { endpoint } from '../api/endpoint';
import { byId, done, optionalText, requiredText, uuid } from '../api/fields';
import { pageOf, pageQuery } from '../api/paging';
import { category } from '../categories/categories';
import { drawMatch } from '../draws/drawMatch';
import {
  categoryRecord,
  federationPlayer,
  followablePlayer,
  rankedFederationPlayer,
  rankingMonth,
} from './records';

export const MAX_FOLLOWED = 200;

export const searchQuery = pageQuery.extend({ q: optionalText('Search', 80).default('') });
export type SearchQuery = z.output<typeof searchQuery>;

export const followedMatchesQuery = pageQuery.extend({
  show: z.enum(['coming', 'results'], 'Show coming or results').default('coming'),
});
export type FollowedMatchesQuery = z.output<typeof followedMatchesQuery>;

export const rankingQuery = pageQuery.extend({
  category: category.optional(),
  month: rankingMonth.optional(),
});
export type RankingQuery = z.output<typeof rankingQuery>;

export const rankingTable = pageOf(rankedFederationPlayer).extend({
  /** Null before the first import. */
  category: category.nullable(),
  month: rankingMonth.nullable(),
  categories: z.array(category),
  /** The months that this category has, newest first. */
  months: z.array(rankingMonth),
});
export type RankingTable = z.output<typeof rankingTable>;

export const federationProfile = followablePlayer.extend({
  /** The account that staff verified as this player, if the caller may see it. */
  userId: uuid.nullable(),
  records: z.array(categoryRecord),
});
export type FederationProfile = z.output<typeof federationProfile>;

export const claimsQuery = searchQuery.extend({
  status: z.enum(['waiting', 'verified'], 'The status is waiting or verified').default('waiting'),
});
export type ClaimsQuery = z.output<typeof claimsQuery>;

export const claim = z.object({
  account: playerSummary.extend({ city: z.string() }),
  federationId: z.string(),
  verified: z.boolean(),
  /** Null until a file with this ID is imported. */
  player: federationPlayer.nullable(),
});
export type Claim = z.output<typeof claim>;

export const claimDecision = z.object({
  /** The ID that staff checked. If the account names another by now, nothing is verified. */
  federationId: requiredText('Federation ID', 40).toUpperCase(),
  verified: z.boolean(),
});
export type ClaimDecision = z.output<typeof claimDecision>;

const onFollow = {
  path: '/federation/players/:id/follow',
  access: 'user',
  params: byId,
  reply: done,
} as const;

export const federationApi = {
  search: endpoint({
    method: 'GET',
    path: '/federation/players',
    summary: 'Find federation players by name or ID',
    access: 'user',
    query: searchQuery,
    reply: pageOf(followablePlayer),
  }),
  player: endpoint({
    method: 'GET',
    path: '/federation/players/:id',
    summary: 'A federation player, with monthly ranks and titles by category',
    access: 'user',
    params: byId,
    reply: federationProfile,
  }),
  playerMatches: endpoint({
    method: 'GET',
    path: '/federation/players/:id/matches',
    summary: 'A federation player’s draw matches, latest first',
    access: 'user',
    params: byId,
    query: pageQuery,
    reply: pageOf(drawMatch),
  }),
  ofAccount: endpoint({
    method: 'GET',
    path: '/players/:id/federation',
    summary: 'The federation record of an account, once staff have verified its claim',
    access: 'user',
    params: byId,
    reply: z.object({ player: federationProfile.nullable() }),
  }),
  follow: endpoint({ ...onFollow, method: 'PUT', summary: 'Follow a federation player' }),
  unfollow: endpoint({ ...onFollow, method: 'DELETE', summary: 'Stop following a player' }),
  followed: endpoint({
    method: 'GET',
    path: '/me/following',
    summary: 'The federation players whom you follow',
    access: 'user',
    query: pageQuery,
    reply: pageOf(followablePlayer),
  }),
  followedMatches: endpoint({
    method: 'GET',
    path: '/me/following/matches',
    summary: 'Their live and coming matches by start time, or their results, latest first',
    access: 'user',
    query: followedMatchesQuery,
    reply: pageOf(drawMatch),
  }),
  rankings: endpoint({
    method: 'GET',
    path: '/rankings/federation',
    summary: 'One month’s ranking of one category; by default the latest, in a category of yours',
    access: 'user',
    query: rankingQuery,
    reply: rankingTable,
  }),
  claims: endpoint({
    method: 'GET',
    path: '/admin/federation-claims',
    summary: 'Accounts that name a federation ID',
    access: 'staff',
    query: claimsQuery,
    reply: pageOf(claim),
  }),
  decideClaim: endpoint({
    method: 'PUT',
    path: '/admin/federation-claims/:id',
    summary: 'Verify an account’s federation ID, or take that back',
    access: 'staff',
    params: byId,
    body: claimDecision,
    reply: done,
  }),
};
