import { drawChanged, drawScoreUpdated } from '@squash/core/draws/drawMatch';
import { federationApi } from '@squash/core/federation/api';
import { liveApi } from '@squash/core/live/api';
import { act, screen } from '@testing-library/react-native';
import { Text } from '../../components/Text';
import { useFollowedMatches } from '../../services/federation';
import { useLiveTournaments } from '../../services/live';
import { fakeApi } from '../../testing/fakeApi';
import { serverEmits } from '../../testing/fakeSocket';
import { aUser, renderPart } from '../../testing/render';
import { LivePill, StreamButton } from './LiveStatus';

const live = (a) => ({ id: 'm1', tournamentId: 't1', status: 'live', games: [{ a, b: 0 }] });
const pageOf = (...items) => ({ items, nextCursor: null });
const scored = (a) =>
  serverEmits(drawScoreUpdated, { tournamentId: 't1', drawMatchId: 'm1', games: [{ a, b: 0 }] });

function Scores() {
  useLiveTournaments(['t1']);
  const { items } = useFollowedMatches('coming');
  return items.map(({ id, status, games }) => <Text key={id}>{`${status} ${games[0]?.a}`}</Text>);
}

test('a score shows with no request, and outlasts an older reply that was on its way', async () => {
  fakeApi.on(federationApi.followedMatches, pageOf(live(1)));
  await renderPart(<Scores />, { user: aUser() });
  await screen.findByText('live 1');
  await scored(2);
  await screen.findByText('live 2');
  expect(fakeApi.callsTo(federationApi.followedMatches)).toHaveLength(1);

  let answer;
  fakeApi.on(federationApi.followedMatches, () => new Promise((resolve) => (answer = resolve)));
  await serverEmits(drawChanged, { tournamentId: 't1' });
  await scored(3);
  await act(async () => answer(pageOf(live(2), { ...live(9), id: 'm2' })));
  await screen.findByText('live 9');
  expect(screen.getByText('live 3')).toBeOnTheScreen();
});

test('a score’s age is judged by the server’s clock, not the phone’s', async () => {
  fakeApi.on(liveApi.clock, { now: '2020-02-06T10:06:00Z' });
  await renderPart(
    <>
      <LivePill match={{ status: 'live', scoreAt: '2020-02-06T10:00:00Z' }} />
      <LivePill match={{ status: 'live', scoreAt: '2020-02-06T10:05:00Z' }} />
      <LivePill match={{ status: 'done', scoreAt: '2020-02-06T09:00:00Z' }} />
    </>,
  );
  expect(await screen.findByText('Live')).toBeOnTheScreen();
  expect(screen.getAllByText('Live scores delayed')).toHaveLength(1);
});

test('a livestream button shows only where there is a link', async () => {
  await renderPart(
    <>
      <StreamButton match={{ court: '1', streamUrl: 'https://video.example/1' }} />
      <StreamButton match={{ court: '2', streamUrl: null }} />
    </>,
  );
  expect(screen.getByRole('button')).toHaveAccessibleName('Livestream of Court 1');
});
