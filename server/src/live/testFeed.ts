import { drawsApi } from '@squash/core/draws/api';
import type { DrawMatch } from '@squash/core/draws/drawMatch';
import { namesOf } from '@squash/core/draws/wording';
import { liveApi } from '@squash/core/live/api';
import type { SquorePost } from '@squash/core/live/squorePost';
import { shiftDay } from '@squash/core/tournaments/days';
import { testEvent } from '../draws/testDraws';
import type { TestApi } from '../testing/apiClient';

type Quarters = [DrawMatch, DrawMatch, DrawMatch, DrawMatch];

export interface FedEvent {
  id: string;
  secret: string;
  /** On courts 1 to 4. They start at 11:00, 10:00, 12:00 and 09:00. */
  quarters: Quarters;
  /** The match as it stands now. */
  read(match: { id: string }): Promise<DrawMatch>;
}

const QUARTERS = [
  ['Anika Bapat', 'Bela Dixit', '11:00'],
  ['Charvi Gupte', 'Esha Hegde', '10:00'],
  ['Heer Juneja', 'Jiya Kamat', '12:00'],
  ['Kiara Limaye', 'Myra Nene', '09:00'],
];

/**
 * A Girls U15 draw of 8 in play today, with a Squore feed. The players' federation IDs are
 * `T1A`, `T1B` … `T4B`.
 */
export async function startFedEvent(server: TestApi): Promise<FedEvent> {
  const today = (await server.call(liveApi.clock)).now.slice(0, 10);
  const dates = { startDate: today, endDate: shiftDay(today, 2), entryClose: null };
  const { id, staff, load, sheet } = await testEvent(server, dates);
  const rows = QUARTERS.map(([a, b, time], at) => {
    const court = at + 1;
    return `GU15,QF,${a},T${court}A,${b},T${court}B,${today},${time},${court}`;
  });
  const header = 'Category,Round,Player A,ID A,Player B,ID B,Date,Time,Court';
  await load('draws', [header, ...rows].join('\n'));
  const { feedUrl } = await staff.call(liveApi.rotateSecret, { params: { id } });
  return {
    id,
    secret: feedUrl?.split('/').at(-2) ?? '',
    quarters: (await sheet()).filter(({ roundNumber }) => roundNumber === 1) as Quarters,
    read: (match) => staff.call(drawsApi.match, { params: { id: match.id } }),
  };
}

/** What Squore would post for a match of the feed. */
export const postFor = (
  { secret }: Pick<FedEvent, 'secret'>,
  match: DrawMatch,
  post: Partial<SquorePost>,
): { params: { secret: string }; body: SquorePost } => ({
  params: { secret },
  body: { metadata: { sourceID: match.id }, players: namesOf(match), gamescores: '', ...post },
});

export const WON_BY_A = {
  gamescores: '11-7,11-5,11-9',
  isVictoryFor: 'A',
  lockState: 'LockedEndOfMatch',
} as const;
