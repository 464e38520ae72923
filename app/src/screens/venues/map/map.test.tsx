import { venuesApi } from '@squash/core/venues/api';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { fakeApi, noConnection } from '../../../testing/fakeApi';
import { renderApp } from '../../../testing/render';
import { regionAround, viewOf } from './region';

const mockAnimateCamera = jest.fn();

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));
jest.mock('@gorhom/bottom-sheet', () => {
  const { View } = require('react-native');
  return { __esModule: true, default: View, BottomSheetScrollView: View };
});
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { Pressable, View } = require('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return <View {...props} />;
  }
  return { __esModule: true, default: MapView, Marker: Pressable, PROVIDER_GOOGLE: 'google' };
});

const venue = (name: string) => ({
  id: name.toLowerCase(),
  name,
  type: 'academy',
  city: 'Pune',
  countryCode: 'IN',
  lat: 18.5,
  lng: 73.8,
  courts: 3,
  address: null,
  sample: false,
});
const at = { lat: 18.5, lng: 73.8, city: 'Pune', splitsAt: null };
const pins = [
  { ...at, id: 'one', count: 1, venues: [venue('Lakeside')] },
  { ...at, id: 'shared', count: 2, venues: [venue('Upstairs'), venue('Downstairs')] },
  { ...at, id: 'cluster', count: 12, splitsAt: 13, venues: [] },
];
const bounds = { west: 73.7, south: 18.4, east: 73.9, north: 18.6 };

async function openMap(hasMapsKey = { ios: true }) {
  Constants.expoConfig.extra = { hasMapsKey };
  fakeApi
    .on(venuesApi.read, { ...venue('Lakeside'), source: 'Town survey', licence: 'CC0' })
    .on(venuesApi.list, { items: [venue('Lakeside')], total: 15, nextCursor: null })
    .on(venuesApi.map, { pins, towns: [], bounds });
  await renderApp('/courts?city=Pune&type=academy&view=map');
}

test('a build with no key for this platform says so, and the list still works', async () => {
  await openMap({ android: true, ios: false });
  expect(await screen.findByText('The map is not available in this build')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Map of venues')).toBeNull();
  fireEvent.press(screen.getByRole('radio', { name: 'List' }));
  expect(await screen.findByText('Lakeside')).toBeOnTheScreen();
});

test("Google's map asks for the filtered pins of each view, and keeps them when one fails", async () => {
  await openMap();
  const map = await screen.findByLabelText('Map of venues');
  expect(map).toHaveProp('provider', 'google');
  fakeApi.on(venuesApi.map, () => Promise.reject(noConnection()));
  fireEvent(map, 'regionChangeComplete', regionAround(bounds));
  await waitFor(() =>
    expect(fakeApi.callsTo(venuesApi.map).at(-1).query).toMatchObject({
      city: 'Pune',
      type: 'academy',
      zoom: '11',
    }),
  );
  expect(await screen.findByText(/Could not refresh/, {}, { timeout: 10_000 })).toBeOnTheScreen();
  expect(screen.getByLabelText('Lakeside')).toBeOnTheScreen();
});

test('a cluster zooms in', async () => {
  await openMap();
  fireEvent.press(await screen.findByLabelText('12 venues in Pune, zoom in'));
  const center = { latitude: 18.5, longitude: 73.8 };
  expect(mockAnimateCamera).toHaveBeenCalledWith({ center, zoom: 13.5 });
});

test("a pin opens the venue's sheet, which leads to its page", async () => {
  await openMap();
  fireEvent.press(await screen.findByLabelText('Lakeside'));
  expect(screen.getByText('Pune, India')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Open venue page' }));
  expect(await screen.findByText('Town survey')).toBeOnTheScreen();
  expect(screen.queryByText('Open venue page')).toBeNull();
});

test('venues at one spot share a sheet, which closes', async () => {
  await openMap();
  fireEvent.press(await screen.findByLabelText('2 venues here'));
  expect(screen.getByText('Downstairs')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(screen.queryByText('Downstairs')).toBeNull();
});

test('a region across the date line is a view from west to east', () => {
  const region = { latitude: -18, longitude: 179, latitudeDelta: 10, longitudeDelta: -350 };
  expect(viewOf(region, 360)).toMatchObject({ west: 173, east: 185, zoom: 5 });
});
