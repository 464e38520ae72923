import { randomUUID } from 'node:crypto';
import { accountsApi } from '@squash/core/accounts/api';
import { matchesApi } from '@squash/core/matches/api';
import type { Outcome } from '@squash/core/scoring/events';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ApiError } from '../../../app/src/api/ApiError';
import {
  finalised,
  newMatch,
  withMark,
  withPlayers,
  type Mark,
} from '../../../app/src/services/scoring/marking';
import { MatchStore } from '../../../app/src/services/scoring/matchStore';
import { memoryStorage } from '../../../app/src/services/scoring/memoryStorage';
import { stateOf } from '../../../app/src/services/scoring/phoneMatch';
import { LONGEST_RETRY_MS, UploadQueue } from '../../../app/src/services/scoring/uploadQueue';
import { isDelivered } from '../../../app/src/services/scoring/uploadState';
import type { Transport } from '../../../app/src/services/scoring/uploadSteps';
import type { TestUser } from '../testing/apiClient';
import { sharedTestServer } from '../testing/testServer';

const PHONES = 100;
const MATCHES_PER_PHONE = 10;

/** A whole number below the given one. */
type Dice = (sides: number) => number;

const FAULTS = ['dropped', 'server error', 'reply lost', 'repeated', 'delayed', 'killed'] as const;
const RARE_OUTCOMES: Outcome[] = [
  'let',
  'undo',
  'undo',
  'strokeA',
  'noLetA',
  'noLetB',
  'conductStrokeB',
  'conductGameA',
];

const server = sharedTestServer();
const faultsSeen = new Set<string>();

/** The app's store and queue, on a bad network, in a process that can be killed. */
class Phone {
  store!: MatchStore;
  queue!: UploadQueue;
  now = Date.now() - 24 * 60 * 60_000;
  faulty = true;
  private readonly items = new Map<string, string>();
  private readonly delayed: (() => Promise<unknown>)[] = [];
  private running = { alive: false };

  constructor(
    private readonly marker: TestUser,
    private readonly dice: Dice,
  ) {}

  async launch() {
    this.running.alive = false;
    const running = (this.running = { alive: true });
    const storage = memoryStorage(this.items);
    this.store = new MatchStore({
      ...storage,
      setItem: async (key, text) => (running.alive ? storage.setItem(key, text) : undefined),
    });
    this.queue = new UploadQueue(this.store, () => this.now);
    this.queue.connect({ userId: this.marker.id, send: this.transport(running) });
    await this.store.load();
  }

  async sync() {
    this.now += LONGEST_RETRY_MS;
    await this.queue.flush();
    await this.store.settled();
    if (!this.running.alive || this.dice(10) === 0) await this.launch();
    if (this.dice(3) === 0) await this.deliverDelayed();
  }

  async deliverDelayed() {
    for (const deliver of this.delayed.splice(0).reverse()) await deliver();
  }

  private transport(running: { alive: boolean }): Transport {
    return async (endpoint, input) => {
      const deliver = () => this.marker.attempt(endpoint, input);
      const noReply = new ApiError(null, 'No reply');
      const fault = this.faulty ? FAULTS[this.dice(FAULTS.length * 4)] : undefined;
      if (fault) faultsSeen.add(fault);
      if (fault === 'delayed') this.delayed.push(deliver);
      if (!running.alive || fault === 'dropped' || fault === 'delayed') throw noReply;
      if (fault === 'server error') throw new ApiError(500, 'Server error');
      const [{ status, body }] = await Promise.all([deliver(), fault === 'repeated' && deliver()]);
      if (fault === 'killed') running.alive = false;
      if (fault === 'killed' || fault === 'reply lost') throw noReply;
      if (status >= 400) throw new ApiError(status, body.message!);
      return body;
    };
  }
}

function randomMark(dice: Dice): Mark {
  if (dice(400) === 0) return { outcome: 'retireB' };
  if (dice(15) === 0) return { outcome: 'serve', side: 'L' };
  if (dice(6) === 0) return { outcome: RARE_OUTCOMES[dice(RARE_OUTCOMES.length)]! };
  return { outcome: dice(2) ? 'pointA' : 'pointB' };
}

async function markMatch(phone: Phone, marker: TestUser, rivals: TestUser[], dice: Dice) {
  const id = randomUUID();
  const [A, B] = rivals.map(({ id: userId, name }) => ({ userId, name }));
  const members = { A: A!, B: B! };
  const misnamed = dice(4) === 0;
  const setUp = {
    players: misnamed ? { A: members.A, B: { name: 'Guest', userId: null } } : members,
    format: { bestOf: dice(4) ? 3 : 5, nextGameServer: dice(2) ? 'loser' : 'winner' },
    firstServer: dice(2) ? 'A' : 'B',
    label: null,
    fixture: null,
  } as const;
  phone.store.add(newMatch(id, setUp, marker.id, phone.now));
  while (!stateOf(phone.store.get(id)!).winner) {
    phone.now += 5000;
    phone.store.edit(id, (match) => withMark(match, randomMark(dice), phone.now));
    if (dice(80) === 0) await phone.sync();
  }
  if (misnamed) phone.store.edit(id, (match) => withPlayers(match, members));
  phone.store.edit(id, (match) => finalised(match, phone.now));
  return { id, events: phone.store.get(id)!.events };
}

it('ends 1,000 random matches on the same log as the server, each rated once', async () => {
  const marker = await server.newPlayer('Marker');
  const rolls = fc.noShrink(fc.noBias(fc.infiniteStream(fc.nat())));

  const property = fc.asyncProperty(rolls, async (stream) => {
    const dice: Dice = (sides) => stream.next().value % sides;
    const rivals = [await server.newPlayer('Rao'), await server.newPlayer('Nair')];
    const phone = new Phone(marker, dice);
    await phone.launch();
    const marked = [];
    while (marked.length < MATCHES_PER_PHONE)
      marked.push(await markMatch(phone, marker, rivals, dice));
    await phone.sync();
    phone.faulty = false;
    await phone.sync();
    await phone.deliverDelayed();

    let rating = 1500;
    for (const { id, events } of marked) {
      const onPhone = phone.store.get(id)!;
      const { games, winner, ending } = stateOf(onPhone);
      expect(onPhone.receipt).toMatchObject({ status: 'confirmed', problem: null });
      expect(isDelivered(onPhone)).toBe(true);
      expect(onPhone.events).toEqual(events);
      expect((await marker.call(matchesApi.events, { params: { id } })).items).toEqual(events);
      expect(await marker.call(matchesApi.read, { params: { id } })).toMatchObject({
        status: 'confirmed',
        playerBId: rivals[1]!.id,
        games,
        winner,
        ending,
      });
      rating += onPhone.receipt.ratingChange?.a ?? 0;
    }
    expect((await rivals[0]!.call(accountsApi.me)).rating).toBeCloseTo(rating, 6);
  });

  await fc.assert(property, { seed: 2027, numRuns: PHONES });
  expect(faultsSeen).toEqual(new Set(FAULTS));
}, 600_000);
