import { describe, expect, it } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { alertsApi } from '@squash/core/alerts/api';
import { drawsApi } from '@squash/core/draws/api';
import { localApi } from '@squash/core/draws/localApi';
import { organiserApi } from '@squash/core/draws/organiserApi';
import { namesOf } from '@squash/core/draws/wording';
import { tournamentsApi } from '@squash/core/tournaments/api';
import { sampleId } from '../platform/demo';
import type { TestUser } from '../testing/apiClient';
import { sharedTestServer } from '../testing/testServer';
import { testFacts } from '../tournaments/testFacts';
import { purgeDraws } from './purge';
import { A_WINS } from './testDraws';

const server = sharedTestServer({ now: '2030-03-01T06:00:00Z', settings: { SEED: 'demo' } });

async function localEvent() {
  const organiser = await server.newPlayer('Organiser');
  const { id } = await organiser.call(localApi.create, {
    body: testFacts({ categories: ['MEN'] }),
  });
  const draw = { id, category: 'MEN' } as const;
  const entryOf = async (user: TestUser) =>
    (await user.call(drawsApi.overview, { params: draw })).own[0]!;
  return {
    organiser,
    draw,
    entryOf,
    sheet: async () => (await organiser.call(drawsApi.draw, { params: draw })).items,
    async invited(name: string, accept?: boolean) {
      const user = await server.newPlayer(name);
      await organiser.call(localApi.invite, {
        params: draw,
        body: { userId: user.id, category: 'MEN' },
      });
      if (accept !== undefined)
        await user.call(localApi.answer, { params: await entryOf(user), body: { accept } });
      return user;
    },
  };
}

describe('local tournaments', () => {
  it('runs from invitations to a seeded draw and a rated result', async () => {
    const { organiser, draw, invited, entryOf, sheet } = await localEvent();
    expect(await server.call(tournamentsApi.detail, { params: draw })).toMatchObject({
      source: 'local',
    });
    const [ali, ben, cy] = [
      await invited('Ali', true),
      await invited('Ben', true),
      await invited('Cy', true),
    ];
    await invited('Declined', false);
    const silent = await invited('Silent');
    expect((await silent.call(alertsApi.list)).items).toMatchObject([
      { kind: 'tournament_invite' },
    ]);
    expect((await silent.call(localApi.own)).items).toMatchObject([{ part: 'invited' }]);
    expect(
      (await ali.call(drawsApi.entries, { params: draw })).items.map(({ userId }) => userId),
    ).toEqual([ali.id, ben.id, cy.id]);

    await organiser.call(organiserApi.seed, { params: await entryOf(cy), body: { seed: 1 } });
    await organiser.call(organiserApi.seed, { params: await entryOf(ali), body: { seed: 5 } });
    await organiser.call(organiserApi.makeDraw, { params: draw, body: { bestOf: 5 } });
    const [bye, semi] = await sheet();
    expect(bye).toMatchObject({ playerA: { name: 'Cy', seed: 1 }, byeB: true });
    expect(semi).toMatchObject({
      playerA: { name: 'Ben', seed: null },
      playerB: { name: 'Ali', seed: 2 },
    });
    expect((await cy.call(alertsApi.list)).items[0]).toMatchObject({ kind: 'draw_published' });

    await organiser.call(organiserApi.enterResult, { params: semi!, body: A_WINS });
    expect((await ben.call(accountsApi.me)).rating).toBeCloseTo(1519.2);
    expect((await ben.call(drawsApi.nextMatches)).items).toMatchObject([
      { round: 'Final', playerA: { name: 'Cy' } },
    ]);
    expect((await organiser.attempt(organiserApi.removeDraw, { params: draw })).status).toBe(409);
    await organiser.call(organiserApi.clearResult, { params: semi! });
    expect((await ben.call(accountsApi.me)).rating).toBe(1500);
  });

  it('lets only the organiser organise, and only the invited answer, before the draw', async () => {
    const { organiser, draw, invited, entryOf } = await localEvent();
    const ali = await invited('Ali', true);
    const entry = await entryOf(ali);
    const byPlayer = [
      await ali.attempt(localApi.invite, {
        params: draw,
        body: { userId: ali.id, category: 'MEN' },
      }),
      await ali.attempt(localApi.edit, { params: draw, body: testFacts() }),
      await ali.attempt(organiserApi.makeDraw, { params: draw }),
      await ali.attempt(organiserApi.seed, { params: entry, body: { seed: 1 } }),
      await ali.attempt(organiserApi.removeEntry, { params: entry }),
      await ali.attempt(organiserApi.nameReferee, { params: { id: draw.id, userId: ali.id } }),
      await organiser.attempt(localApi.answer, { params: entry, body: { accept: false } }),
    ];
    expect(byPlayer.map(({ status }) => status)).toEqual(Array(7).fill(403));
    expect((await organiser.attempt(organiserApi.makeDraw, { params: draw })).body.message).toMatch(
      /at least 2 players/,
    );

    const hidden = await server.newPlayer('Hidden', { hidden: true });
    expect(
      (
        await organiser.attempt(localApi.invite, {
          params: draw,
          body: { userId: hidden.id, category: 'MEN' },
        })
      ).status,
    ).toBe(404);
    await invited('Ben', true);
    const twice = await Promise.all(
      [1, 2].map(() => organiser.attempt(organiserApi.makeDraw, { params: draw })),
    );
    expect(twice.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(
      (await ali.attempt(localApi.answer, { params: entry, body: { accept: false } })).status,
    ).toBe(409);
    expect((await organiser.attempt(organiserApi.removeEntry, { params: entry })).status).toBe(409);
  });

  it('keeps a purged player’s line in the draw, without the name', async () => {
    const { organiser, draw, invited, sheet } = await localEvent();
    const ali = await invited('Ali', true);
    await invited('Ben', true);
    await organiser.call(organiserApi.makeDraw, { params: draw });
    await purgeDraws(server.context, ali.id);
    expect(Object.values(namesOf((await sheet())[0]!)).sort()).toEqual(['Ben', 'Former player']);
  });

  it('blanks and cancels a purged organiser’s tournament that has no draw', async () => {
    const { organiser, draw, invited } = await localEvent();
    const ali = await invited('Ali');
    await purgeDraws(server.context, organiser.id);
    expect(await server.call(tournamentsApi.detail, { params: draw })).toMatchObject({
      name: 'Local tournament',
      status: 'cancelled',
      changes: [],
    });
    expect((await ali.call(localApi.own)).items).toEqual([]);
    expect((await ali.call(alertsApi.list)).items).toEqual([]);
  });
});

describe('the demo', () => {
  it('gives Asha a next match in a tournament with three live courts and a draw of 128', async () => {
    const asha = await server.signIn('asha@sample.example');
    const id = sampleId('Deccan Junior Classic');
    expect((await asha.call(drawsApi.nextMatches)).items).toMatchObject([
      { playerB: { name: 'Meera Nair' }, day: '2030-03-01', court: '2', sample: true },
    ]);
    const { items } = await asha.call(drawsApi.orderOfPlay, {
      params: { id },
      query: { limit: 200 },
    });
    expect(items.filter(({ status }) => status === 'live').map(({ court }) => court)).toEqual([
      '1',
      '2',
      '3',
    ]);
    const places = items.map(({ day, time, court }) => `${day} ${time} ${court}`);
    expect(new Set(places).size).toBe(places.length);
    expect(
      (await asha.call(drawsApi.draw, { params: { id, category: 'BU15' } })).items,
    ).toHaveLength(127);
  });
});
