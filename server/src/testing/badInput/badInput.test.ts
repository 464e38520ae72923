import { afterAll, beforeAll, expect, it } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { JOIN_ROOM, LEAVE_ROOM } from '@squash/core/api/socket';
import { areas } from '../../areas';
import { startFedEvent } from '../../live/testFeed';
import { startFeedSite } from '../../news/testFeeds';
import { sampleId } from '../../platform/demo';
import { markPrivateDetails } from '../privateDetails';
import { routesIn } from '../routeWalk';
import { sharedTestServer } from '../testServer';
import { Dice } from './dice';
import { oddValue } from './oddValues';
import { RequestMaker } from './requests';
import { leaveWorkInHand } from './workInHand';
import { changesToOthers, rowsAround, storedRows } from './storedRows';

// For a wide run: BAD_INPUT_CALLS=100 BAD_INPUT_SEED=7 npx vitest run badInput
const CALLS_PER_ROUTE = Number(process.env.BAD_INPUT_CALLS ?? 5);
const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const TIME_LIMIT = 30_000 * CALLS_PER_ROUTE;

const LIBRARY_WORDING =
  /FST_|Invalid (input|option|string|UUID)|Too (big|small)|expected \w+|received \w+|Unexpected|content-type|Content-Length|Media Type|url component|too large$|max param|^Internal/;
/** These take away what other routes need, so they are walked last, in this order. */
const LAST_ROUTES = [
  /(withdraw|leave|decline|cancel|block|report|concession|secret)$/,
  /^DELETE/,
  /^PATCH \/me$/,
  /clock$/,
  /(sign-out|deletion)$/,
];
const turnOf = ({ method, path }) =>
  method === 'GET' ? -2 : LAST_ROUTES.findLastIndex((last) => last.test(`${method} ${path}`));
/** A player's own details, and the phone number of an accepted request. */
const SHOWS_OWN_DETAILS = /^\/(me$|requests|players\/\{id\}$|admin\/)/;

const server = sharedTestServer({ settings: { SEED: 'demo' } });
let feedSite, link, squoreSecret, routes, leaksIn;
const people = {};
const accepted = new Set();

beforeAll(async () => {
  feedSite = await startFeedSite();
  link = feedSite.serve('/feed', 'not a feed');
  squoreSecret = (await startFedEvent(server)).secret;
  routes = routesIn((await server.http.inject('/openapi.json')).json());
  routes.sort((a, b) => turnOf(a) - turnOf(b));
  for (const name of ['asha', 'kabir', 'staff'])
    people[name] = await server.signIn(`${name}@sample.example`);
  await leaveWorkInHand(server, people.asha, people.kabir);
  leaksIn = await markPrivateDetails(server.context);
});
afterAll(() => feedSite.stop());

function faultsIn({ statusCode, body }, mayShowDetails) {
  if (statusCode >= 500) return ['fails'];
  const leaks = mayShowDetails ? [] : leaksIn(body).map((leak) => `shows ${leak}`);
  if (statusCode < 400) return leaks;
  const { message, ...rest } = JSON.parse(body);
  const isPlain = /^\S.{5,400}$/s.test(message ?? '') && !LIBRARY_WORDING.test(message);
  return isPlain && Object.keys(rest).length === 0 ? leaks : [`refuses with ${body.slice(0, 200)}`];
}

/** Calls every route, now and then soundly. Gives the faults, each with a request that shows it. */
async function walk(name, user, isStranger) {
  const dice = new Dice(SEED * 7919 + name.length);
  const rows = await storedRows(server.context);
  const ownRows = user ? rowsAround(rows, [user.id]) : [];
  const today = server.context.clock.now().toISOString().slice(0, 10);
  const maker = new RequestMaker(dice, { rows, ownRows, today, link, squoreSecret });
  const faults = new Map();

  for (const route of routes) {
    const { method, path } = route;
    // The secret in a Squore address is the permission, which a stranger does not have.
    if (isStranger && path.startsWith('/squore/')) continue;
    let reached;
    for (let call = 0; call < CALLS_PER_ROUTE; call++) {
      // Sound calls look for a record that the caller may use, and spoilt ones then go to it.
      const spoilt = call % (reached ? 5 : 2) !== 0;
      const { url, body } = maker.make(route, spoilt, reached);
      const [type, payload] = body;
      const headers = {
        ...(user && { authorization: `Bearer ${user.token}` }),
        ...(type && { 'content-type': type }),
      };
      const reply = await server.http.inject({ method, url, headers, payload });
      if (reply.statusCode < 400) accepted.add(route);
      if (!spoilt && ![403, 404].includes(reply.statusCode)) reached = url.split('?')[0];
      for (const fault of faultsIn(reply, !isStranger && SHOWS_OWN_DETAILS.test(path)))
        faults.set(`${method} ${path} ${fault}`, `${url} ${payload}`.slice(0, 500));
      if (reply.statusCode === 401 || reply.body.includes('Only staff can do this')) break;
    }
  }
  return Object.fromEntries(faults);
}

/** Leaves out the callers' own records, and the account that made-up sign-ins open. */
async function changesSince(before, ...callerIds) {
  const after = await storedRows(server.context);
  const newcomers = after.filter(({ columns }) => columns.email?.startsWith('newcomer@'));
  return changesToOthers(before, after, [...callerIds, ...newcomers.map(({ id }) => id)]);
}

it(
  'joins no private room and stays connected, whatever a socket is sent',
  async () => {
    const dice = new Dice(SEED);
    const kinds = ['user', 'session', ...areas.flatMap((area) => Object.keys(area.rooms ?? {}))];
    const before = await storedRows(server.context);
    for (const socket of [await server.connect(), await server.connect(people.asha)]) {
      for (let call = 0; call < 40 * CALLS_PER_ROUTE; call++) {
        const odd = oddValue(dice, '', { maxLength: 100 }, 'x');
        const room = dice.chance(50) ? odd : `${dice.pick(kinds)}:${odd}`;
        socket.emit(
          dice.pick([JOIN_ROOM, LEAVE_ROOM, 'score:update', 'chat:message', 'error']),
          room,
          odd,
        );
        const joined = await socket.emitWithAck(JOIN_ROOM, room);
        expect(joined).toEqual(/^(user|session):/.test(room) ? false : expect.any(Boolean));
      }
      expect(socket.connected).toBe(true);
    }
    for (const token of ['\0', '\ud800', 'x'.repeat(5000)])
      await expect(server.connect({ token })).rejects.toThrow('Sign in again');
    expect(await changesSince(before)).toEqual([]);
  },
  TIME_LIMIT,
);

it(
  'lets someone who is signed out change nothing',
  async () => {
    const before = await storedRows(server.context);
    expect(await walk('nobody', undefined, true)).toEqual({});
    expect(await changesSince(before)).toEqual([]);
  },
  TIME_LIMIT,
);

it(
  "lets a stranger change nothing that is someone else's",
  async () => {
    const before = await storedRows(server.context);
    const stranger = await server.newPlayer('Stranger', {
      homeClubIds: [sampleId('Riverside Academy')],
    });
    expect(await walk('stranger', stranger, true)).toEqual({});
    const changes = await changesSince(before, stranger.id);
    // Taking the last place in an open game fills it.
    expect(changes.filter((change) => change !== 'open_games.status')).toEqual([]);
  },
  TIME_LIMIT,
);

it('would notice a change to a record of someone else', async () => {
  const before = await storedRows(server.context);
  await people.asha.call(accountsApi.editProfile, { body: { level: 'pro' } });
  expect(await changesSince(before)).toEqual(['users.level']);
});

it.each([
  ['a player and captain', 'asha'],
  ['an organiser', 'kabir'],
  ['staff', 'staff'],
])(
  'answers %s with no failure and in plain words',
  async (role, name) => {
    expect(await walk(role, people[name], false)).toEqual({});
  },
  TIME_LIMIT,
);

it('got past the checks of most routes on the way', () => {
  expect(accepted.size / routes.length).toBeGreaterThan(0.6);
});
