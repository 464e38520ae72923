import { counted } from '@squash/core/wording/counted';

export const activityText = (recentMatches: number): string =>
  `${counted(recentMatches, 'match', 'matches')} in 90 days`;
