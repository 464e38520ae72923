import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { alertsApi } from '@squash/core/alerts/api';
import { chatMessageSent } from '@squash/core/chat/api';
import { playersApi } from '@squash/core/players/api';
import { requestChatApi, requestsApi } from '@squash/core/players/requests';
import { safetyApi } from '@squash/core/players/safety';
import { nextEvent, sharedTestServer } from '../testing/testServer';
import { purgePlayer } from './purge';
import { requestMessages } from './tables';
import { ask, makePartners } from './testPlayers';

const server = sharedTestServer();

const pair = () =>
  Promise.all([
    server.newPlayer('Asha', { phone: '+447700900001' }),
    server.newPlayer('Bala', { phone: '+447700900002' }),
  ]);
const tryAsking = (from, to) => from.attempt(requestsApi.send, { body: { toId: to.id } });
const pageOf = (viewer, { id }) => viewer.call(playersApi.read, { params: { id } });
const say = (user, id, text, messageId?) =>
  user.attempt(requestChatApi.send, { params: { id }, body: { id: messageId, text } });
const alertsOf = async (user) => (await user.call(alertsApi.list)).items.map(({ text }) => text);

describe('requests', () => {
  it('shares both phone numbers on acceptance, and with nobody else', async () => {
    const [a, b] = await pair();
    const { id } = await a.call(requestsApi.send, { body: { toId: b.id, note: ' Tonight? ' } });
    const before = [await pageOf(a, b), await pageOf(b, a), await b.call(requestsApi.list)];
    expect(JSON.stringify(before)).not.toContain('phone');
    expect(before[2]).toMatchObject({ items: [{ note: 'Tonight?', status: 'pending' }] });
    expect(await b.call(requestsApi.waiting)).toEqual({ toAnswer: 1, unreadChats: 0 });

    const outsider = await server.newPlayer('Chitra');
    expect((await a.attempt(requestsApi.accept, { params: { id } })).status).toBe(403);
    expect((await outsider.attempt(requestsApi.accept, { params: { id } })).status).toBe(404);

    await b.call(requestsApi.accept, { params: { id } });
    await b.call(requestsApi.accept, { params: { id } });
    expect((await pageOf(a, b)).phone).toBe('+447700900002');
    expect((await pageOf(b, a)).phone).toBe('+447700900001');
    expect(await pageOf(outsider, a)).not.toHaveProperty('phone');
    expect(await alertsOf(b)).toEqual(['Asha asked you to play.']);
    expect(await alertsOf(a)).toEqual([expect.stringContaining('Bala accepted')]);
  });

  it('refuses a long note, oneself, a hidden player and an unknown one', async () => {
    const [a, b] = await pair();
    const long = await a.attempt(requestsApi.send, { body: { toId: b.id, note: 'x'.repeat(201) } });
    expect(long.body.message).toBe('The note can have up to 200 characters');
    expect((await tryAsking(a, { id: a.id.toUpperCase() })).status).toBe(400);
    expect((await tryAsking(a, await server.newPlayer('Shy', { hidden: true }))).status).toBe(404);
    expect((await tryAsking(a, { id: randomUUID() })).status).toBe(404);
  });

  it('shows a hidden sender to the player whom they ask', async () => {
    const [shy, b] = [await server.newPlayer('Shy', { hidden: true }), await server.newPlayer('B')];
    expect((await b.attempt(playersApi.read, { params: { id: shy.id } })).status).toBe(404);
    await ask(shy, b);
    expect((await pageOf(b, shy)).name).toBe('Shy');
  });

  it('keeps 10 of 15 requests sent at once, and makes room when one is withdrawn', async () => {
    const sender = await server.newPlayer('Keen');
    const others = await Promise.all(Array.from({ length: 15 }, () => server.newPlayer('Other')));
    const replies = await Promise.all(others.map((other) => tryAsking(sender, other)));
    const [sent, refused] = [200, 409].map((code) =>
      replies.filter(({ status }) => status === code),
    );
    expect([sent!.length, refused!.length]).toEqual([10, 5]);
    expect(refused![0]!.body.message).toContain('up to 10 pending requests');

    await sender.call(requestsApi.withdraw, { params: { id: sent![0]!.body.id } });
    expect((await tryAsking(sender, others[replies.indexOf(refused![0]!)])).status).toBe(200);
  });

  it('keeps one request when two players ask each other at once, and one of two answers', async () => {
    const [a, b] = await pair();
    const replies = await Promise.all([tryAsking(a, b), tryAsking(b, a), tryAsking(a, b)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);

    const { id, toId } = replies.find(({ status }) => status === 200)!.body;
    const asked = toId === a.id ? a : b;
    const answers = await Promise.all(
      [requestsApi.accept, requestsApi.decline].map((it) => asked.attempt(it, { params: { id } })),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('expires after 14 days, even before the job runs', async () => {
    await server.setClock('2031-03-01T06:00:00Z');
    const [a, b] = await pair();
    const { id } = await ask(a, b);
    await server.setClock('2031-03-15T05:59:00Z');
    expect((await tryAsking(a, b)).status).toBe(409);

    server.context.clock.set(new Date('2031-03-15T06:01:00Z'));
    const late = await b.attempt(requestsApi.accept, { params: { id } });
    expect(late.body.message).toContain('expired');
    expect((await b.call(requestsApi.list, { query: { box: 'received' } })).items).toEqual([]);
    expect((await tryAsking(a, b)).status).toBe(200);
  });

  it('holds back a resend for 30 days from the decline, and names the day', async () => {
    await server.setClock('2032-03-01T06:00:00Z');
    const [a, b] = await pair();
    const { id } = await ask(a, b);
    await server.setClock('2032-03-05T20:00:00Z');
    await b.call(requestsApi.decline, { params: { id } });
    await a.call(safetyApi.block, { params: { id: b.id } });
    await a.call(safetyApi.unblock, { params: { id: b.id } });

    await server.setClock('2032-04-04T19:59:00Z');
    expect((await tryAsking(a, b)).body.message).toMatch(/30 days.*5 Apr 2032/);
    expect((await pageOf(b, a)).cannotAsk).toBeNull();
    await server.setClock('2032-04-04T20:01:00Z');
    expect((await tryAsking(a, b)).status).toBe(200);
  });

  it('gives an under-18 account no requests, chat or phone numbers', async () => {
    const [a, b] = await pair();
    const id = await makePartners(a, b);
    await b.call(accountsApi.editProfile, { body: { under18: true } });
    for (const [one, other] of [
      [a, b],
      [b, a],
    ] as const) {
      expect(await pageOf(one, other)).not.toHaveProperty('phone');
      expect((await one.call(requestsApi.list)).items).toEqual([]);
      expect((await say(one, id, 'Hello')).status).toBe(404);
      expect((await tryAsking(one, other)).status).toBe(403);
    }
  });
});

describe('chat', () => {
  it('opens on acceptance, delivers over the socket and pages its history', async () => {
    const [a, b] = await pair();
    const { id } = await ask(a, b);
    expect((await say(a, id, 'Too soon')).status).toBe(403);
    await b.call(requestsApi.accept, { params: { id } });

    const heard = nextEvent(await server.connect(b), chatMessageSent);
    for (const text of ['One', 'Two', 'Three']) await say(a, id, text);
    expect(await heard).toMatchObject({ kind: 'request', threadId: id, text: 'One' });

    const first = await b.call(requestChatApi.history, { params: { id }, query: { limit: 2 } });
    const query = { cursor: first.nextCursor! };
    const rest = await b.call(requestChatApi.history, { params: { id }, query });
    expect([...first.items, ...rest.items].map(({ text }) => text)).toEqual([
      'Three',
      'Two',
      'One',
    ]);
    expect(await alertsOf(b)).toContain('Asha sent you a message.');

    await a.call(requestChatApi.markRead, { params: { id } });
    expect((await b.call(requestsApi.waiting)).unreadChats).toBe(1);
    await b.call(requestChatApi.markRead, { params: { id } });
    expect((await b.call(requestsApi.waiting)).unreadChats).toBe(0);

    const outsider = await server.newPlayer('Chitra');
    expect((await outsider.attempt(requestChatApi.history, { params: { id } })).status).toBe(404);
  });

  it('stores a repeated message once, and never returns one to another sender', async () => {
    const [a, b] = await pair();
    const [id, messageId] = [await makePartners(a, b), randomUUID()];
    const [one, two] = await Promise.all([
      say(a, id, 'Hi', messageId),
      say(a, id, 'Hi', messageId),
    ]);
    expect(one).toEqual(two);
    expect((await a.call(requestChatApi.history, { params: { id } })).items).toHaveLength(1);
    expect((await say(b, id, 'Hi', messageId)).status).toBe(409);
    expect((await say(a, id, '  ')).body.message).toBe('A message is needed');
  });
});

describe('blocks and reports', () => {
  it('ends the chat and hides both numbers, also once the block is lifted', async () => {
    const [a, b] = await pair();
    const id = await makePartners(a, b);
    await a.call(safetyApi.block, { params: { id: b.id } });
    expect((await a.call(safetyApi.blocked)).items).toMatchObject([{ name: 'Bala' }]);
    await b.call(safetyApi.unblock, { params: { id: a.id } });
    for (const [one, other] of [
      [a, b],
      [b, a],
    ] as const) {
      expect((await one.attempt(playersApi.read, { params: { id: other.id } })).status).toBe(404);
      expect((await one.call(requestsApi.list)).items).toEqual([]);
      expect((await say(one, id, 'Hello')).status).toBe(404);
      expect((await tryAsking(one, other)).status).toBe(404);
    }

    await a.call(safetyApi.unblock, { params: { id: b.id } });
    expect(JSON.stringify([await pageOf(b, a), await b.call(requestsApi.list)])).not.toContain(
      '+44',
    );
    expect((await say(b, id, 'Hello')).body.message).toBe('This chat has ended');
    expect((await tryAsking(b, a)).status).toBe(200);
  });

  it('takes a report to staff alone, who mark it handled', async () => {
    const [[a, b], staff] = [await pair(), await server.staff()];
    const body = { reason: 'spam', details: 'Sells rackets', block: true } as const;
    await a.call(safetyApi.report, { params: { id: b.id }, body });
    expect((await a.call(safetyApi.blocked)).items).toHaveLength(1);
    expect((await a.attempt(safetyApi.reports)).status).toBe(403);

    const [report] = (await staff.call(safetyApi.reports)).items;
    expect(report).toMatchObject({ reporter: { id: a.id }, player: { id: b.id }, reason: 'spam' });
    await staff.call(safetyApi.setHandled, { params: { id: report!.id }, body: { handled: true } });
    expect((await staff.call(safetyApi.reports)).items).toEqual([]);
    const handled = await staff.call(safetyApi.reports, { query: { status: 'handled' } });
    expect(handled.items).toHaveLength(1);
  });

  it('purges a player’s requests, messages, reports and blocks', async () => {
    const [[a, b], staff] = [await pair(), await server.staff()];
    const id = await makePartners(a, b);
    await say(a, id, 'Hello');
    await b.call(safetyApi.report, {
      params: { id: a.id },
      body: { reason: 'other', block: true },
    });
    await purgePlayer(server.context, a.id);
    expect(await server.context.db.$count(requestMessages, eq(requestMessages.requestId, id))).toBe(
      0,
    );
    expect((await b.call(requestsApi.list)).items).toEqual([]);
    expect((await b.call(safetyApi.blocked)).items).toEqual([]);
    expect((await staff.call(safetyApi.reports)).items).toEqual([]);
  });
});
