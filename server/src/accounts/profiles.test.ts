import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { mediaApi } from '@squash/core/media/api';
import { sharedTestServer } from '../testing/testServer';
import { sampleClubs } from '../venues/demo';
import { readUser } from './profiles';
import { blocks, users } from './tables';

const server = sharedTestServer({ settings: { SEED: 'demo' } });
const edit = (player, body) => player.attempt(accountsApi.editProfile, { body });

it('keeps three home clubs in order and refuses a fourth', async () => {
  const player = await server.newPlayer('Club Hopper');
  const ids = sampleClubs.map(({ id }) => id).reverse();
  expect((await edit(player, { homeClubIds: ids.slice(0, 3) })).body.homeClubIds).toEqual(
    ids.slice(0, 3),
  );
  expect(await edit(player, { homeClubIds: ids.slice(0, 4) })).toEqual({
    status: 400,
    body: { message: 'Up to 3 home clubs' },
  });
});

it('stores the current city name, its zone and an international phone number', async () => {
  const player = await server.newPlayer('Old Names');
  const { body } = await edit(player, { city: 'bombay', phone: '098765 43210' });
  expect(body).toMatchObject({
    city: 'Mumbai',
    timeZone: 'Asia/Kolkata',
    phone: '+919876543210',
    complete: true,
  });
  expect((await edit(player, { city: 'London', countryCode: 'gb' })).body.timeZone).toBe(
    'Europe/London',
  );
});

it('ignores fields that a person may not edit, and refuses text that cannot be stored', async () => {
  const player = await server.newPlayer('Ambitious');
  const { body } = await edit(player, { role: 'admin', rating: 3000, isCoach: true });
  expect(body).toMatchObject({ role: 'player', rating: 1500, isCoach: false });
  expect((await edit(player, { name: 'a\0b' })).status).toBe(400);
});

it('forgets the location of a minor, and the verification of a changed federation ID', async () => {
  const player = await server.newPlayer('Junior', { federationId: 'F1' });
  await server.context.db
    .update(users)
    .set({ lat: 18.5, lng: 73.8, federationVerified: true })
    .where(eq(users.id, player.id));
  await edit(player, { under18: true, federationId: 'F2' });
  expect(await readUser(server.context, player.id)).toMatchObject({
    lat: null,
    federationVerified: false,
  });
});

it('strips the tags from a photo, which only its owner can use', async () => {
  const [owner, other] = [await server.newPlayer('Owner'), await server.newPlayer('Other')];
  const content = await sharp({ create: { width: 40, height: 20, channels: 3, background: 'red' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '18/1 31/1 0/1' } })
    .jpeg()
    .toBuffer();
  const { url } = await owner.call(mediaApi.upload, { file: { name: 'me.jpg', content } });
  const served = await sharp((await server.http.inject(url)).rawPayload).metadata();
  expect([served.width, served.exif]).toEqual([40, undefined]);
  expect((await edit(other, { photoUrl: url })).status).toBe(400);
  expect((await edit(owner, { photoUrl: url })).body.photoUrl).toBe(url);
  await edit(owner, { photoUrl: null });
  expect((await server.http.inject(url)).statusCode).toBe(404);
});

it('refuses a file that is not a photo, or is too large', async () => {
  const player = await server.newPlayer('Uploader');
  const upload = (content) =>
    player.attempt(mediaApi.upload, { file: { name: 'me.jpg', content } });
  expect(
    (await upload('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')).status,
  ).toBe(400);
  expect((await upload(new Uint8Array(21 * 1024 * 1024))).body.message).toMatch(/20 MB/);
});

it('finds a player by the start of each word, whatever else is typed', async () => {
  const viewer = await server.newPlayer('Searcher');
  for (const name of ["K.Zubin D'Mello-Wren", 'ज़ोया वाघ', 'Élodie Zubair'])
    await server.newPlayer(name);
  const found = async (q: string) =>
    (await viewer.call(accountsApi.searchPlayers, { query: { q } })).items.map(({ name }) => name);
  for (const q of ['wren ZUB', "d'mel", 'K. Zubin', "K.Zubin D'Mello-Wren"])
    expect(await found(q)).toEqual(["K.Zubin D'Mello-Wren"]);
  expect(await found('वाघ')).toEqual(['ज़ोया वाघ']);
  expect(await found('Élo')).toEqual(['Élodie Zubair']);
  for (const q of ["'", '\\', 'zub | !x', ':*', 'ubin']) expect(await found(q)).toEqual([]);
});

it('pages through a search that leaves out hidden and blocking players', async () => {
  const viewer = await server.newPlayer('Viewer');
  for (const name of ['Quill A', 'Quill B', 'Quill C']) await server.newPlayer(name);
  await server.newPlayer('Quill Hidden', { hidden: true });
  const blocker = await server.newPlayer('Quill Blocker');
  await server.context.db
    .insert(blocks)
    .values({ blockerId: blocker.id, blockedId: viewer.id, createdAt: new Date() });
  const search = (query) =>
    viewer.call(accountsApi.searchPlayers, { query: { q: 'quill', limit: 2, ...query } });
  const first = await search();
  const second = await search({ cursor: first.nextCursor });
  expect([...first.items, ...second.items].map(({ name }) => name)).toEqual([
    'Quill A',
    'Quill B',
    'Quill C',
  ]);
  expect(second.nextCursor).toBeNull();
  expect((await search({ q: '%' })).items).toEqual([]);
  await expect(search({ cursor: 'nonsense' })).rejects.toThrow('400');
});
