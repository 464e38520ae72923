import { describe, expect, it } from 'vitest';
import { leaguesApi, teamsApi, tiesApi } from '@squash/core/leagues/api';
import { alertsOf, gamesFrom, historyOf } from '../matches/testMatches';
import { sharedTestServer } from '../testing/testServer';
import { leaguesArea } from './area';
import { AWAY_WIN, HOME_WIN, TestLeague } from './testLeagues';

const server = sharedTestServer();

const tablesOf = ({ groups }) =>
  groups.map(({ standings }) => standings.map(({ team }) => team.name));
const firstRound = ({ places }) =>
  places
    .filter(({ round }) => round === 1)
    .map(({ home, away }) => `${home.name ?? home} v ${away.name ?? away}`);
const winFor = (tie, name) => (tie.home.name === name ? HOME_WIN : AWAY_WIN);
const adviceFor = async (player) => (await player.call(leaguesApi.next)).items[0]?.advice;

describe('a season', () => {
  it('runs from 2 groups of 5 through to both finals', async () => {
    const groups = [
      ['A1', 'A2', 'A3', 'A4', 'A5'],
      ['B1', 'B2', 'B3', 'B4', 'B5'],
    ];
    const league = await TestLeague.create(server, { groups, rubbersPerTie: 3 });
    expect(await league.read()).toMatchObject({
      phase: 'groups',
      progress: { played: 0, total: 26 },
    });

    await league.playOpenTies();
    const drawn = await league.read();
    expect(tablesOf(drawn)).toEqual(groups);
    expect(drawn.groups[0].standings.map(({ points }) => points)).toEqual([20, 15, 10, 5, 0]);
    expect(firstRound(drawn.knockouts.cup)).toEqual(['A1 v B2', 'B1 v A2']);
    expect(firstRound(drawn.knockouts.plate)).toEqual(['A3 v B4', 'B3 v A4']);
    expect(await adviceFor(league.team('A5').captain)).toBe('The season is over for A5.');

    const semi = await league.tieBetween('A1', 'B2', 'cup');
    await league.play(semi, [HOME_WIN, HOME_WIN, AWAY_WIN]);
    expect(await adviceFor(league.team('A1').players[1])).toMatch(/in the Cup final/);
    while ((await league.openTies()).length > 0) await league.playOpenTies();

    expect(await league.read()).toMatchObject({
      phase: 'finished',
      progress: { played: 26, total: 26 },
      knockouts: { cup: { champion: { name: 'A1' } }, plate: { champion: { name: 'A3' } } },
    });
    const { captain } = league.team('A1');
    expect((await historyOf(captain)).map(({ status }) => status)).toEqual(
      Array(6).fill('confirmed'),
    );
    expect(
      (await alertsOf(captain)).filter(({ text }) => text.endsWith('A1 won the Cup.')),
    ).toHaveLength(1);
    expect(await adviceFor(captain)).toBeUndefined();
  });

  it('redraws the knockouts after a correction, until one of them starts', async () => {
    const league = await TestLeague.create(server, {
      groups: [['Owls', 'Kites', 'Swifts', 'Terns']],
    });
    await league.playOpenTies();
    const tie = await league.tieBetween('Kites', 'Swifts');
    expect(firstRound((await league.read()).knockouts.cup)).toEqual(['Owls v Kites']);

    await league.enter(tie, [winFor(tie, 'Swifts')]);
    const corrected = await league.read();
    expect(tablesOf(corrected)).toEqual([['Owls', 'Swifts', 'Kites', 'Terns']]);
    expect(firstRound(corrected.knockouts.cup)).toEqual(['Owls v Swifts']);
    expect(firstRound(corrected.knockouts.plate)).toEqual(['Kites v Terns']);
    expect(await league.openTies()).toHaveLength(2);

    await league.enter(await league.start(await league.tieBetween('Kites', 'Terns', 'plate')), [
      HOME_WIN,
    ]);
    await league.enter(tie, [winFor(tie, 'Kites')]);
    const late = await league.read();
    expect(tablesOf(late)).toEqual([['Owls', 'Kites', 'Swifts', 'Terns']]);
    expect(firstRound(late.knockouts.cup)).toEqual(['Owls v Swifts']);
  });

  it('changes a finalist after a correction, but not once the final has begun', async () => {
    const league = await TestLeague.create(server, {
      groups: [
        ['A1', 'A2'],
        ['B1', 'B2'],
      ],
    });
    await league.playOpenTies();
    await league.playOpenTies();
    const semi = await league.tieBetween('A1', 'B2', 'cup');
    const final = await league.start(await league.tieBetween('A1', 'A2', 'cup'));
    await league.enter(final, [HOME_WIN]);

    await expect(league.enter(semi, [AWAY_WIN])).rejects.toThrow(/Cup final, which has begun/);
    await league.organiser.call(tiesApi.clearResult, { params: { id: final.rubbers[0].id } });
    await league.enter(semi, [AWAY_WIN]);
    expect(await league.openTies()).toMatchObject([
      { title: 'Cup final', home: { name: 'B2' }, away: { name: 'A2' } },
    ]);
  });

  it('leaves a knockout tie that is level on everything to the organiser', async () => {
    const league = await TestLeague.create(server, {
      groups: [['Owls', 'Kites']],
      rubbersPerTie: 2,
    });
    await league.playOpenTies();
    const final = await league.play((await league.openTies())[0], [HOME_WIN, AWAY_WIN]);
    expect(final).toMatchObject({ status: 'complete', winner: null });
    expect(await adviceFor(league.organiser)).toMatch(/Decide who goes through/);

    const award = { params: { id: final.id }, body: { winner: 'away' } } as const;
    expect((await league.team('Kites').captain.attempt(tiesApi.award, award)).status).toBe(403);
    await league.organiser.call(tiesApi.award, award);
    expect((await league.read()).knockouts.cup.champion?.name).toBe('Kites');

    await league.enter(final, ['11-0 11-6 11-7']);
    expect((await league.read()).knockouts.cup.champion?.name).toBe('Owls');
  });

  it('draws the knockouts once when the last two ties are finalised together', async () => {
    const league = await TestLeague.create(server, {
      groups: [
        ['A1', 'A2'],
        ['B1', 'B2'],
      ],
    });
    await Promise.all((await league.openTies()).map((tie) => league.play(tie, [HOME_WIN])));
    expect((await league.openTies()).map(({ title }) => title)).toEqual([
      'Cup semi-final',
      'Cup semi-final',
    ]);
  });

  it('pages through ties with and without a date', async () => {
    const league = await TestLeague.create(server, { groups: [['A', 'B', 'C', 'D']] });
    const dated = await league.start((await league.openTies())[4]);
    const ids = [];
    let cursor;
    do {
      const page = await league.organiser.call(leaguesApi.ties, {
        params: { id: league.id },
        query: { limit: 2, cursor },
      });
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);
    expect([ids[0], ids.length, new Set(ids).size]).toEqual([dated.id, 6, 6]);
  });

  it('keeps its standings whole when a captain and the organiser are purged', async () => {
    const league = await TestLeague.create(server, {
      groups: [['Kites', 'Owls', 'Terns']],
      rosterSize: 2,
    });
    const played = await league.play(await league.tieBetween('Kites', 'Owls'), [HOME_WIN]);
    const [leaver, heir] = league.team('Kites').players;
    const before = (await league.read()).groups;

    await leaguesArea.purgeUser(server.context, leaver.id);
    await leaguesArea.purgeUser(server.context, league.organiser.id);

    expect(await league.read(heir)).toMatchObject({ groups: before, organiserId: heir.id });
    expect(
      await heir.call(teamsApi.read, { params: { id: league.team('Kites').id } }),
    ).toMatchObject({
      captainId: heir.id,
      players: [{ id: heir.id }],
    });
    const { rubbers } = await heir.call(tiesApi.read, { params: { id: played.id } });
    expect(rubbers[0].result?.games).toEqual(gamesFrom(HOME_WIN));
    expect((await leaver.call(leaguesApi.mine)).items).toEqual([]);
  });
});

describe('setting up', () => {
  const settings = {
    name: 'Spring League',
    season: '2027',
    groupCount: 1,
    rubbersPerTie: 2,
    bestOf: 3,
  } as const;

  it('says what is wrong with a team or a group, and is the organiser’s alone', async () => {
    const [organiser, one, two] = await Promise.all(
      ['Org', 'One', 'Two'].map((name) => server.newPlayer(name)),
    );
    const params = { id: (await organiser.call(leaguesApi.create, { body: settings })).id };
    const owls = { name: 'Owls', group: 1, captainId: one.id, playerIds: [one.id] };
    const kites = { name: 'Kites', group: 1, captainId: two.id, playerIds: [two.id] };
    const add = async (body, user = organiser) =>
      (await user.attempt(teamsApi.add, { params, body })).body.message;
    const start = async () =>
      (await organiser.attempt(leaguesApi.makeFixtures, { params })).body.message;

    expect(await add(owls, one)).toBe('Only the organiser can change this league');
    await add(owls);
    expect(await start()).toBe('Group A needs at least 2 teams');
    expect(await add({ ...kites, name: 'owls' })).toMatch(/already has a team called/);
    expect(await add({ ...kites, playerIds: [two.id, one.id] })).toBe('One already plays for Owls');
    expect(await add({ ...kites, captainId: one.id })).toMatch(/captain from the team’s players/);
    expect(await add({ ...kites, group: 2 })).toBe('This league has no Group B');
    expect(await add({ ...kites, playerIds: [two.id, params.id] })).toMatch(/was not found/);
    await add(kites);
    expect(await start()).toBe('Kites needs 2 players, one for each rubber');
    expect((await one.call(leaguesApi.mine)).items).toMatchObject([{ phase: 'setup' }]);
  });

  it('can go back from fixtures, or be deleted, only while nothing is played', async () => {
    const league = await TestLeague.create(server, { groups: [['Owls', 'Kites', 'Terns']] });
    const { organiser } = league;
    const params = { id: league.id };
    const dropTerns = () =>
      organiser.attempt(teamsApi.remove, { params: { id: league.team('Terns').id } });
    expect((await dropTerns()).status).toBe(409);
    expect((await organiser.attempt(leaguesApi.edit, { params, body: settings })).status).toBe(409);

    await organiser.call(leaguesApi.withdrawFixtures, { params });
    await dropTerns();
    await organiser.call(leaguesApi.makeFixtures, { params });
    await organiser.call(leaguesApi.makeFixtures, { params });
    expect(await league.openTies()).toHaveLength(1);

    await league.playOpenTies();
    expect((await organiser.attempt(leaguesApi.withdrawFixtures, { params })).status).toBe(409);
    expect((await organiser.attempt(leaguesApi.remove, { params })).status).toBe(409);
  });
});
