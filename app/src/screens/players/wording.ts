export const counted = (count: number, one: string, many: string): string =>
  `${count} ${count === 1 ? one : many}`;

export const activityText = (recentMatches: number): string =>
  `${counted(recentMatches, 'match', 'matches')} in 90 days`;
