import { JOIN_ROOM, LEAVE_ROOM } from '@squash/core/api/socket';
import { act, renderHook } from '@testing-library/react-native';
import { fakeSocket, setSocketConnected } from '../testing/fakeSocket';
import { usePollInterval, useRooms } from './socket';

const sent = () => fakeSocket.emit.mock.calls.map(([event, room]) => [event, room]);
const settle = () => act(async () => undefined);

test('a room is joined again after a drop, polled meanwhile, and left by its last user', async () => {
  const first = renderHook(() => useRooms(['match:1'], jest.fn()));
  const second = renderHook(() => {
    useRooms(['match:1'], jest.fn());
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
  expect(sent()).toEqual(Array(4).fill([JOIN_ROOM, 'match:1']));

  second.unmount();
  await settle();
  expect(sent().at(-1)).toEqual([LEAVE_ROOM, 'match:1']);
});

test('a screen catches up once, and only when the server has let it into all its rooms', async () => {
  const admissions = [];
  const admitLater = () => new Promise((admit) => admissions.push(admit));
  await setSocketConnected(true);
  fakeSocket.emit.mockImplementationOnce(admitLater).mockImplementationOnce(admitLater);
  const catchUp = jest.fn();
  renderHook(() => useRooms(['tournament:1', 'tournament:2'], catchUp));
  await settle();

  await act(async () => admissions[0](true));
  expect(catchUp).not.toHaveBeenCalled();
  await act(async () => admissions[1](true));
  expect(catchUp).toHaveBeenCalledTimes(1);

  await setSocketConnected(false);
  await setSocketConnected(true);
  expect(catchUp).toHaveBeenCalledTimes(2);
});
