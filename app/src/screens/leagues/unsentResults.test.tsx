import AsyncStorage from '@react-native-async-storage/async-storage';
import { tiesApi } from '@squash/core/leagues/api';
import { NO_TALLY } from '@squash/core/leagues/tally';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fakeApi, noConnection, refusal } from '../../testing/fakeApi';
import { aUser, renderApp } from '../../testing/render';

const asha = aUser();
const WALKOVER = { games: [], winner: 'A', ending: 'walkover' };
const team = (name, id) => ({ id: name, name, captainId: id, playerIds: [id], lineUp: [id] });
const tieWith = (result) => ({
  id: 'tie',
  stage: 'group',
  title: 'Group A, round 1',
  status: 'lineup_set',
  league: {
    id: 'league',
    name: 'Winter League',
    organiserId: 'kabir',
    rubbersPerTie: 1,
    bestOf: 5,
  },
  home: team('Herons', asha.id),
  away: team('Kites', 'meera'),
  players: [asha, { id: 'meera', name: 'Meera Nair' }],
  rubbers: [{ id: 'rubber', order: 1, result, matchId: result && 'match', match: null }],
  refereeIds: [],
  scheduledAt: null,
  venue: null,
  tally: NO_TALLY,
  winner: null,
  awardedTo: null,
  finalised: false,
  asOf: '2027-01-01T00:00:00Z',
});

const KEY = `leagues.result.${asha.id}.rubber`;

/** As the first release stored it. Later releases must still send this. */
const VERSION_1 = `{"version":1,"ownerId":"${asha.id}","tieId":"tie","rubberId":"rubber",
  "players":{"A":"${asha.id}","B":"meera"},"names":{"A":"Asha Rao","B":"Meera Nair"},
  "result":{"games":[],"winner":"A","ending":"walkover"},"replaces":[],"refusal":null}`;

const sent = () => fakeApi.callsTo(tiesApi.enterResult);
async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}
const reconnect = () =>
  act(async () => [false, true].forEach((online) => onlineManager.setOnline(online)));

beforeEach(() => fakeApi.on(tiesApi.read, tieWith(null)));

it('keeps a typed result while the server is out of reach, and sends it on reconnecting', async () => {
  await renderApp('/ties/tie', { user: asha });
  await press('button', 'Enter results');
  await press('radio', 'Walkover');
  await press('radio', 'Asha Rao');
  await press('button', 'Save rubber');
  expect(await screen.findByText('Saved on this phone')).toBeOnTheScreen();
  expect(JSON.parse(await AsyncStorage.getItem(KEY))).toEqual(JSON.parse(VERSION_1));

  fakeApi.on(tiesApi.enterResult, tieWith(WALKOVER)).on(tiesApi.read, tieWith(WALKOVER));
  await reconnect();
  expect(await screen.findByRole('button', { name: 'Finalise tie' })).toBeOnTheScreen();
  expect(sent()).toMatchObject([{ token: `token-${asha.id}`, body: { result: WALKOVER } }]);
  expect(await AsyncStorage.getItem(KEY)).toBeNull();
});

it('neither sends nor shows a result that another account typed', async () => {
  await AsyncStorage.setItem(KEY, VERSION_1);
  fakeApi.on(tiesApi.enterResult, tieWith(WALKOVER));
  await renderApp('/ties/tie', { user: aUser({ id: 'meera' }) });
  await screen.findByRole('button', { name: 'Enter results' });
  await reconnect();
  expect(sent()).toEqual([]);
  expect(await AsyncStorage.getItem(KEY)).toBe(VERSION_1);
});

it('shows why a stored result was refused, keeps it, and does not send it again by itself', async () => {
  await AsyncStorage.setItem(KEY, VERSION_1);
  fakeApi.on(tiesApi.enterResult, () => {
    throw refusal(409, 'Someone entered a different result first');
  });
  await renderApp('/ties/tie', { user: asha });
  expect(await screen.findByText('Someone entered a different result first')).toBeOnTheScreen();
  await reconnect();
  expect(sent()).toHaveLength(1);
  expect(JSON.parse(await AsyncStorage.getItem(KEY)).result).toEqual(WALKOVER);
});

it('lets a change replace its own earlier version, whose reply may have been lost', async () => {
  await AsyncStorage.setItem(KEY, VERSION_1);
  fakeApi.on(tiesApi.enterResult, () => {
    throw noConnection();
  });
  await renderApp('/ties/tie', { user: asha });
  await waitFor(() => expect(sent()).toHaveLength(1));
  await press('button', 'Review');
  await press('radio', 'Meera Nair');
  await press('button', 'Save rubber');
  await waitFor(() =>
    expect(sent().at(-1).body).toMatchObject({ result: { winner: 'B' }, replaces: [WALKOVER] }),
  );
});
