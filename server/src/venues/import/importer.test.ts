import { beforeEach, expect, test } from 'vitest';
import { importsApi } from '@squash/core/imports/api';
import { Unreadable } from '@squash/core/imports/cells/text';
import { venuesApi } from '@squash/core/venues/api';
import { sharedTestServer } from '../../testing/testServer';
import { clubs } from '../tables';
import { parseDegrees } from './cells';

const server = sharedTestServer();
beforeEach(async () => void (await server.context.db.delete(clubs)));

const run = async (content: string, commit = true) =>
  (await server.staff()).call(importsApi.run('venues'), {
    file: { name: 'venues', content },
    query: { commit },
  });
const stored = () => server.context.db.select().from(clubs).orderBy(clubs.name, clubs.lat);
const csv = (...rows: string[]) =>
  ['name,type,city,country_code,lat,lng,courts,address,source,licence', ...rows].join('\n');

const LAKESIDE = 'Lakeside Courts,Academy,Poona,IN,18.52,73.85,3,1 Lake Road,Town survey,CC0';
const QUAY = 'Quay Squash,,Dundee,GB,56.46,-2.97,,,,';

test('a preview writes nothing, a commit keeps the credit, and a repeat changes nothing', async () => {
  expect(await run(csv(LAKESIDE, QUAY), false)).toMatchObject({ created: 2 });
  expect(await stored()).toEqual([]);

  expect(await run(csv(LAKESIDE, QUAY))).toMatchObject({ created: 2, problems: [], warnings: [] });
  const first = await stored();
  expect(first).toMatchObject([
    { type: 'academy', city: 'Pune', courts: 3, source: 'Town survey', licence: 'CC0' },
    { type: null, countryCode: 'GB', lng: -2.97, courts: null, address: null },
  ]);
  expect((await server.call(venuesApi.list, { query: { city: 'Pune' } })).total).toBe(1);
  expect(await run(csv(LAKESIDE, QUAY))).toMatchObject({ created: 0, updated: 0, unchanged: 2 });
  expect(await stored()).toEqual(first);
});

test('a corrected position updates the venue, and a namesake across town is a new one', async () => {
  await run(csv(LAKESIDE));
  const report = await run(
    csv(LAKESIDE.replace('18.52', '18.6'), LAKESIDE.replace('18.52', '18.521')),
  );
  expect(report).toMatchObject({ created: 1, updated: 1, warnings: [{ row: 2 }] });
  expect(report.rows[1]?.changes).toEqual([{ label: 'Latitude', from: '18.52', to: '18.521' }]);
});

test('a blank cell keeps what staff filled in, and a moved venue is still known', async () => {
  await run(csv(QUAY));
  const venue = (await stored())[0]!;
  const body = { ...venue, courts: 4, lat: 56.5 };
  await (await server.staff()).call(venuesApi.edit, { params: { id: venue.id }, body });
  expect(await run(csv(QUAY))).toMatchObject({ created: 0, updated: 1 });
  expect(await stored()).toMatchObject([{ courts: 4 }]);
});

test('bad rows are named and the rest are imported', async () => {
  const { created, problems, warnings } = await run(
    csv(
      LAKESIDE,
      LAKESIDE,
      'No Position,club,Pune,IN,,,2,,,',
      'Too Far North,club,Pune,IN,118.5,73.8,2,,,',
      'Lost,club,Pune,Atlantis,18.5,73.8,2,,,',
      ',club,Pune,IN,18.5,73.8,2,,,',
      'Swapped,hotel,Pune,IN,73.85,18.52,two,,,',
    ),
  );
  expect(created).toBe(2);
  expect(problems.map(({ row, message }) => `${row} ${message}`)).toEqual([
    '3 This is the same venue as row 2',
    '4 A venue needs a latitude and a longitude',
    '5 “118.5” is not a latitude. Give degrees from -90 to 90',
    '6 The country “Atlantis” is not known',
    '7 Name is needed',
  ]);
  expect(warnings.map(({ message }) => message).join()).toMatch(/“hotel”.*“two”.*swapped/);
});

test('an OpenStreetMap export is credited, placed by position and known by its IDs', async () => {
  const feature = (id: string, properties: object, coordinates: unknown, type = 'Point') => ({
    type: 'Feature',
    id,
    properties: { '@id': id, sport: 'squash', source: 'survey', ...properties },
    geometry: { type, coordinates },
  });
  const outline = [
    [
      [73.85, 18.52],
      [73.852, 18.522],
    ],
  ];
  const exported = (name: string) =>
    JSON.stringify({
      type: 'FeatureCollection',
      features: [
        feature('node/1', { name, 'addr:street': 'Kade', 'addr:housenumber': '4' }, [4.9, 52.37]),
        feature('way/2', {}, outline, 'Polygon'),
        feature('node/3', {}, [73.8511, 18.5211]),
        feature('node/4', { name: 'Lawn', sport: 'tennis' }, [73.8, 18.5]),
      ],
    });

  expect(await run(exported('Canal Squash'))).toMatchObject({ created: 3, passedOver: [{}] });
  expect(await stored()).toMatchObject([
    { city: 'Amsterdam', countryCode: 'NL', address: '4 Kade', source: 'OpenStreetMap node/1' },
    { name: 'Squash courts', city: 'Pune', lat: 18.521, licence: expect.stringContaining('ODbL') },
    { name: 'Squash courts', countryCode: 'IN' },
  ]);
  expect(await run(exported('Renamed'))).toMatchObject({ created: 0, updated: 1, unchanged: 2 });
});

test('a position may be in one column', async () => {
  await run('Club;Town;Coordinates\nLakeside;Pune;18.52, 73.85');
  expect(await stored()).toMatchObject([{ name: 'Lakeside', lat: 18.52, lng: 73.85 }]);
});

test.each([
  ['18,52', 18.52],
  ['−33.5', -33.5],
  ['33.5° S', -33.5],
  ['18°31′12″N', 18.52],
  [`18° 31' 12" N`, 18.52],
  ['73.85 E', expect.any(Unreadable)],
  ['1,234.5', expect.any(Unreadable)],
])('the latitude %s', (cell, expected) => expect(parseDegrees(cell, 'latitude')).toEqual(expected));
