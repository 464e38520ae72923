import { laddersApi } from '@squash/core/ladders/api';
import { leaguesApi } from '@squash/core/leagues/api';
import { matchesApi } from '@squash/core/matches/api';
import { requestsApi } from '@squash/core/players/requests';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, refusal } from '../../testing/fakeApi';
import { aUser, renderApp } from '../../testing/render';

it.each([
  ['results to confirm', matchesApi.toConfirm],
  ['play requests', requestsApi.waiting],
  ['ladder challenges', laddersApi.openChallenges],
  ['your leagues', leaguesApi.next],
])('says so when only %s could not be loaded, until a retry works', async (what, endpoint) => {
  fakeApi.on(endpoint, () => {
    throw refusal(500, 'Something went wrong');
  });
  await renderApp('/', { user: aUser() });
  const name = `Could not load ${what}. Try again`;
  const retry = await screen.findByRole('button', { name });

  fakeApi.on(endpoint, { items: [], nextCursor: null });
  fireEvent.press(retry);
  await waitFor(() => expect(screen.queryByRole('button', { name })).toBeNull());
  expect(fakeApi.callsTo(endpoint).length).toBeGreaterThan(1);
});
