import { gamesDifference, type FinalResult } from '../matches/result';
import type { PlayerKey } from '../scoring/format';

const SETTLED_AFTER_MATCHES = 20;

export interface RatedPlayer {
  rating: number;
  /** Confirmed matches that have moved this rating. */
  ratedMatches: number;
}

const kFactor = ({ ratedMatches }: RatedPlayer): number =>
  ratedMatches < SETTLED_AFTER_MATCHES ? 32 : 16;

const expectedScore = (player: RatedPlayer, opponent: RatedPlayer): number =>
  1 / (1 + 10 ** ((opponent.rating - player.rating) / 400));

/** A retirement, a walkover or a match awarded for conduct says little about who is stronger. */
export const movesRatings = ({ ending }: FinalResult): boolean => ending === 'played';

/** Elo, with each player's own K and a tenth more for each game of margin beyond the first. */
export function ratingChanges(
  { A, B }: Record<PlayerKey, RatedPlayer>,
  result: FinalResult,
): Record<PlayerKey, number> {
  const margin = 1 + 0.1 * (gamesDifference(result) - 1);
  const surprise = (result.winner === 'A' ? 1 : 0) - expectedScore(A, B);
  return { A: kFactor(A) * margin * surprise, B: -kFactor(B) * margin * surprise };
}

/** "1,519". The fraction is stored, and rounded only here. */
export const ratingText = (rating: number): string => Math.round(rating).toLocaleString('en-US');

/** "+19.2" or "−16.0". */
export const ratingChangeText = (change: number): string =>
  `${change < 0 ? '−' : '+'}${Math.abs(change).toFixed(1)}`;
