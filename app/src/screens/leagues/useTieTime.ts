import type { TieDetail } from '@squash/core/leagues/tie';
import { useNow } from '../scoring/useNow';

/** The time by which a tie's rules are applied, so that line-ups close on screen with no signal too. */
export const useTieTime = (tie: TieDetail): number => Math.max(useNow(), Date.parse(tie.asOf));
