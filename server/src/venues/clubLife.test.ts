import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import type { ProfileChanges } from '@squash/core/accounts/profile';
import { mediaApi } from '@squash/core/media/api';
import { clubLifeApi } from '@squash/core/venues/clubLife';
import { blocks, users } from '../accounts/tables';
import type { TestUser } from '../testing/apiClient';
import { sharedTestServer } from '../testing/testServer';
import { venuesArea } from './area';
import { addVenue } from './records';
import { aVenue } from './testVenues';

const server = sharedTestServer();

async function newClub() {
  const { id } = await addVenue(server.context, aVenue(randomUUID()));
  const params = { id };
  return {
    params,
    join: (name: string, profile?: ProfileChanges) =>
      server.newPlayer(name, { homeClubIds: [id], ...profile }),
    post: (author: TestUser, text: string, more = {}) =>
      author.attempt(clubLifeApi.post, { params, body: { text, ...more } }),
    feed: async (reader: TestUser) =>
      (await reader.call(clubLifeApi.feed, { params })).items.map(({ text }) => text),
  };
}

async function upload(owner: TestUser) {
  const create = { width: 4, height: 4, channels: 3, background: 'red' } as const;
  const content = await sharp({ create }).png().toBuffer();
  return (await owner.call(mediaApi.upload, { file: { name: 'court.png', content } })).url;
}

test('members and their posts follow the visibility rule', async () => {
  const club = await newClub();
  const viewer = await server.newPlayer('Viewer');
  const staff = await server.staff();
  const changes = { Open: {}, Hidden: { hidden: true }, Junior: { under18: true } };
  for (const [name, body] of Object.entries(changes)) {
    const member = await club.join(name);
    await club.post(member, name);
    await member.call(accountsApi.editProfile, { body });
  }
  const [blocker, leaver] = [await club.join('Blocker'), await club.join('Leaver')];
  await club.post(blocker, 'Blocker');
  await club.post(leaver, 'Leaver');
  const { db, clock } = server.context;
  await db
    .insert(blocks)
    .values({ blockerId: blocker.id, blockedId: viewer.id, createdAt: clock.now() });
  await db.update(users).set({ deletionRequestedAt: clock.now() }).where(eq(users.id, leaver.id));

  const { items } = await viewer.call(clubLifeApi.members, club);
  expect(items.map(({ name }) => name)).toEqual(['Open']);
  expect(await club.feed(viewer)).toEqual(['Open']);
  expect(await club.feed(staff)).toEqual(['Blocker', 'Junior', 'Hidden', 'Open']);
  for (const route of [clubLifeApi.members, clubLifeApi.coaches, clubLifeApi.feed]) {
    expect((await server.attempt(route, club)).status).toBe(401);
  }
});

test('only visible adult members post, up to 1,000 characters, with their own photo', async () => {
  const club = await newClub();
  const member = await club.join('Member');
  const outsider = await server.newPlayer('Outsider');
  const barred = [
    outsider,
    await club.join('Junior', { under18: true }),
    await club.join('Hidden', { hidden: true }),
  ];
  for (const author of barred) expect((await club.post(author, 'Hello')).status).toBe(403);
  expect((await club.post(member, 'x'.repeat(1001))).body.message).toContain('1,000 characters');
  expect((await club.post(member, '  ')).status).toBe(400);
  expect((await club.post(member, 'Hi', { imageUrl: await upload(outsider) })).status).toBe(400);
  expect((await club.post(member, 'x'.repeat(1000))).status).toBe(200);
});

test('a post sent again is stored once, with its latest wording', async () => {
  const club = await newClub();
  const [author, other] = [await club.join('Author'), await club.join('Other')];
  const id = randomUUID();
  await Promise.all([1, 2, 3].map(() => club.post(author, 'Club night', { id })));
  await club.post(author, 'Club night at 7', { id });
  expect((await club.post(other, 'Cancelled', { id })).status).toBe(409);
  expect(await club.feed(other)).toEqual(['Club night at 7']);
});

test('authors and staff delete a post, and its photo goes with it', async () => {
  const club = await newClub();
  const [author, other] = [await club.join('Author'), await club.join('Other')];
  for (const remover of [author, await server.staff()]) {
    const imageUrl = await upload(author);
    const params = { id: (await club.post(author, 'New floor', { imageUrl })).body.id };
    expect((await other.attempt(clubLifeApi.deletePost, { params })).status).toBe(403);
    expect((await server.http.inject(imageUrl)).statusCode).toBe(200);
    await remover.call(clubLifeApi.deletePost, { params });
    expect(await club.feed(other)).toEqual([]);
    expect((await server.http.inject(imageUrl)).statusCode).toBe(404);
  }
});

test('staff give and take the coach badge', async () => {
  const club = await newClub();
  const [coach, pupil] = [await club.join('Coach'), await club.join('Pupil')];
  const staff = await server.staff();
  const badge = (isCoach: boolean) => ({ params: { id: coach.id }, body: { isCoach } });
  expect((await coach.attempt(clubLifeApi.setCoachBadge, badge(true))).status).toBe(403);

  await staff.call(clubLifeApi.setCoachBadge, badge(true));
  const listed = [{ id: coach.id, isCoach: true }];
  expect((await pupil.call(clubLifeApi.coaches, club)).items).toMatchObject(listed);
  expect((await staff.call(clubLifeApi.verifiedCoaches)).items).toMatchObject(listed);
  await staff.call(clubLifeApi.setCoachBadge, badge(false));
  expect((await pupil.call(clubLifeApi.coaches, club)).items).toEqual([]);
});

test('a purge removes posts and home clubs', async () => {
  const club = await newClub();
  const [leaver, other] = [await club.join('Leaver'), await club.join('Other')];
  await club.post(leaver, 'Goodbye');
  await venuesArea.purgeUser?.(server.context, leaver.id);
  expect(await club.feed(other)).toEqual([]);
  expect((await other.call(clubLifeApi.members, club)).items).toMatchObject([{ id: other.id }]);
});
