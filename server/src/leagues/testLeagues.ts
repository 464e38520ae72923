import { leaguesApi, teamsApi, tiesApi, type LeagueOverview } from '@squash/core/leagues/api';
import type { LeagueSettings } from '@squash/core/leagues/league';
import type { TieDetail, TieSummary } from '@squash/core/leagues/tie';
import { gamesFrom } from '../matches/testMatches';
import type { TestApi, TestUser } from '../testing/apiClient';

export const HOME_WIN = '11-5 11-6 11-7';
export const AWAY_WIN = '5-11 6-11 7-11';

export interface TestTeam {
  id: string;
  name: string;
  group: number;
  captain: TestUser;
  players: TestUser[];
}

interface LeaguePlan extends Partial<LeagueSettings> {
  /** The names of each group's teams. */
  groups: string[][];
  rosterSize?: number;
}

/** A league with fixtures, built and played through the API. Its players are "Owls 1", "Owls 2"… */
export class TestLeague {
  private constructor(
    readonly id: string,
    readonly organiser: TestUser,
    readonly teams: TestTeam[],
  ) {}

  static async create(
    server: TestApi,
    { groups, rosterSize, ...settings }: LeaguePlan,
  ): Promise<TestLeague> {
    const organiser = await server.newPlayer('League Organiser');
    const { id, rubbersPerTie } = await organiser.call(leaguesApi.create, {
      body: {
        name: 'Winter League',
        season: '2027',
        groupCount: groups.length,
        rubbersPerTie: 1,
        bestOf: 5,
        ...settings,
      },
    });
    const teams: TestTeam[] = [];
    for (const [index, names] of groups.entries()) {
      for (const name of names) {
        const captain = await server.newPlayer(`${name} 1`);
        const players = [captain];
        while (players.length < (rosterSize ?? rubbersPerTie))
          players.push(await server.newPlayer(`${name} ${players.length + 1}`));
        const body = {
          name,
          group: index + 1,
          captainId: captain.id,
          playerIds: players.map(({ id }) => id),
        };
        teams.push({
          ...body,
          ...(await organiser.call(teamsApi.add, { params: { id }, body })),
          captain,
          players,
        });
      }
    }
    await organiser.call(leaguesApi.makeFixtures, { params: { id } });
    return new TestLeague(id, organiser, teams);
  }

  team(name: string): TestTeam {
    const team = this.teams.find((team) => team.name === name);
    if (!team) throw new Error(`No team is called ${name}`);
    return team;
  }

  read(viewer = this.organiser): Promise<LeagueOverview> {
    return viewer.call(leaguesApi.read, { params: { id: this.id } });
  }

  async openTies(): Promise<TieSummary[]> {
    const query = { show: 'fixtures', limit: 200 } as const;
    return (await this.organiser.call(leaguesApi.ties, { params: { id: this.id }, query })).items;
  }

  async tieBetween(one: string, other: string, stage = 'group'): Promise<TieDetail> {
    const query = { teamId: this.team(one).id, limit: 200 };
    const { items } = await this.organiser.call(leaguesApi.ties, {
      params: { id: this.id },
      query,
    });
    const tie = items.find(
      (tie) => tie.stage === stage && [tie.home.name, tie.away.name].includes(other),
    );
    return this.organiser.call(tiesApi.read, { params: { id: tie?.id ?? '' } });
  }

  /** Puts the tie's time in the past, so that the top of each roster plays. */
  start({ id }: { id: string }): Promise<TieDetail> {
    return this.organiser.call(tiesApi.schedule, {
      params: { id },
      body: { scheduledAt: '2020-01-01T13:30:00Z' },
    });
  }

  /** One score for each rubber, the home player's points first. */
  async enter(tie: TieDetail, scores: string[], by = this.organiser): Promise<void> {
    for (const [index, score] of scores.entries()) {
      await by.call(tiesApi.enterResult, {
        params: { id: tie.rubbers[index]?.id ?? '' },
        body: { result: { games: gamesFrom(score) } },
      });
    }
  }

  async play(tie: TieSummary, scores: string[]): Promise<TieDetail> {
    const { captain } = this.team(tie.home.name);
    await this.enter(await this.start(tie), scores, captain);
    return captain.call(tiesApi.finalise, { params: { id: tie.id } });
  }

  /** Plays every tie that is open now. The team that was entered first wins each rubber. */
  async playOpenTies(): Promise<void> {
    const { rubbersPerTie } = await this.read();
    const rank = (name: string): number => this.teams.indexOf(this.team(name));
    for (const tie of await this.openTies()) {
      const score = rank(tie.home.name) < rank(tie.away.name) ? HOME_WIN : AWAY_WIN;
      await this.play(tie, Array<string>(rubbersPerTie).fill(score));
    }
  }
}
