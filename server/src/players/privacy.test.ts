import { randomUUID } from 'node:crypto';
import { beforeAll, expect, it, vi } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { JOIN_ROOM } from '@squash/core/api/socket';
import { matchesApi } from '@squash/core/matches/api';
import { playersApi } from '@squash/core/players/api';
import { requestChatApi } from '@squash/core/players/requests';
import { logOf, pointsTo } from '@squash/core/scoring/sampleLogs';
import { areas } from '../areas';
import { between } from '../matches/testMatches';
import { sampleId } from '../platform/demo';
import { HOME, markPrivateDetails } from '../testing/privateDetails';
import { planWalk, storedIds } from '../testing/routeWalk';
import { nextEvent, sharedTestServer } from '../testing/testServer';
import { makePartners } from './testPlayers';

const server = sharedTestServer({ settings: { SEED: 'demo' } });

const EXAMPLES = {
  lat: 18.52,
  lng: 73.86,
  city: 'Pune',
  country: 'IN',
  category: 'GU15',
  limit: 200,
};

let asha, meera, leaksIn, ids;

beforeAll(async () => {
  asha = await server.signIn('asha@sample.example');
  meera = await server.signIn('meera@sample.example');
  leaksIn = await markPrivateDetails(server.context);
  ids = [asha.id, ...(await storedIds(server.context, 2))];
});

const newStranger = () =>
  server.newPlayer('Stranger', { homeClubIds: [sampleId('Riverside Academy')] });

it('would notice a leak', async () => {
  const own = await asha.call(accountsApi.me);
  expect(leaksIn(JSON.stringify(own))).toEqual([
    expect.any(String),
    '@private.example',
    'email',
    'phone',
  ]);
});

it.each([
  ['signed out', () => undefined, ['/tournaments/{id}']],
  ['signed in', newStranger, ['/players/nearby', '/players/{id}', '/matches/{id}', '/open-games']],
])(
  'shows a stranger who is %s no phone number, e-mail address or location on any route',
  async (_, arrive, mustReach) => {
    const openApi = (await server.http.inject('/openapi.json')).json();
    const [faults, reached] = [new Set(), new Set()];
    let stranger = await arrive();

    for (const { method, path, calls } of planWalk(openApi, ids, EXAMPLES)) {
      const statuses = new Set();
      for (const call of calls) {
        const headers = stranger ? { authorization: `Bearer ${stranger.token}` } : {};
        const { statusCode, body } = await server.http.inject({ method, ...call, headers });
        statuses.add(statusCode);
        for (const leak of leaksIn(body)) faults.add(`${method} ${path} shows ${leak}`);
        if (statusCode >= 500) faults.add(`${method} ${path} fails`);
        // These two refusals come before the ID is read.
        if (statusCode === 401 || body.includes('Only staff can do this')) break;
      }
      if (method === 'GET' && statuses.has(200)) reached.add(path);
      if (method === 'GET' && [...statuses].join() === '400')
        faults.add(`${path} needs an example`);
      // The call may have signed the stranger out or deleted the account.
      if (stranger && (await stranger.attempt(accountsApi.me)).status === 401)
        stranger = await arrive();
    }

    expect([...faults]).toEqual([]);
    expect([...reached]).toEqual(expect.arrayContaining(mustReach));
  },
  180_000,
);

it('puts none in any socket event, and keeps a chat out of every room that a stranger can join', async () => {
  const params = { id: randomUUID() };
  await asha.call(matchesApi.setUp, { params, body: between(asha, meera) });
  const stranger = await newStranger();
  const sockets = [await server.connect(), await server.connect(stranger)];
  const kinds = ['user', 'session', ...areas.flatMap((area) => Object.keys(area.rooms ?? {}))];
  const [heard, joined] = [[], []] as [string[], string[]];
  for (const socket of sockets) {
    socket.onAny((name, payload) => heard.push(JSON.stringify({ name, payload })));
    for (const room of kinds.flatMap((kind) =>
      [params.id, meera.id, ...ids].map((id) => `${kind}:${id}`),
    )) {
      if (await socket.emitWithAck(JOIN_ROOM, room)) joined.push(room);
    }
  }
  expect(joined.filter((room) => /^(user|session):/.test(room))).toEqual([]);

  const broadcasts = vi.spyOn(server.context.io.of('/').adapter, 'broadcast');
  const id = await makePartners(asha, meera);
  await asha.call(requestChatApi.send, {
    params: { id },
    body: { text: 'Ring me on 07700900100' },
  });
  const chat = broadcasts.mock.calls.findIndex(([{ data }]) => data[0] === 'chat:message');
  await meera.call(playersApi.nearby, { query: HOME });
  await server.setClock(server.context.clock.daysFromNow(0.001));
  const finished = nextEvent(sockets[1]!, { name: 'match:status' });
  const events = logOf([1, 2, 3].flatMap(() => pointsTo(11, 5)));
  await asha.call(matchesApi.addEvents, { params, body: { events } });
  await asha.call(matchesApi.finalise, { params });
  await finished;

  const sent = broadcasts.mock.calls.map(([{ data }]) => JSON.stringify(data));
  expect(leaksIn(sent[chat])).toEqual(['7700900100']);
  expect([...sent.toSpliced(chat, 1), ...heard].flatMap(leaksIn)).toEqual([]);
  expect(heard.join()).toContain('score:update');
});
