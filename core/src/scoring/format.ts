import { z } from 'zod';

/** Which of the two players, as the log names them. */
export const playerKey = z.enum(['A', 'B'], 'A player is A or B');
export type PlayerKey = z.infer<typeof playerKey>;
export const PLAYER_KEYS = playerKey.options;

export type PlayerNames = Record<PlayerKey, string>;

export const opponentOf = (player: PlayerKey): PlayerKey => (player === 'A' ? 'B' : 'A');

export const serviceBox = z.enum(['L', 'R'], 'A service box is L or R');
export type ServiceBox = z.infer<typeof serviceBox>;

export const matchFormat = z.object({
  bestOf: z.literal([3, 5], 'A match is best of 3 or 5 games').default(5),
  /** Who opens the next game: the loser of the last one, or its winner as World Squash has it. */
  nextGameServer: z
    .enum(['loser', 'winner'], 'The next game is opened by the loser or the winner')
    .default('loser'),
});
export type MatchFormat = z.output<typeof matchFormat>;

export const DEFAULT_FORMAT: MatchFormat = { bestOf: 5, nextGameServer: 'loser' };

/** All that a replay needs besides the log. */
export interface MatchRules {
  format: MatchFormat;
  firstServer: PlayerKey;
}

export const gamesToWin = ({ bestOf }: Pick<MatchFormat, 'bestOf'>): number => (bestOf + 1) / 2;
