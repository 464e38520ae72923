import { chatMessageSent } from '@squash/core/chat/api';
import { playersApi } from '@squash/core/players/api';
import { requestChatApi, requestsApi } from '@squash/core/players/requests';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { fakeApi, noConnection } from '../../testing/fakeApi';
import { serverEmits } from '../../testing/fakeSocket';
import { aUser, renderApp } from '../../testing/render';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  PermissionStatus: { GRANTED: 'granted' },
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const bala = { id: 'bala', name: 'Bala', photoUrl: null, isCoach: false, sample: false };
const listed = (name) => ({
  ...bala,
  id: name,
  name,
  level: 'pro',
  recentMatches: 1,
  request: null,
});
const page = (...items) => ({ items, nextCursor: null });

describe('Play', () => {
  const club = { id: 'club', name: 'Riverside', city: 'Pune' };
  const answerPermission = (status) =>
    jest.mocked(requestForegroundPermissionsAsync).mockResolvedValue({ status } as never);

  beforeEach(() => {
    jest.mocked(requestForegroundPermissionsAsync).mockClear();
    fakeApi
      .on(playersApi.forgetLocation, { ok: true })
      .on(playersApi.nearby, ({ query }) =>
        page({ club, players: [listed(query.lat ? 'Near' : 'Local')] }),
      );
  });

  it('sends only a rounded position', async () => {
    answerPermission('granted');
    const coords = { latitude: 18.52043, longitude: 73.856744 };
    jest.mocked(getCurrentPositionAsync).mockResolvedValue({ coords } as never);
    await renderApp('/play', { user: aUser() });
    await screen.findByText('Near');
    expect(fakeApi.callsTo(playersApi.nearby).at(-1).query).toEqual({ lat: '18.52', lng: '73.86' });
  });

  it('lists the profile city and drops the stored location when permission is denied', async () => {
    answerPermission('denied');
    await renderApp('/play', { user: aUser() });
    await screen.findByText('Local');
    await screen.findByText(/Location is off/);
    await waitFor(() => expect(fakeApi.callsTo(playersApi.forgetLocation)).toHaveLength(1));
  });

  it('never asks an under-18 account for its location', async () => {
    await renderApp('/play', { user: aUser({ under18: true }) });
    await screen.findByText('Finding partners is for adults');
    expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

it('keeps a message that fails, sends it again under the same ID and shows it once', async () => {
  const user = aUser();
  const stored = ({ id, text }) => ({
    id,
    text,
    position: 1,
    senderId: user.id,
    at: '2027-01-06T10:00:00Z',
  });
  fakeApi
    .on(requestsApi.read, { id: 'chat', status: 'accepted', player: bala, phone: null, note: '' })
    .on(requestsApi.waiting, { toAnswer: 0, unreadChats: 0 })
    .on(requestChatApi.history, page())
    .on(requestChatApi.send, () => Promise.reject(noConnection()));
  await renderApp('/requests/chat', { user });

  const box = await screen.findByLabelText('Message');
  fireEvent.changeText(box, 'Seven?');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText(/^Not sent/);
  expect(box.props.value).toBe('Seven?');

  fakeApi.on(requestChatApi.send, ({ body }) => stored(body));
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await waitFor(() => expect(box.props.value).toBe(''));
  const [first, second] = fakeApi.callsTo(requestChatApi.send);
  expect(second.body).toEqual(first.body);

  await serverEmits(chatMessageSent, { ...stored(first.body), kind: 'request', threadId: 'chat' });
  await serverEmits(chatMessageSent, {
    ...stored({ id: 'x', text: 'Other' }),
    kind: 'support',
    threadId: 'chat',
  });
  expect(screen.getAllByText('Seven?')).toHaveLength(1);
  expect(screen.queryByText('Other')).toBeNull();
});
