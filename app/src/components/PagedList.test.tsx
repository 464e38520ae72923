import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { FlatList, ScrollView } from 'react-native';
import { renderPart } from '../testing/render';
import { PagedList } from './PagedList';
import { Text } from './Text';

const ROW = 100;
const SCREEN = 300;
const rows = (count) => Array.from({ length: count }, (_, row) => ({ id: `Row ${row + 1}` }));
const layout = (y, height) => ({ nativeEvent: { layout: { x: 0, y, width: 390, height } } });

async function renderList(first = {}) {
  const fetchNextPage = jest.fn();
  let change;
  function List() {
    const [state, setState] = useState(first);
    change = setState;
    const query = { data: [], items: rows(8), error: null, hasNextPage: true, ...state };
    return (
      <PagedList
        query={{ ...query, fetchNextPage, refetch: jest.fn() }}
        renderItem={({ id }) => <Text>{id}</Text>}
        empty={{ icon: 'add', title: 'No rows' }}
      />
    );
  }
  await renderPart(<List />);
  return { fetchNextPage, become: (state) => act(async () => change(state)) };
}

const list = () => screen.UNSAFE_getByType(FlatList);
const reachEnd = () => act(async () => list().props.onEndReached({ distanceFromEnd: 0 }));

test('asks for the next page when its end was reached during a refresh', async () => {
  const { fetchNextPage, become } = await renderList({ isFetching: true });
  await reachEnd();
  expect(fetchNextPage).not.toHaveBeenCalled();
  await become({});
  expect(fetchNextPage).toHaveBeenCalledTimes(1);

  await become({ isFetching: true });
  await become({ items: rows(16) });
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('asks for the next page when it was scrolled to its end as its first rows arrived', async () => {
  jest.useFakeTimers();
  const { fetchNextPage, become } = await renderList({ items: [], hasNextPage: false });
  await become({});
  const scroller = screen.UNSAFE_getByType(ScrollView);
  fireEvent(scroller, 'layout', layout(0, SCREEN));
  fireEvent(scroller, 'contentSizeChange', 390, 8 * ROW);
  fireEvent.scroll(scroller, {
    nativeEvent: {
      contentOffset: { x: 0, y: 8 * ROW - SCREEN },
      contentSize: { width: 390, height: 8 * ROW },
      layoutMeasurement: { width: 390, height: SCREEN },
    },
  });
  rows(8).forEach(({ id }, row) =>
    fireEvent(screen.getByText(id), 'layout', layout(row * ROW, ROW)),
  );
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(() => jest.advanceTimersByTimeAsync(500));
  jest.useRealTimers();
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
});

test('after a page fails, it waits for a tap at its end', async () => {
  const { fetchNextPage, become } = await renderList();
  await reachEnd();
  await become({ isFetching: true });
  await become({ error: new Error('No signal') });
  await reachEnd();
  expect(fetchNextPage).toHaveBeenCalledTimes(1);

  fireEvent.press(screen.getByRole('button', { name: 'Could not load more. Try again' }));
  expect(fetchNextPage).toHaveBeenCalledTimes(2);
});
