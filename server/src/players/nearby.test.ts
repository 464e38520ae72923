import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { playersApi } from '@squash/core/players/api';
import { safetyApi } from '@squash/core/players/safety';
import { readUser } from '../accounts/profiles';
import { playMatch } from '../matches/testMatches';
import { rowsOf } from '../platform/sql';
import { sharedTestServer } from '../testing/testServer';
import { within } from './distance';
import { addClub, ask } from './testPlayers';

const server = sharedTestServer({ now: '2026-01-01T06:00:00Z' });

async function playerAt(name, query, profile = {}) {
  const player = await server.newPlayer(name, profile);
  await player.call(playersApi.nearby, { query });
  return player;
}

/** Every page, as "club: player". */
async function listed(viewer, query = {}, cursor?) {
  const { items, nextCursor } = await viewer.call(playersApi.nearby, {
    query: { ...query, cursor },
  });
  const lines = items.flatMap(({ club, players }) =>
    players.map(({ name }) => (club ? `${club.name}: ${name}` : name)),
  );
  return nextCursor ? [...lines, ...(await listed(viewer, query, nextCursor))] : lines;
}

it('draws a true 25 km circle anywhere on the globe', async () => {
  const rad = Math.PI / 180;
  const travel = ({ lat, lng }, bearing, km) => {
    const [from, arc] = [lat * rad, km / 6371.0088];
    const to = Math.asin(
      Math.sin(from) * Math.cos(arc) + Math.cos(from) * Math.sin(arc) * Math.cos(bearing * rad),
    );
    const turn = Math.atan2(
      Math.sin(bearing * rad) * Math.sin(arc) * Math.cos(from),
      Math.cos(arc) - Math.sin(from) * Math.sin(to),
    );
    return {
      lat: sql`${to / rad}::float8`,
      lng: sql`${((lng + turn / rad + 540) % 360) - 180}::float8`,
    };
  };
  const degrees = (bound, ...edges) =>
    fc.oneof(fc.integer({ min: -bound, max: bound }), fc.constantFrom(...edges));
  const origins = fc.record({ lat: degrees(89, 89.9, -89.9), lng: degrees(180, 179.95, -179.95) });
  await fc.assert(
    fc.asyncProperty(origins, fc.nat(359), async (origin, bearing) => {
      const at = (km) => within(origin, 25, travel(origin, bearing, km));
      const rows = await rowsOf(
        server.context,
        sql`select ${at(24.9)} as near, ${at(25.1)} as far`,
      );
      expect(rows).toEqual([{ near: true, far: false }]);
    }),
    { seed: 25, numRuns: 150 },
  );
});

it('finds a neighbour across the date line, and not one in the corner of the box', async () => {
  await playerAt('Across', { lat: -16.8, lng: -179.95 });
  await playerAt('Corner', { lat: -16.6, lng: 179.75 });
  expect(await listed(await server.newPlayer('Viewer'), { lat: -16.8, lng: 179.95 })).toEqual([
    'Across',
  ]);
});

it('groups by club, own clubs first, with the most active on top, whatever the page size', async () => {
  const here = { lat: 13.08, lng: 80.27 };
  const club = (name, lat) => addClub(server.context, name, { city: 'Chennai', lat, lng: 80.27 });
  const [own, near, mid, far] = [
    await club('Own', 13.25),
    await club('Near', 13.08),
    await club('Mid', 13.15),
    await club('Far', 28),
  ];
  const member = (name, ...homeClubIds) => playerAt(name, here, { city: 'Chennai', homeClubIds });
  const viewer = await member('Viewer', own);
  const [busy, once, loner] = [
    await member('Busy', near, own),
    await member('Once', near),
    await member('Loner'),
  ];
  for (const [name, ...at] of [
    ['Idle', near],
    ['Mate', own],
    ['Middle', mid],
    ['Visitor', far],
    ['New'],
  ]) {
    await member(name, ...at);
  }
  await playMatch(busy, once);
  await playMatch(busy, loner);
  await ask(viewer, busy);

  const order = [
    'Own: Mate',
    'Near: Busy',
    'Near: Once',
    'Near: Idle',
    'Mid: Middle',
    'Far: Visitor',
    'Loner',
    'New',
  ];
  for (const limit of [1, 2, 5, 20]) {
    expect(await listed(viewer, { ...here, limit })).toEqual(order);
    expect(await listed(viewer, { limit })).toEqual(order);
  }
  const top = async () => (await viewer.call(playersApi.nearby, { query: here })).items[1]!.players;
  expect((await top())[0]).toMatchObject({ recentMatches: 2, request: { status: 'pending' } });
  await server.setClock('2026-03-25T06:00:00Z');
  expect((await top()).map(({ recentMatches }) => recentMatches)).toEqual([0, 0, 0]);
});

it('lists a player under the club that is now their first, near or far', async () => {
  const [here, city] = [{ lat: 21.15, lng: 79.09 }, 'Nagpur'];
  const near = await addClub(server.context, 'Near', { city, ...here });
  const far = await addClub(server.context, 'Far', { city: 'Delhi', lat: 28.6, lng: 77.2 });
  const viewer = await server.newPlayer('Viewer', { city });
  const players = [
    await playerAt('Placed', here, { city }),
    await server.newPlayer('Unplaced', { city }),
  ];

  for (const [homeClubIds, heading] of [
    [[far, near], 'Far: '],
    [[near, far], 'Near: '],
    [[], ''],
  ]) {
    for (const player of players)
      await player.call(accountsApi.editProfile, { body: { homeClubIds } });
    for (const query of [here, {}]) {
      expect((await listed(viewer, query)).sort()).toEqual([
        `${heading}Placed`,
        `${heading}Unplaced`,
      ]);
    }
  }
});

it('goes by the city where a location is unknown, unless the viewer is away', async () => {
  const [jaipur, tokyo] = [
    { lat: 26.92, lng: 75.79 },
    { lat: 35.68, lng: 139.69 },
  ];
  await server.newPlayer('Unplaced', { city: 'jaipur' });
  await playerAt('Abroad', tokyo, { city: 'Jaipur' });
  const viewer = await server.newPlayer('Viewer', { city: 'Jaipur' });
  expect((await listed(viewer)).sort()).toEqual(['Abroad', 'Unplaced']);
  expect(await listed(viewer, jaipur)).toEqual(['Unplaced']);
  expect(await listed(viewer, tokyo)).toEqual(['Abroad']);
});

it('leaves out hidden, blocked and under-18 players', async () => {
  const [here, city] = [{ lat: 22.57, lng: 88.36 }, 'Kolkata'];
  const homeClubIds = [await addClub(server.context, 'Club', { city, ...here })];
  const viewer = await playerAt('Viewer', here, { city });
  await playerAt('Shown', here, { city });
  await playerAt('Hidden', here, { city, hidden: true, homeClubIds });
  const child = await playerAt('Child', here, { city, under18: true, homeClubIds });
  const [blocker, blocked] = [
    await playerAt('A', here, { city }),
    await playerAt('B', here, { city }),
  ];
  await blocker.call(safetyApi.block, { params: { id: viewer.id } });
  await viewer.call(safetyApi.block, { params: { id: blocked.id } });

  expect([await listed(viewer, here), await listed(viewer)]).toEqual([['Shown'], ['Shown']]);
  expect(await listed(child, here)).toEqual([]);
  expect((await readUser(server.context, child.id)).lat).toBeNull();
  expect((await viewer.call(playersApi.read, { params: { id: child.id } })).homeClubs).toEqual([]);
});

it('stores a rounded location, never returns it, and forgets it on request', async () => {
  const player = await playerAt('Exact', { lat: 9.931233, lng: 76.267304 });
  expect(await readUser(server.context, player.id)).toMatchObject({ lat: 9.93, lng: 76.27 });
  expect(await player.call(accountsApi.me)).not.toHaveProperty('lat');
  await player.call(playersApi.forgetLocation);
  expect(await readUser(server.context, player.id)).toMatchObject({ lat: null, lng: null });
});

it.each([
  [{ lat: 91, lng: 0 }, 'lat must be a number from -90 to 90'],
  [{ lat: 0, lng: 'east' }, 'lng must be a number from -180 to 180'],
  [{ lat: 18.5 }, 'Give both lat and lng, or neither'],
  [{ cursor: 'nonsense' }, 'That cursor is not one from this list'],
])('refuses %o', async (query, message) => {
  const reply = await (await server.newPlayer('Viewer')).attempt(playersApi.nearby, { query });
  expect(reply).toEqual({ status: 400, body: { message } });
});
