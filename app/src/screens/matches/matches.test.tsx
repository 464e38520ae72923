import { accountsApi } from '@squash/core/accounts/api';
import { matchesApi, scoreUpdated } from '@squash/core/matches/api';
import type { Match } from '@squash/core/matches/match';
import { logOf } from '@squash/core/scoring/sampleLogs';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { keepScoresWhole } from '../../components/keepScoresWhole';
import { fakeApi, noConnection, refusal } from '../../testing/fakeApi';
import { serverEmits } from '../../testing/fakeSocket';
import { answerNextQuestion, aUser, renderApp } from '../../testing/render';

const user = aUser();
const meera = {
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Meera Nair',
  photoUrl: null,
  isCoach: false,
  sample: false,
};
const id = '00000000-0000-4000-8000-0000000000aa';
const NOTHING = { confirm: false, dispute: false, withdraw: false, settle: false };
const page = (...items) => ({ items, nextCursor: null });

const aMatch = (changes: Partial<Match> = {}): Match => ({
  id,
  source: 'manual',
  status: 'pending',
  date: '2027-01-05',
  playerAId: user.id,
  playerBId: meera.id,
  playerA: { userId: user.id, name: user.name, photoUrl: null, sample: false },
  playerB: { userId: meera.id, name: meera.name, photoUrl: null, sample: false },
  format: { bestOf: 3, nextGameServer: 'loser' },
  firstServer: 'A',
  games: [
    { a: 11, b: 0 },
    { a: 17, b: 15 },
  ],
  winner: 'A',
  ending: 'played',
  server: null,
  side: null,
  eventCount: 0,
  venueId: null,
  venue: null,
  fixture: null,
  enteredBy: user.id,
  enteredByName: user.name,
  confirmBy: '2027-01-12T12:00:00Z',
  lapsed: false,
  ratingChange: null,
  disputes: [],
  can: NOTHING,
  ...changes,
});

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
function typeGame(game, own, theirs) {
  fireEvent.changeText(screen.getByLabelText(`Game ${game}, You`), own);
  fireEvent.changeText(screen.getByLabelText(`Game ${game}, Meera Nair`), theirs);
}

test('an empty history says so', async () => {
  fakeApi.on(matchesApi.history, page());
  await renderApp('/matches', { user });
  expect(await screen.findByText('No matches recorded')).toBeOnTheScreen();
});

test('history shows a retirement and the reader’s own rating change', async () => {
  const retired = aMatch({
    id: 'retired',
    games: [
      { a: 11, b: 7 },
      { a: 5, b: 3 },
    ],
    winner: 'B',
    ending: 'retired',
  });
  fakeApi.on(
    matchesApi.history,
    page(retired, aMatch({ status: 'confirmed', ratingChange: { a: 17.6, b: -8.8 } })),
  );
  await renderApp('/matches', { user });
  expect(await screen.findByText(keepScoresWhole('11–7, 5–3 retired'))).toBeOnTheScreen();
  expect(screen.getByText('Meera Nair beat Asha Rao')).toBeOnTheScreen();
  expect(screen.getByText('+17.6')).toBeOnTheScreen();
});

test('recording names an impossible game, and sends one match however often it is retried', async () => {
  fakeApi
    .on(matchesApi.recentOpponents, page(meera))
    .on(accountsApi.searchPlayers, page())
    .on(matchesApi.read, aMatch())
    .on(matchesApi.record, () => {
      if (fakeApi.callsTo(matchesApi.record).length === 1) throw noConnection();
      return aMatch();
    });
  await renderApp('/record-match', { user });
  await press('Opponent: Choose a player');
  await press('Meera Nair', 'radio');
  await press('Best of 3', 'radio');
  typeGame(1, '11', '0');
  typeGame(2, '11', '10');
  await press('Send for confirmation');
  expect(await screen.findByText(/Game 2: 11–10 .* two clear points/)).toBeOnTheScreen();

  typeGame(2, '17', '15');
  await press('Send for confirmation');
  expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
  await press('Send for confirmation');
  expect(await screen.findByText(/It counts if Meera Nair confirms it/)).toBeOnTheScreen();

  const [first, second] = fakeApi.callsTo(matchesApi.record).map(({ body }) => body);
  expect(second).toEqual(first);
  expect(first).toMatchObject({
    id: expect.any(String),
    opponentId: meera.id,
    bestOf: 3,
    games: aMatch().games,
  });
});

test('a refused confirmation shows the server’s reason', async () => {
  fakeApi
    .on(matchesApi.read, aMatch({ can: { ...NOTHING, confirm: true } }))
    .on(matchesApi.confirm, () => {
      throw refusal(409, 'The 7 days to answer this result have passed');
    });
  await renderApp(`/matches/${id}`, { user });
  await press('Confirm');
  expect(await screen.findByText('The 7 days to answer this result have passed')).toBeOnTheScreen();
});

test('withdrawing asks first, then shows the new state', async () => {
  let match = aMatch({ can: { ...NOTHING, withdraw: true } });
  fakeApi
    .on(matchesApi.read, () => match)
    .on(matchesApi.withdraw, () => (match = aMatch({ status: 'withdrawn' })));
  await renderApp(`/matches/${id}`, { user });
  answerNextQuestion('Withdraw result');
  await press('Withdraw');
  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

test('a viewer follows the socket, and reads the match again only after a gap', async () => {
  const log = logOf(['pointA', { side: 'R' }, 'pointB', 'pointB']).map((event) => ({
    ...event,
    at: '2020-01-01T00:00:00Z',
  }));
  const live = { status: 'live', winner: null, ending: null, confirmBy: null } as const;
  let match = aMatch({ ...live, games: [{ a: 1, b: 0 }], server: 'A', side: 'L', eventCount: 1 });
  fakeApi
    .on(matchesApi.read, () => match)
    .on(matchesApi.events, () => page(...log.slice(0, match.eventCount)));
  await renderApp(`/matches/${id}`, { user });
  expect(await screen.findByText('Live scores delayed')).toBeOnTheScreen();
  expect(screen.getByText('Serving left')).toBeOnTheScreen();

  const reads = fakeApi.callsTo(matchesApi.read).length;
  const update = {
    matchId: id,
    games: match.games,
    winner: null,
    ending: null,
    server: 'A',
    side: 'R',
  };
  await serverEmits(scoreUpdated, { ...update, eventCount: 2, events: [log[1]] });
  expect(await screen.findByText('Serving right')).toBeOnTheScreen();
  expect(fakeApi.callsTo(matchesApi.read)).toHaveLength(reads);

  match = aMatch({ ...live, games: [{ a: 1, b: 2 }], server: 'B', side: 'L', eventCount: 4 });
  await serverEmits(scoreUpdated, { ...update, eventCount: 4, events: [log[3]] });
  await waitFor(() =>
    expect(within(screen.getByTestId('live-B')).getByText('2')).toBeOnTheScreen(),
  );
});
