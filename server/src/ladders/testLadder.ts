import { laddersApi, type Challenge, type Ladder } from '@squash/core/ladders/api';
import { matchesApi } from '@squash/core/matches/api';
import { entryAgainst } from '../matches/testMatches';
import { addClub } from '../players/testPlayers';
import type { TestUser } from '../testing/apiClient';
import type { TestServer } from '../testing/testServer';

export interface TestLadder {
  params: { id: string };
  /** The player who joined in that position. Their name is "P" and the number. */
  player(joinedAs: number): TestUser;
  seenBy(joinedAs: number): Promise<Ladder>;
  /** The players' numbers from the top, as an outsider sees them, such as "15342". */
  order(): Promise<string>;
  challenge(challenger: number, defender: number): Promise<Challenge>;
  /** Records a win for the opponent to confirm. */
  recordWin(challenge: Challenge, winner: number, loser: number): Promise<MatchRef>;
  /** A challenge that the challenger wins and the defender confirms. */
  climb(challenger: number, defender: number): Promise<MatchRef>;
}

interface MatchRef {
  params: { id: string };
}

export async function startLadder(server: TestServer, size: number): Promise<TestLadder> {
  const params = { id: await addClub(server.context, 'Lakeside') };
  const outsider = await server.newPlayer('Outsider');
  const players: TestUser[] = [];
  while (players.length < size) {
    const joiner = await server.newPlayer(`P${players.length + 1}`, { homeClubIds: [params.id] });
    await joiner.call(laddersApi.join, { params });
    players.push(joiner);
  }
  const player = (joinedAs: number): TestUser => players[joinedAs - 1] ?? outsider;

  const ladder: TestLadder = {
    params,
    player,
    seenBy: (joinedAs) => player(joinedAs).call(laddersApi.read, { params }),
    async order() {
      const { items } = await outsider.call(laddersApi.read, { params });
      return items.map((place) => place.player?.name.slice(1)).join('');
    },
    challenge: (challenger, defender) =>
      player(challenger).call(laddersApi.challenge, {
        params,
        body: { defenderId: player(defender).id },
      }),
    async recordWin(challenge, winner, loser) {
      const { id } = await player(winner).call(matchesApi.record, {
        body: { ...entryAgainst(player(loser)), fixture: { kind: 'challenge', id: challenge.id } },
      });
      return { params: { id } };
    },
    async climb(challenger, defender) {
      const challenge = await ladder.challenge(challenger, defender);
      const match = await ladder.recordWin(challenge, challenger, defender);
      await player(defender).call(matchesApi.confirm, match);
      return match;
    },
  };
  return ladder;
}
