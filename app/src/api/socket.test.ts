import { JOIN_ROOM, LEAVE_ROOM } from '@squash/core/api/socket';
import { act, renderHook } from '@testing-library/react-native';
import { fakeSocket, setSocketConnected } from '../testing/fakeSocket';
import { usePollInterval, useRoom } from './socket';

const sent = () => fakeSocket.emit.mock.calls.map(([event, room]) => [event, room]);
const settle = () => act(async () => undefined);

test('a room is joined again after a drop, polled meanwhile, and left by its last user', async () => {
  const first = renderHook(() => useRoom('match:1'));
  const second = renderHook(() => {
    useRoom('match:1');
    return usePollInterval();
  });
  await settle();
  await setSocketConnected(true);
  expect(second.result.current).toBe(false);

  await setSocketConnected(false);
  expect(second.result.current).toBe(30_000);
  await setSocketConnected(true);
  first.unmount();
  await settle();
  expect(sent()).toEqual([
    [JOIN_ROOM, 'match:1'],
    [JOIN_ROOM, 'match:1'],
  ]);

  second.unmount();
  await settle();
  expect(sent().at(-1)).toEqual([LEAVE_ROOM, 'match:1']);
});
