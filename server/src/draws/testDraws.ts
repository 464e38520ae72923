import { readFileSync } from 'node:fs';
import { drawsApi } from '@squash/core/draws/api';
import type { DrawMatch } from '@squash/core/draws/drawMatch';
import { namesOf } from '@squash/core/draws/wording';
import { importsApi, type ImportReport } from '@squash/core/imports/api';
import { tournamentsApi } from '@squash/core/tournaments/api';
import type { TournamentDraft } from '@squash/core/tournaments/tournament';
import type { TestApi, TestUser } from '../testing/apiClient';
import { testFacts } from '../tournaments/testFacts';

export const sampleFile = (name: 'entries' | 'draws'): string =>
  readFileSync(new URL(`../../../docs/samples/${name}.csv`, import.meta.url), 'utf8');

export const A_WINS = { games: [7, 5, 9].map((b) => ({ a: 11, b })) };
export const B_WINS = { games: [7, 5, 9].map((a) => ({ a, b: 11 })) };

export interface TestEvent {
  id: string;
  staff: TestUser;
  load(kind: 'entries' | 'draws', content: string, commit?: boolean): Promise<ImportReport>;
  /** The Girls U15 draw, round by round. */
  sheet(): Promise<DrawMatch[]>;
  match(round: number, slot: number): Promise<DrawMatch>;
  /** "Anika Bapat v Bye", for each match of a round. */
  pairs(round: number): Promise<string[]>;
}

/** A federation tournament with nothing imported yet. */
export async function testEvent(
  server: TestApi,
  changes?: Partial<TournamentDraft>,
): Promise<TestEvent> {
  const staff = await server.staff();
  const { id } = await staff.call(tournamentsApi.add, { body: testFacts(changes) });
  const sheet = async (): Promise<DrawMatch[]> =>
    (await staff.call(drawsApi.draw, { params: { id, category: 'GU15' } })).items;
  const inRound = async (round: number): Promise<DrawMatch[]> =>
    (await sheet()).filter(({ roundNumber }) => roundNumber === round);
  return {
    id,
    staff,
    sheet,
    load: (kind, content, commit = true) =>
      staff.call(importsApi.run(kind), {
        file: { name: `${kind}.csv`, content },
        query: { commit, tournamentId: id },
      }),
    match: async (round, slot) => (await inRound(round))[slot - 1] as DrawMatch,
    pairs: async (round) =>
      (await inRound(round)).map((match) => Object.values(namesOf(match)).join(' v ')),
  };
}
