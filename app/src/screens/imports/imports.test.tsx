import { importsApi } from '@squash/core/imports/api';
import { tournamentsApi } from '@squash/core/tournaments/api';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { fakeApi, noConnection, refusal } from '../../testing/fakeApi';
import { aUser, renderApp } from '../../testing/render';

const mockWrite = jest.fn();
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    uri = 'file:///cache/pasted-cells.tsv';
    create = jest.fn();
    write = mockWrite;
  },
}));

const TOURNAMENT_ID = '5b1f0c1e-8a43-4c0e-9d0a-2f6c7e1b3a55';
const [calendarImport, drawsImport] = [importsApi.run('calendar'), importsApi.run('draws')];

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

const reportFor = ({ query }) => ({
  committed: query.commit === 'true',
  created: 0,
  updated: 1,
  unchanged: 0,
  problems: [{ row: 3, message: 'The tournament has no name' }],
  warnings: [],
  passedOver: [],
  unreadColumns: [],
  rows: [
    {
      row: 2,
      outcome: 'updated',
      title: 'Banyan Open',
      detail: 'Indore',
      changes: [{ label: 'City', from: 'Pune', to: 'Indore' }],
    },
  ],
});

async function open(path = '/staff/import') {
  const items = ['calendar', 'draws'].map((kind) => ({ kind, columns: ['Name'] }));
  fakeApi.on(importsApi.kinds, { items, nextCursor: null });
  await renderApp(path, { user: aUser({ role: 'admin' }) });
}

async function chooseFile(size = 100) {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'file:///a.csv', name: 'a.csv', size }] });
  const chooser = await screen.findByRole('button', { name: 'File: Choose a file' });
  await act(async () => fireEvent.press(chooser));
}

test('a file is previewed, and a failed commit can be tried again', async () => {
  fakeApi.on(calendarImport, reportFor);
  await open();
  await chooseFile();
  await press('Preview');
  expect(await screen.findByText('The tournament has no name')).toBeOnTheScreen();
  await press('Changed 1', 'radio');
  expect(screen.getByLabelText('City: was Pune, now Indore')).toBeOnTheScreen();

  fakeApi.on(calendarImport, () => Promise.reject(noConnection()));
  await press('Import 1 row');
  expect(await screen.findByText(/Cannot reach the server/)).toBeOnTheScreen();
  fakeApi.on(calendarImport, reportFor);
  await press('Import 1 row');
  expect(await screen.findByText('Imported')).toBeOnTheScreen();
});

test('a file over the limit is refused before it is sent', async () => {
  fakeApi.on(calendarImport, reportFor);
  await open();
  await chooseFile(11_000_000);
  await press('Preview');
  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(fakeApi.callsTo(calendarImport)).toEqual([]);
});

test('opened for a tournament, it sends pasted cells and keeps them when refused', async () => {
  fakeApi
    .on(tournamentsApi.detail, { name: 'Banyan Open' })
    .on(tournamentsApi.season, () => Promise.reject(noConnection()))
    .on(drawsImport, () => Promise.reject(refusal(422, 'The file has no rows under its header.')));
  await open(`/staff/import?kind=draws&tournamentId=${TOURNAMENT_ID}`);
  expect(await screen.findByText('Banyan Open')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Venues' })).toBeNull();

  await press('Pasted cells', 'radio');
  fireEvent.changeText(screen.getByLabelText('Cells'), 'Round\tPlayer');
  await press('Preview');
  expect(await screen.findByText(/no rows under its header/)).toBeOnTheScreen();
  expect(mockWrite).toHaveBeenCalledWith('Round\tPlayer');
  expect(fakeApi.callsTo(drawsImport)[0].query.tournamentId).toBe(TOURNAMENT_ID);
  expect(screen.getByDisplayValue('Round\tPlayer')).toBeOnTheScreen();
});
