import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { alertsApi } from '@squash/core/alerts/api';
import { chatMessageSent } from '@squash/core/chat/api';
import { deletionApi } from '@squash/core/deletion/api';
import { importsApi } from '@squash/core/imports/api';
import { supportApi, TEAM_NAME } from '@squash/core/support/api';
import { creditsApi } from '@squash/core/support/credits';
import type { TestUser } from '../testing/apiClient';
import { nextEvent, sharedTestServer } from '../testing/testServer';

const server = sharedTestServer();

const write = (sender: TestUser, { id }: TestUser, text: string) =>
  sender.call(supportApi.send, { params: { id }, body: { text } });

async function inbox(view: 'waiting' | 'all', ...among: TestUser[]) {
  const { items } = await (await server.staff()).call(supportApi.inbox, { query: { view } });
  return items.filter((thread) => among.some(({ id }) => id === thread.id));
}

test('a message reaches staff live, and the answer comes back with an alert', async () => {
  const [asha, staff] = [await server.newPlayer('Asha Rao'), await server.staff()];
  const [ashaSocket, staffSocket] = [await server.connect(asha), await server.connect(staff)];

  const asked = [ashaSocket, staffSocket].map((socket) => nextEvent(socket, chatMessageSent));
  await write(asha, asha, '  Where is my draw? ');
  const thread = { kind: 'support', threadId: asha.id };
  const question = { ...thread, text: 'Where is my draw?', senderName: 'Asha Rao' };
  expect(await Promise.all(asked)).toMatchObject([question, question]);

  const answered = nextEvent(ashaSocket, chatMessageSent);
  await write(staff, asha, 'It is out on Friday.');
  expect(await answered).toMatchObject({ ...thread, senderName: TEAM_NAME });
  expect((await asha.call(alertsApi.list)).items).toMatchObject([
    { kind: 'support_reply', link: '/support' },
  ]);

  const params = { id: asha.id };
  const first = await asha.call(supportApi.history, { params, query: { limit: 1 } });
  const rest = await asha.call(supportApi.history, {
    params,
    query: { cursor: first.nextCursor! },
  });
  expect([...first.items, ...rest.items].map(({ text }) => text)).toEqual([
    'It is out on Friday.',
    'Where is my draw?',
  ]);
});

test('nobody else can read, write to or hear a thread', async () => {
  const [asha, other] = [await server.newPlayer('Asha'), await server.newPlayer('Other')];
  const overheard = nextEvent(await server.connect(other), chatMessageSent);
  await write(asha, asha, 'Private');
  await write(other, other, 'My own');
  expect((await overheard).text).toBe('My own');

  const input = { params: { id: asha.id }, body: { text: 'Hello' } };
  for (const route of Object.values(supportApi)) {
    expect((await other.attempt(route, input)).status).toBe(403);
    expect((await server.attempt(route, input)).status).toBe(401);
  }
});

test('the inbox puts the longest wait first, and staff are alerted once for each wait', async () => {
  const staff = await server.staff();
  const [early, late] = [await server.newPlayer('Early'), await server.newPlayer('Late')];
  await write(early, early, 'One');
  await write(late, late, 'Two');
  await write(early, early, 'Three');
  expect(await inbox('waiting', early, late)).toMatchObject([
    { id: early.id, latestText: 'Three', waiting: true },
    { id: late.id, latestText: 'Two' },
  ]);

  await write(staff, early, 'Answered');
  await staff.call(supportApi.close, { params: { id: late.id } });
  expect(await inbox('waiting', early, late)).toEqual([]);
  expect(await inbox('all', early, late)).toMatchObject([
    { latestText: 'Answered', waiting: false },
    { latestText: 'Two', waiting: false },
  ]);

  await write(early, early, 'One more thing');
  const { items } = await staff.call(alertsApi.list);
  expect(items.filter(({ link }) => link === `/staff/support/${early.id}`)).toHaveLength(2);
});

test('a message sent twice is stored once, and a bad one is refused with the reason', async () => {
  const asha = await server.newPlayer('Asha');
  const params = { id: asha.id };
  const send = (body: { id?: string; text: string }) =>
    asha.attempt(supportApi.send, { params, body });
  const draft = { id: randomUUID(), text: 'Hello' };
  const [first, again] = await Promise.all([send(draft), send(draft)]);
  expect(again).toEqual(first);
  expect((await send({ ...draft, text: 'Changed' })).status).toBe(409);
  expect((await send({ text: ' ' })).body.message).toContain('A message is needed');
  expect((await send({ text: 'x'.repeat(2001) })).body.message).toContain('up to 2000');
  expect((await asha.call(supportApi.history, { params })).items).toHaveLength(1);
});

test('a thread leaves the inbox as soon as its owner asks for deletion', async () => {
  const [asha, staff] = [await server.newPlayer('Asha'), await server.staff()];
  await write(asha, asha, 'Goodbye');
  await asha.call(deletionApi.request);
  expect(await inbox('all', asha)).toEqual([]);
  expect((await staff.attempt(supportApi.history, { params: { id: asha.id } })).status).toBe(404);
});

test('venue sources are credited once each, page by page, to anyone', async () => {
  const content = `Name,City,Lat,Lng,Source,Licence
    North Courts,Pune,18.51,73.81,Open register,ODbL
    South Courts,Pune,18.42,73.82,Open register,ODbL
    East Courts,Pune,18.53,73.93,Club letter,
    West Courts,Pune,18.54,73.74,,`;
  const file = { name: 'venues.csv', content };
  await (await server.staff()).call(importsApi.run('venues'), { file, query: { commit: true } });

  const first = await server.call(creditsApi.venueSources, { query: { limit: 1 } });
  const rest = await server.call(creditsApi.venueSources, { query: { cursor: first.nextCursor! } });
  expect([...first.items, ...rest.items]).toEqual([
    { source: 'Club letter', licence: null, venues: 1 },
    { source: 'Open register', licence: 'ODbL', venues: 2 },
  ]);
});
