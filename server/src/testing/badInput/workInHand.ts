import { randomUUID } from 'node:crypto';
import { matchesApi } from '@squash/core/matches/api';
import { videosApi } from '@squash/core/videos/api';
import { between, entryAgainst, markMatch, STRAIGHT_WIN, tapsFor } from '../../matches/testMatches';
import { ask } from '../../players/testPlayers';
import type { TestApi, TestUser } from '../apiClient';

/** Records in the states that the demo lacks, so that the routes that need them are reached. */
export async function leaveWorkInHand(server: TestApi, ...players: TestUser[]): Promise<void> {
  for (const player of players) {
    const rival = await server.newPlayer('Rival');
    await ask(rival, player);
    await ask(player, await server.newPlayer('Partner'));
    await player.call(matchesApi.setUp, {
      params: { id: randomUUID() },
      body: between(player, rival),
    });
    await markMatch(player, between(player, rival), tapsFor(STRAIGHT_WIN));
    await player.call(matchesApi.record, { body: entryAgainst(rival) });
    await rival.call(matchesApi.record, { body: entryAgainst(player) });
    const { id } = await rival.call(matchesApi.record, { body: entryAgainst(player) });
    await player.call(matchesApi.dispute, { params: { id } });
    await player.call(videosApi.upload, {
      query: { consent: true },
      file: { name: 'final.mp4', content: 'a film' },
    });
  }
}
