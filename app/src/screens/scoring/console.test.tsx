import AsyncStorage from '@react-native-async-storage/async-storage';
import { accountsApi } from '@squash/core/accounts/api';
import { matchesApi } from '@squash/core/matches/api';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { AccessibilityInfo, Share } from 'react-native';
import { navigationRef } from '../../navigation/navigate';
import { matchStore } from '../../services/scoring/phone';
import { fakeApi, refusal } from '../../testing/fakeApi';
import { answerNextQuestion, aUser, renderApp } from '../../testing/render';
import { openConsole } from './openConsole';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const NAIR = { id: '00000000-0000-4000-8000-000000000002', name: 'Meera Nair', city: 'Pune' };

async function tap(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => matchStore.settled());
}

const score = () =>
  ['A', 'B'].map((player) => screen.getByTestId(`score-${player}`).props.children);

async function retireB(name = 'Player B') {
  await tap('Match menu');
  await tap('Retirement');
  await tap(`Who retires? ${name}`);
  await tap('Finalise');
  await tap('Confirm result');
}

function serverAccepts() {
  const live = { status: 'live', ratingChange: null };
  fakeApi
    .on(matchesApi.setUp, live)
    .on(matchesApi.addEvents, live)
    .on(matchesApi.finalise, { ...live, status: 'confirmed' });
}

beforeEach(() => Promise.all(matchStore.all().map(({ id }) => matchStore.remove(id))));

it('marks the first rally in two taps, with a knock and a spoken call', async () => {
  await renderApp('/score');
  await tap('Start match');
  await tap(/^Point B/);
  expect(score()).toEqual([0, 1]);
  expect(impactAsync).toHaveBeenCalled();
  expect(activateKeepAwakeAsync).toHaveBeenCalled();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Hand out, 1–love');
});

it('takes each decision in one tap, and a conduct stroke from the menu', async () => {
  await renderApp('/score');
  await tap('Start match');
  await tap('Give serve to Player B');
  await tap('Stroke to Player A');
  await tap('No Let for Player B');
  await tap('Let');
  expect(score()).toEqual([2, 0]);
  await tap('Match menu');
  await tap('Conduct');
  await tap('Stroke against Player A');
  expect(score()).toEqual([2, 1]);
  await tap('Undo');
  expect(score()).toEqual([2, 0]);
});

it('shows a write that failed until one succeeds', async () => {
  await renderApp('/score');
  await tap('Start match');
  await screen.findByText(/0 rallies saved/);
  // Once at first, and again after the cached replies have made room.
  const full = new Error('Disk full');
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(full).mockRejectedValueOnce(full);
  await tap(/^Point A/);
  await tap(/Not saved/);
  expect(await screen.findByText(/1 rally saved on this phone/)).toBeTruthy();
});

it('offers recent opponents offline, and uploads on reconnecting', async () => {
  serverAccepts();
  fakeApi.on(matchesApi.recentOpponents, { items: [NAIR], nextCursor: null });
  await renderApp('/score', { user: aUser() });
  await screen.findByText('New match');
  act(() => onlineManager.setOnline(false));
  await tap(/^Choose player B/);
  await tap(/Meera Nair/);
  await tap('Start match');
  await tap(/^Point A/);
  expect(await screen.findByText('Offline · 1 rally saved on this phone')).toBeTruthy();
  await retireB('Meera Nair');
  expect(screen.getByText('Saved here')).toBeTruthy();
  expect(fakeApi.callsTo(matchesApi.setUp)).toEqual([]);

  act(() => onlineManager.setOnline(true));
  await screen.findByText('Confirmed');
  expect(fakeApi.callsTo(matchesApi.setUp)).toMatchObject([
    {
      token: `token-${aUser().id}`,
      body: { playerA: { name: 'Player A' }, playerB: { userId: NAIR.id } },
    },
  ]);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await tap('Share result');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('Player A beat Meera Nair\n1–0 retired'),
  });
});

it('shows why a match was refused, and sends it again once the player is corrected', async () => {
  serverAccepts();
  fakeApi.on(accountsApi.searchPlayers, { items: [], nextCursor: null });
  fakeApi.on(matchesApi.setUp, ({ body }) => {
    if (body.playerB.name === 'Player B') throw refusal(422, 'That player has left');
    return { status: 'live', ratingChange: null };
  });
  await renderApp('/score', { user: aUser() });
  await tap('Start match');
  await retireB();
  await screen.findByText('That player has left');
  await tap(/^Choose player B/);
  fireEvent.changeText(screen.getByLabelText('Name'), ' Dev  Shah ');
  await tap(/Add “Dev Shah” as a guest/);
  expect(await screen.findByText('Confirmed')).toBeTruthy();
});

it('keeps a match that is left unfinished, and asks before deleting it', async () => {
  await renderApp('/score');
  await tap('Start match');
  await tap(/^Point A/);
  await tap('Match menu');
  await tap(/Leave unfinished/);
  await screen.findByText(/Tap to resume/);
  answerNextQuestion('Cancel');
  await tap('Delete Player A v Player B');
  expect(matchStore.all()).toHaveLength(1);
  answerNextQuestion('Delete match');
  await tap('Delete Player A v Player B');
  expect(await screen.findByText('No matches marked here yet')).toBeTruthy();
});

it('opens a fixture with its players locked, and resumes it the second time', async () => {
  const request = {
    players: { A: { name: 'A. Rao', userId: null }, B: { name: 'M. Nair', userId: null } },
    format: { bestOf: 3, nextGameServer: 'winner' },
    label: 'Girls U15 final',
    fixture: { kind: 'draw', id: NAIR.id },
  } as const;
  serverAccepts();
  await renderApp('/score', { user: aUser() });
  await act(() => openConsole(request));
  await tap(/^Point B, M. Nair/);
  await tap('Match menu');
  expect(screen.queryByText('Correct the players')).toBeNull();
  await tap('Close');
  act(() => navigationRef.goBack());
  await act(() => openConsole(request));
  await screen.findByText('Girls U15 final');
  expect(score()).toEqual([0, 1]);
  expect(matchStore.all()).toHaveLength(1);
});

it('reopens on the same score after the app is killed', async () => {
  const app = await renderApp('/score');
  await tap('Start match');
  await tap(/^Point A/);
  const atTheKill = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  app.unmount();
  await AsyncStorage.multiSet(atTheKill);
  await renderApp('/');
  await screen.findByTestId('call');
  expect(score()).toEqual([1, 0]);
});
