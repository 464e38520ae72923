import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { scratchDatabase } from './testing/scratchPostgres';
import { startServerProcess } from './testing/serverProcess';

// What outside scripts rely on. It goes by plain HTTP to a real process and uses none of the shared
// schemas, so a change to those cannot change what is expected here. The tests run in order.

const JSON_TYPE = { 'content-type': 'application/json' };
const CALENDAR = `Name,City,Start Date,End Date,Entry Deadline,Categories
Lake Open,Pune,20 Mar,22 Mar,9 Mar,GU15
Bay Open,Bombay,3 Apr,4 Apr,,MEN
Fort Open,Delhi,10 Apr,11 Apr,,GU15
Lost Open,Pune,some day,,,MEN
Hill Open,Smallwick,17 Apr,18 Apr,,MEN`;
const VENUES = `Name,Type,City,Lat,Lng
One,academy,Pune,18.51,73.81
Two,club,Pune,18.52,73.82
Three,club,Pune,18.53,73.83
Four,academy,Mumbai,19.07,72.87`;

let server, postgres, staff, ann, bob;

async function send(who, route, body?, headers?) {
  const [method, path] = route.split(' ');
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(server.origin + path, {
    method,
    redirect: 'manual',
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(who && { authorization: `Bearer ${who.token}` }),
      ...(isJson && JSON_TYPE),
      ...headers,
    },
  });
  const inJson = response.headers.get('content-type')?.includes('json');
  const reply = await (inJson ? response.json() : response.text());
  return { status: response.status, headers: response.headers, reply };
}

async function ok(...call) {
  const { status, reply } = await send(...call);
  expect(status, `${call[1]}: ${reply.message}`).toSatisfy((code) => code >= 200 && code < 300);
  return reply;
}

async function refused(...call) {
  const { status, reply } = await send(...call);
  expect(status, call[1]).toSatisfy((code) => code >= 400 && code < 500);
  expect(reply).toEqual({ message: expect.any(String) });
  return { status, message: reply.message };
}

async function signIn(email) {
  await ok(null, 'POST /auth/request-code', { email });
  const { token, user } = await ok(null, 'POST /auth/verify', { email, code: '000000' });
  return { token, id: user.id };
}

function upload(kind, query, text) {
  const form = new FormData();
  form.append('file', new Blob([text]), `${kind}.csv`);
  return ok(staff, `POST /admin/imports/${kind}?${query}`, form);
}

const setClock = (now) => ok(staff, 'POST /dev/clock', { now });
const namesAt = async (path) => (await ok(null, `GET ${path}`)).items.map(({ name }) => name);
const ratings = () => Promise.all([ann, bob].map(async (who) => (await ok(who, 'GET /me')).rating));
const alertsOf = async (who, wanted) =>
  (await ok(who, 'GET /alerts')).items.filter(({ kind }) => kind === wanted);
const eventsOf = (outcomes, first = 1) =>
  outcomes.map((outcome, at) => ({ seq: first + at, outcome, at: '2031-03-01T10:00:00Z' }));
const points = (outcome, count) => Array(count).fill(outcome);

beforeAll(async () => {
  const { TEST_DATABASE_URL } = process.env;
  postgres = TEST_DATABASE_URL ? await scratchDatabase(TEST_DATABASE_URL) : undefined;
  server = await startServerProcess({
    SEED: 'none',
    RATE_LIMIT: '',
    ADMIN_EMAILS: 'first@test.example, Boss@Test.example',
    DATABASE_URL: postgres?.url,
  });
  [staff, ann, bob] = await Promise.all(
    ['boss', 'ann', 'bob'].map((name) => signIn(`${name}@test.example`)),
  );
  await setClock('2031-03-01T00:00:00Z');
});
afterAll(async () => {
  await server.stop();
  await postgres?.drop();
});

it('starts empty, ready and described', async () => {
  await ok(null, 'GET /health');
  expect((await send(null, 'GET /')).headers.get('location')).toBe('/app/');
  expect((await ok(null, 'GET /openapi.json')).paths).toHaveProperty(['/matches/{id}/events']);
  for (const list of ['/tournaments', '/clubs'])
    expect(await ok(null, `GET ${list}`)).toMatchObject({ items: [], total: 0, nextCursor: null });
  expect(await ok(ann, 'GET /alerts')).toMatchObject({ items: [], nextCursor: null });
});

it('signs in with the stand-in code alone, and gives an address one token', async () => {
  expect(await signIn('ann@test.example')).toEqual(ann);
  await refused(null, 'POST /auth/verify', { email: 'ann@test.example', code: '123456' });
  await refused(null, 'POST /auth/verify', {});
  await refused(null, 'POST /auth/request-code');
  await refused(null, 'GET /me');
  await refused(ann, 'POST /dev/clock', { now: '2031-03-01T00:00:00Z' });
});

describe('the calendar', () => {
  it('previews, then commits, by the rows that a spreadsheet shows', async () => {
    const note = (row) => [expect.objectContaining({ row, message: expect.any(String) })];
    const report = { created: 4, updated: 0, unchanged: 0, problems: note(5), warnings: note(6) };
    expect(await upload('calendar', 'year=2031', CALENDAR)).toMatchObject(report);
    expect(await upload('calendar', 'year=2031&commit=false', CALENDAR)).toMatchObject(report);
    expect(await namesAt('/tournaments')).toEqual([]);
    expect(await upload('calendar', 'year=2031&country=IN&commit=true', CALENDAR)).toMatchObject(
      report,
    );
    const again = await upload('calendar', 'year=2031&commit=true', CALENDAR);
    expect(again).toMatchObject({ created: 0, updated: 0, unchanged: 4 });
  });

  it('filters with repeated keys, and pages', async () => {
    const first = await ok(null, 'GET /tournaments?limit=3');
    expect(first.total).toBe(4);
    expect(first.items[1]).toMatchObject({
      id: expect.any(String),
      name: 'Bay Open',
      source: 'federation',
      city: 'Mumbai',
      categories: ['MEN'],
      startDate: '2031-04-03',
      endDate: '2031-04-04',
      entryClose: null,
      status: 'upcoming',
      organiserId: null,
    });
    expect(await namesAt(`/tournaments?limit=3&cursor=${first.nextCursor}`)).toEqual(['Hill Open']);
    expect(await namesAt('/tournaments?city=Pune&city=Mumbai')).toEqual(['Lake Open', 'Bay Open']);
    expect(await namesAt('/tournaments?category=GU15&category=MEN&limit=200')).toHaveLength(4);
    expect(await namesAt('/tournaments?from=2031-04-04&to=2031-04-10')).toEqual([
      'Bay Open',
      'Fort Open',
    ]);
    expect(await namesAt('/tournaments?q=fort&country=IN')).toEqual(['Fort Open']);
    expect(await namesAt('/tournaments?country=EG')).toEqual([]);
    expect(await namesAt('/tournaments?city&category&from&to&country&q&limit&cursor')).toHaveLength(
      4,
    );
    expect((await refused(null, 'GET /tournaments?limit=201')).message).toContain('200');

    const feed = await send(null, 'GET /tournaments.ics?city=Pune&city=Delhi&category=GU15');
    expect(feed.headers.get('content-type')).toContain('text/calendar');
    expect(feed.reply.match(/BEGIN:VEVENT/g)).toHaveLength(2);
  });

  it('reminds twice as the clock moves, and not again when it goes back and forth', async () => {
    const [{ id }] = (await ok(null, 'GET /tournaments?city=Pune')).items;
    for (const type of [undefined, 'application/json', 'application/x-www-form-urlencoded']) {
      for (const method of ['PUT', 'DELETE'])
        await ok(
          ann,
          `${method} /tournaments/${id}/watch`,
          undefined,
          type && { 'content-type': type },
        );
    }
    await ok(ann, `PUT /tournaments/${id.toUpperCase()}/watch`, {});
    const counts = [];
    for (const day of ['03-02', '03-06', '02-01', '03-02', '03-06', '03-08']) {
      await setClock(`2031-${day}T12:00:00+05:30`);
      counts.push((await alertsOf(ann, 'entry_deadline')).length);
    }
    expect(counts).toEqual([1, 2, 2, 2, 2, 2]);

    const moved = CALENDAR.replace('22 Mar', '23 Mar');
    expect((await upload('calendar', 'year=2031&commit=true', moved)).updated).toBe(1);
    expect((await alertsOf(ann, 'tournament_changed'))[0].text).toContain('Lake Open');
  });
});

describe('matches between players who have no name yet', () => {
  const format = { bestOf: 3, nextGameServer: 'loser' };

  it('replays a log, and finalises it once', async () => {
    const match = `/matches/${randomUUID()}`;
    const players = { playerA: { userId: ann.id }, playerB: { userId: bob.id } };
    await ok(ann, `PUT ${match}`, { ...players, format, firstServer: 'A' });
    expect(await ok(ann, `GET ${match}`)).toMatchObject({
      games: [],
      winner: null,
      server: 'A',
      side: 'R',
    });

    const opening = eventsOf([
      'serve',
      'pointB',
      'undo',
      'let',
      'strokeA',
      'noLetB',
      ...points('pointA', 9),
    ]);
    Object.assign(opening[0], { server: 'A', side: 'L' });
    Object.assign(opening[4], { server: 'B', side: 'R' });
    const afterOne = await ok(ann, `POST ${match}/events`, { events: opening });
    expect(afterOne).toMatchObject({ games: [{ a: 11, b: 0 }], winner: null, server: 'B' });
    await refused(ann, `POST ${match}/finalise`, {});

    const events = [...opening, ...eventsOf(points('pointA', 11), opening.length + 1)];
    await ok(ann, `POST ${match}/events`, { events });
    for (const [body, headers] of [[{}], [], [undefined, JSON_TYPE]]) {
      const finalised = await ok(ann, `POST ${match}/finalise`, body, headers);
      expect(finalised).toMatchObject({ status: 'confirmed', winner: 'A' });
    }
    await ok(ann, `POST ${match}/events`, { events });
    expect(await ratings()).toEqual([expect.closeTo(1517.6), expect.closeTo(1482.4)]);

    const other = await refused(ann, `POST ${match}/events`, { events: eventsOf(['pointB']) });
    expect(other.status).toBe(409);
    expect((await ok(bob, `GET ${match}`)).status).toBe('disputed');
  });

  it.each([
    [['pointA', 'retireA'], 'B'],
    [['retireB'], 'A'],
    [['conductGameA', 'conductGameA'], 'B'],
    [['conductGameB', 'conductGameB'], 'A'],
  ])('gives %j between guests to %s', async (outcomes, winner) => {
    const match = `/matches/${randomUUID()}`;
    await ok(ann, `PUT ${match}`, {
      playerA: { name: 'Ann' },
      playerB: { name: 'Bo' },
      format,
      firstServer: 'B',
    });
    expect((await ok(ann, `POST ${match}/events`, { events: eventsOf(outcomes) })).winner).toBe(
      winner,
    );
  });

  it.each([
    ['{}', {}, undefined],
    ['no body', undefined, undefined],
    ['an empty JSON body', undefined, JSON_TYPE],
  ])('confirms and disputes a recorded match with %s', async (_, body, headers) => {
    const games = points({ a: 11, b: 5 }, 3);
    const record = () =>
      ok(ann, 'POST /matches', { opponentId: bob.id, date: '2031-03-01', games });
    for (const [answer, status] of [
      ['dispute', 'disputed'],
      ['confirm', 'confirmed'],
    ]) {
      const before = await ratings();
      const match = await record();
      expect(match).toMatchObject({ status: 'pending', playerAId: ann.id, games });
      expect(await ratings()).toEqual(before);
      expect((await ok(bob, `POST /matches/${match.id}/${answer}`, body, headers)).status).toBe(
        status,
      );
      expect((await ratings())[0] > before[0]).toBe(answer === 'confirm');
    }
  });
});

describe('venues and players', () => {
  it('imports and filters venues, and takes three as home clubs', async () => {
    const report = { created: 4, updated: 0, unchanged: 0, problems: [], warnings: [] };
    expect(await upload('venues', '', VENUES)).toMatchObject(report);
    expect(await upload('venues', 'commit=true', VENUES)).toMatchObject(report);
    expect(await namesAt('/clubs?city=Pune&type=academy&country=IN')).toEqual(['One']);
    expect(await namesAt('/clubs?city&type&country')).toHaveLength(4);

    const homeClubIds = (await ok(null, 'GET /clubs')).items.map(({ id }) => id);
    expect((await refused(ann, 'PATCH /me', { homeClubIds })).message).toBe('Up to 3 home clubs');
    const edits = {
      homeClubIds: homeClubIds.slice(1),
      level: 'pro',
      countryCode: 'IN',
      federationId: 'A1',
    };
    expect(await ok(ann, 'PATCH /me', edits)).toMatchObject(edits);
    expect(await ok(ann, 'PATCH /me', {})).toMatchObject({ ...edits, rating: expect.any(Number) });
    expect(await ok(ann, 'PATCH /me', { role: 'admin', isCoach: true })).toMatchObject({
      role: 'player',
      isCoach: false,
    });
  });

  it('takes play requests once a player has a name, and shares phone numbers after acceptance', async () => {
    await ok(bob, 'PATCH /me', { name: 'Bob', phone: '+919876543211' });
    expect((await refused(ann, 'POST /requests', { toId: bob.id })).message).toContain('profile');
    await ok(ann, 'PATCH /me', { name: 'Ann', phone: '+919876543210' });
    const { id } = await ok(ann, 'POST /requests', { toId: bob.id });
    expect((await ok(ann, `GET /players/${bob.id}`)).phone).toBeFalsy();
    await ok(bob, `POST /requests/${id}/accept`, {});
    expect((await ok(ann, `GET /players/${bob.id}`)).phone).toBe('+919876543211');
    expect((await ok(bob, `GET /players/${ann.id}`)).phone).toBe('+919876543210');
  });

  it('stores the location that a search gives, and groups by club', async () => {
    await ok(ann, 'GET /players/nearby?lat&lng');
    await ok(ann, 'GET /players/nearby?lat=18.52&lng=73.85');
    const { items } = await ok(bob, 'GET /players/nearby?lat=18.55&lng=73.88');
    expect(items[0]).toMatchObject({ club: { id: expect.any(String) }, players: [{ id: ann.id }] });
  });

  it('blocks a declined request for 30 days', async () => {
    const cat = await signIn('cat@test.example');
    await ok(cat, 'PATCH /me', { name: 'Cat' });
    const { id } = await ok(cat, 'POST /requests', { toId: ann.id, note: 'A game?' });
    await ok(ann, `POST /requests/${id}/decline`, undefined, JSON_TYPE);
    expect((await refused(cat, 'POST /requests', { toId: ann.id })).message).toContain('30 days');
    await setClock('2031-04-08T00:00:00Z');
    await ok(cat, 'POST /requests', { toId: ann.id });
  });

  it('hides a profile as soon as its deletion is asked for', async () => {
    await ok(ann, 'POST /me/deletion', {});
    await refused(ann, 'GET /me');
    await refused(bob, `GET /players/${ann.id}`);
  });
});

it.each(['1970-01-01T00:00:00Z', '2099-12-31T23:59:59Z', '2031-03-01T00:00:00.000Z'])(
  'runs every job and keeps sessions with the clock at %s',
  async (now) => {
    expect((await setClock(now)).failedJobs).toEqual([]);
    await ok(bob, 'GET /me');
    await ok(null, 'GET /tournaments');
  },
);

it.each(['0000-01-01T00:00:00Z', '9999-12-31T23:59:59Z', 'tomorrow'])(
  'refuses to set the clock to %s',
  async (now) => {
    expect((await refused(staff, 'POST /dev/clock', { now })).status).toBe(400);
  },
);
