import { describe, expect, it } from 'vitest';
import { leaguesApi, teamsApi, tiesApi } from '@squash/core/leagues/api';
import { matchesApi } from '@squash/core/matches/api';
import {
  alertsOf,
  between,
  gamesFrom,
  historyOf,
  markMatch,
  ratingsOf,
  tapsFor,
} from '../matches/testMatches';
import { sharedTestServer } from '../testing/testServer';
import { AWAY_WIN, HOME_WIN, TestLeague } from './testLeagues';

const server = sharedTestServer({ now: '2027-01-04T06:00:00Z' });
const ids = (...players) => players.map(({ id }) => id);

/** A tie of two rubbers between teams of three, two days away. */
async function comingTie() {
  const league = await TestLeague.create(server, {
    groups: [['Kites', 'Owls', 'Terns']],
    rubbersPerTie: 2,
    rosterSize: 3,
  });
  const { id, home, away } = await league.tieBetween('Kites', 'Owls');
  const teams = { home: league.team(home.name), away: league.team(away.name) };
  const scheduledAt = server.context.clock.daysFromNow(2).toISOString();
  const params = { id };
  const tie = await teams.away.captain.call(tiesApi.schedule, { params, body: { scheduledAt } });
  const lineUp = (user, playerIds, route = tiesApi.setLineUp) =>
    user.attempt(route, { params: { id, side: 'home' }, body: { playerIds } });
  return { league, tie, params, scheduledAt, lineUp, ...teams };
}

describe('line-ups', () => {
  it('are set by the team’s own captain, in team order, with no duplicates', async () => {
    const { league, home, away, lineUp } = await comingTie();
    const [first, second, third] = ids(...home.players);
    for (const other of [home.players[1], away.captain, league.organiser, await server.staff()])
      expect((await lineUp(other, [first, second])).status).toBe(403);
    expect((await lineUp(league.organiser, [first], tiesApi.correctLineUp)).status).toBe(409);

    const refusal = async (playerIds) => (await lineUp(home.captain, playerIds)).body.message;
    expect(await refusal([second, first])).toMatch(/team order/);
    expect(await refusal([first, first])).toMatch(/only one rubber/);
    expect(await refusal([first, away.captain.id])).toMatch(/roster/);
    expect(await refusal([first, second, third])).toMatch(/up to 2/);

    expect((await lineUp(home.captain, [first, third])).body.home.lineUp).toEqual([first, third]);
    expect((await alertsOf(home.players[2]))[0].text).toMatch(/you play rubber 2/);
    expect((await home.players[2].call(leaguesApi.next)).items[0].advice).toBe(
      'You play rubber 2.',
    );
  });

  it('are asked for once, close at the tie’s time, and then default to the top of the roster', async () => {
    const { league, tie, home, scheduledAt, lineUp } = await comingTie();
    await expect(league.enter(tie, [HOME_WIN])).rejects.toThrow(/once both line-ups are set/);
    for (const hours of [20, 2, 0])
      await server.setClock(new Date(Date.parse(scheduledAt) - hours * 3_600_000));

    expect(
      (await alertsOf(home.captain)).filter(({ text }) => /set the line-up/.test(text)),
    ).toHaveLength(1);
    expect((await lineUp(home.captain, ids(home.captain))).status).toBe(409);
    await league.enter(tie, [HOME_WIN, HOME_WIN], home.captain);
    expect(await historyOf(home.players[1])).toMatchObject([
      { status: 'pending', source: 'rubber' },
    ]);
  });

  it('are cleared when the roster no longer allows them', async () => {
    const { league, home, params, lineUp } = await comingTie();
    await lineUp(home.captain, ids(...home.players.slice(1)));
    await home.players[2].call(teamsApi.leave, { params: { id: home.id } });
    expect((await league.organiser.call(tiesApi.read, { params })).home.lineUp).toBeNull();
  });

  it('forfeit the last rubber when they are a player short', async () => {
    const { league, tie, home, lineUp } = await comingTie();
    await lineUp(home.captain, ids(home.captain));
    expect(await league.play(tie, [HOME_WIN])).toMatchObject({
      winner: null,
      tally: { rubbers: { a: 1, b: 1 }, games: { a: 3, b: 3 } },
    });
    expect((await league.read()).groups[0].standings.map(({ points }) => points)).toEqual([
      1, 1, 0,
    ]);
  });

  it('can be corrected by the organiser, which moves the result and its rating', async () => {
    const { league, tie, home, lineUp } = await comingTie();
    await league.play(tie, [HOME_WIN, HOME_WIN]);
    const played = ids(home.captain, home.players[2]);
    expect((await lineUp(home.captain, played, tiesApi.correctLineUp)).status).toBe(403);
    expect((await lineUp(league.organiser, played, tiesApi.correctLineUp)).body.status).toBe(
      'complete',
    );
    expect(await ratingsOf(...home.players)).toEqual([1519.2, 1500, 1519.2]);
  });
});

describe('results', () => {
  it('reach ratings once, when a captain finalises the tie', async () => {
    const { league, tie, home, away, params } = await comingTie();
    await league.start(tie);
    await expect(league.enter(tie, [HOME_WIN], home.players[1])).rejects.toThrow(
      /Only the captains/,
    );
    await expect(league.enter(tie, ['11-10 11-5 11-5'])).rejects.toThrow(/two clear points/);
    await league.enter(tie, [HOME_WIN], home.captain);
    expect((await away.captain.attempt(tiesApi.finalise, { params })).body.message).toBe(
      'Rubber 2 has no result yet',
    );
    await away.captain.call(tiesApi.enterResult, {
      params: { id: tie.rubbers[1].id },
      body: { result: { games: [], ending: 'walkover', winner: 'A' } },
    });
    expect(await ratingsOf(home.captain)).toEqual([1500]);
    expect((await home.players[1].attempt(tiesApi.finalise, { params })).status).toBe(403);

    await Promise.all(
      [home, away].map(({ captain }) => captain.call(tiesApi.finalise, { params })),
    );
    await league.enter(tie, [HOME_WIN], home.captain);
    expect(await ratingsOf(...home.players, away.captain)).toEqual([1519.2, 1500, 1500, 1480.8]);
    await expect(league.enter(tie, [AWAY_WIN], away.captain)).rejects.toThrow(/Ask the organiser/);

    await league.enter(tie, [AWAY_WIN]);
    expect(await ratingsOf(home.captain, away.captain)).toEqual([1480.8, 1519.2]);
    expect(await historyOf(home.captain)).toHaveLength(1);
  });

  it('that arrive late replace neither another result nor other players', async () => {
    const { league, tie, home, away } = await comingTie();
    await league.enter(await league.start(tie), [HOME_WIN], home.captain);
    const send = (extra) =>
      away.captain.attempt(tiesApi.enterResult, {
        params: { id: tie.rubbers[0].id },
        body: { result: { games: gamesFrom(AWAY_WIN) }, ...extra },
      });
    expect((await send({ replaces: [] })).body.message).toMatch(/different result first: 11–5/);
    expect((await send({ players: { A: home.players[1].id, B: away.captain.id } })).status).toBe(
      409,
    );
    expect(
      (await send({ replaces: [{ games: gamesFrom(HOME_WIN), winner: 'A', ending: 'played' }] }))
        .status,
    ).toBe(200);
  });

  it('can be marked on the console by a named referee, as one match', async () => {
    const { league, tie, home, away, params } = await comingTie();
    await league.start(tie);
    const referee = await server.newPlayer('Referee');
    const setUp = {
      ...between(home.captain, away.captain),
      fixture: { kind: 'rubber', id: tie.rubbers[0].id },
    } as const;
    await expect(markMatch(referee, setUp, tapsFor(HOME_WIN))).rejects.toThrow(
      /a referee they named/,
    );

    await home.captain.call(tiesApi.nameReferees, { params, body: { refereeIds: [referee.id] } });
    expect((await referee.call(leaguesApi.next)).items[0].advice).toBe('You referee this tie.');
    const marked = await markMatch(referee, setUp, tapsFor(HOME_WIN));
    expect(await referee.call(tiesApi.read, { params })).toMatchObject({
      status: 'in_play',
      rubbers: [{ match: { status: 'live' } }, { match: null }],
    });
    await referee.call(matchesApi.finalise, marked);
    await league.play(tie, [HOME_WIN, AWAY_WIN]);
    expect(await historyOf(home.captain)).toMatchObject([
      { id: marked.params.id, status: 'confirmed' },
    ]);
  });

  it('reopen the tie when a dispute voids one', async () => {
    const { league, tie, away, params } = await comingTie();
    const { rubbers } = await league.play(tie, [HOME_WIN, HOME_WIN]);
    const match = { id: rubbers[0].matchId };
    await away.captain.call(matchesApi.dispute, { params: match, body: {} });
    await league.organiser.call(matchesApi.settle, { params: match, body: { decision: 'void' } });
    expect(await away.captain.call(tiesApi.read, { params })).toMatchObject({
      status: 'in_play',
      winner: null,
    });
    expect((await league.read()).progress.played).toBe(0);
  });

  it('all go to the other team when a captain concedes', async () => {
    const { tie, home, away } = await comingTie();
    const params = { id: tie.id, side: 'home' } as const;
    expect((await away.captain.attempt(tiesApi.concede, { params })).status).toBe(403);
    expect(await home.captain.call(tiesApi.concede, { params })).toMatchObject({
      winner: 'away',
      tally: { rubbers: { a: 0, b: 2 } },
    });
    expect(await historyOf(away.captain)).toEqual([]);
  });
});
