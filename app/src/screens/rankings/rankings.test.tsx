import { rankingsApi } from '@squash/core/rankings/api';
import { screen } from '@testing-library/react-native';
import { fakeApi } from '../../testing/fakeApi';
import { aUser, renderApp } from '../../testing/render';

const user = aUser();

test('the chart is described in words, and the table marks the reader', async () => {
  const points = [{ at: '2027-01-05T12:00:00Z', rating: 1519.2, change: 19.2 }];
  const items = [{ rank: 1, rating: 1519.2, ratedMatches: 1, player: user }];
  fakeApi
    .on(rankingsApi.ratingHistory, { rating: 1519.2, rank: 1, points })
    .on(rankingsApi.cityTable, { city: 'Pune', items, nextCursor: null });
  await renderApp('/rankings', { user });
  expect(await screen.findByLabelText(/Rating chart: from 1,500 .* to 1,519/)).toBeOnTheScreen();
  expect(await screen.findByText('You · 1 rated match')).toBeOnTheScreen();
});

test('a city with no rated player says how to get on the table', async () => {
  fakeApi
    .on(rankingsApi.ratingHistory, { rating: 1500, rank: null, points: [] })
    .on(rankingsApi.cityTable, { city: 'Pune', items: [], nextCursor: null });
  await renderApp('/rankings', { user });
  expect(await screen.findByText('Nobody in Pune is rated yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Record match' })).toBeOnTheScreen();
});
