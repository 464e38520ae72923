import type { Page } from '@playwright/test';
import { drawsApi } from '@squash/core/draws/api';
import { federationApi } from '@squash/core/federation/api';
import { leaguesApi, tiesApi } from '@squash/core/leagues/api';
import { matchesApi } from '@squash/core/matches/api';
import { requestsApi } from '@squash/core/players/requests';
import { sampleId } from '@squash/server/platform/demo';
import type { TestApi } from '@squash/server/testing/apiClient';
import { ConsolePage } from './consolePage';

export type Visitor = 'guest' | 'asha' | 'kabir' | 'staff';

export interface Visit {
  as: Visitor;
  /** An app path. A name in braces stands for an ID from `findDemoIds`. */
  path: string;
  /** It needs nothing from the server to open, so it shows no error while the server fails. */
  standalone?: true;
  /** Taps that lead to a screen which no address alone can open. */
  taps?: (page: Page) => Promise<unknown>;
}

const by =
  (as: Visitor) =>
  (path: string, more?: Partial<Visit>): Visit => ({ as, path, ...more });
const [guest, asha, kabir, staff] = [by('guest'), by('asha'), by('kabir'), by('staff')];
const standalone = { standalone: true } as const;
const withTabs = (path: string, tabs: string): Visit[] =>
  tabs.split(' ').map((tab) => asha(`${path}?tab=${tab}`));

async function previewImport(page: Page): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^File:/ }).click();
  const buffer = Buffer.from('Name,Dates,City,Events\nTeak Open,5-8 Mar 2040,Poona,U15\nOdd,,,');
  await (await chooser).setFiles({ name: 'season.csv', mimeType: 'text/csv', buffer });
  await page.getByRole('button', { name: 'File: season.csv' }).waitFor();
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.waitForURL(/import-report/);
}

/** How to see each tab and screen on the demo server, under the name that it is registered by. */
export const VISITS: Record<string, Visit[]> = {
  Home: [guest('/', standalone), asha('/')],
  Tournaments: [guest('/tournaments')],
  Score: [guest('/score', standalone)],
  Play: [asha('/play'), asha('/play?view=games')],
  Courts: [guest('/courts')],
  Me: [asha('/me')],

  SignIn: [guest('/sign-in', standalone)],
  EditProfile: [asha('/me/edit', standalone)],
  Alerts: [asha('/alerts')],
  StaffTools: [staff('/staff', standalone)],

  TournamentPage: [
    guest('/tournaments/{openTournament}'),
    ...withTabs('/tournaments/{liveTournament}', 'draws schedule players matches results'),
  ],
  WatchList: [asha('/watch-list')],
  AddTournament: [staff('/staff/tournaments/new', standalone)],
  EditTournament: [staff('/tournaments/{openTournament}/edit')],
  SpreadsheetImport: [staff('/staff/import')],
  ImportReview: [staff('/staff/import', { taps: previewImport })],

  DrawMatchPage: [staff('/draw-matches/{drawMatch}')],
  DrawResultForm: [staff('/draw-matches/{drawMatch}/result')],
  MatchSlotForm: [staff('/draw-matches/{drawMatch}/schedule')],
  OrganiserDesk: [kabir('/tournaments/{localTournament}/organise')],
  LocalTournaments: [asha('/local-tournaments')],
  NewLocalTournament: [kabir('/local-tournaments/new', standalone)],
  EditLocalTournament: [kabir('/local-tournaments/{localTournament}/edit')],

  Following: withTabs('/following', 'matches players'),
  FederationPlayerPage: [asha('/federation/players/{federationPlayer}')],
  FederationClaims: [staff('/staff/federation-ids')],
  LiveSetUp: [staff('/staff/live?tournamentId={liveTournament}')],
  CourtStreamForm: [staff('/staff/live/{liveTournament}/courts/1')],

  MarkedMatch: [guest('/score', { ...standalone, taps: (page) => new ConsolePage(page).start() })],
  MatchHistory: [asha('/matches')],
  MatchPage: [asha('/matches/{markedMatch}')],
  RecordMatch: [asha('/record-match', standalone)],
  HeadToHead: [asha('/head-to-head/{meera}')],
  DisputeForm: [asha('/matches/{markedMatch}/dispute', standalone)],
  SettlementForm: [staff('/matches/{disputedMatch}/settle')],
  DisputeList: [staff('/disputes')],
  Rankings: withTabs('/rankings', 'city federation club ladder'),
  ClubStandings: [asha('/clubs/{club}/ladder')],

  PlayerPage: [asha('/players/{meera}')],
  AskToPlay: [asha('/players/{meera}/ask')],
  ReportPlayer: [asha('/players/{meera}/report', standalone)],
  RequestInbox: [asha('/requests')],
  RequestChat: [asha('/requests/{chat}')],
  PostOpenGame: [asha('/open-games/new', standalone)],
  BlockedPlayers: [asha('/blocked')],
  PlayerReports: [staff('/staff/reports')],

  WorldCourts: [guest('/world'), guest('/world?tab=map')],
  CountryCourts: [guest('/world/IN')],
  VenuePage: withTabs('/clubs/{club}', 'feed members'),
  WritePost: [asha('/clubs/{club}/post', standalone)],
  AddVenue: [staff('/staff/venues/new', standalone)],
  EditVenue: [staff('/clubs/{club}/edit')],
  VerifiedCoaches: [staff('/staff/coaches')],

  MyLeagues: [asha('/leagues')],
  NewLeague: [kabir('/new-league', standalone)],
  LeaguePage: withTabs('/leagues/{league}', 'standings ties cup'),
  ReviseLeague: [kabir('/leagues/{league}/edit')],
  NewTeam: [kabir('/leagues/{league}/new-team')],
  TeamPage: [asha('/teams/{team}')],
  ReviseTeam: [kabir('/teams/{team}/edit')],
  TiePage: [asha('/ties/{nextTie}')],
  ScheduleForm: [asha('/ties/{nextTie}/schedule')],
  LineUpForm: [asha('/ties/{nextTie}/line-ups/{side}')],
  RubberForm: [kabir('/ties/{playedTie}/rubbers/{rubber}')],

  MyVideos: [asha('/videos')],
  AddVideo: [asha('/videos/new', standalone)],
  YoutubeConsent: [asha('/youtube-consent', standalone)],
  OlympicNews: [guest('/news')],
  NewsFeeds: [staff('/staff/news-feeds')],
  AddNewsFeed: [staff('/staff/news-feeds/new', standalone)],

  SupportChat: [asha('/support')],
  SupportInbox: [staff('/staff/support')],
  SupportAnswer: [staff('/staff/support/{meera}')],
  Settings: [asha('/settings', standalone)],
  NotificationKinds: [asha('/settings/notifications', standalone)],
  QueuedAlerts: [asha('/settings/alerts')],
  WhatWeCollect: [guest('/privacy', standalone)],
  DataCredits: [guest('/credits')],
  DataDeletion: [asha('/settings/deletion', standalone)],
};

export type DemoIds = Record<string, string | null | undefined>;

/** The records that `VISITS` names. */
export async function findDemoIds(server: TestApi): Promise<DemoIds> {
  const asha = await server.signIn('asha@sample.example');
  const staff = await server.signIn('staff@sample.example');

  const [next] = (await asha.call(leaguesApi.next)).items;
  const params = { id: next?.league.id ?? '' };
  const { myTeamId } = await asha.call(leaguesApi.read, { params });
  const [played] = (await asha.call(leaguesApi.ties, { params, query: { show: 'results' } })).items;
  const { rubbers } = await asha.call(tiesApi.read, { params: { id: played?.id ?? '' } });
  return {
    openTournament: sampleId('Marina Junior Classic'),
    liveTournament: sampleId('Deccan Junior Classic'),
    localTournament: sampleId('Riverside Weekend Knockout'),
    club: sampleId('Riverside Academy'),
    markedMatch: sampleId('A marked match'),
    meera: sampleId('Meera Nair'),
    drawMatch: (await asha.call(drawsApi.nextMatches)).items[0]?.id,
    federationPlayer: (await asha.call(federationApi.followed)).items[0]?.id,
    disputedMatch: (await staff.call(matchesApi.disputes)).items[0]?.id,
    chat: (await asha.call(requestsApi.list, { query: { box: 'accepted' } })).items[0]?.id,
    league: params.id,
    team: myTeamId,
    nextTie: next?.tie?.id,
    side: next?.tie?.home.id === myTeamId ? 'home' : 'away',
    playedTie: played?.id,
    rubber: rubbers[0]?.id,
  };
}

export const addressOf = ({ path }: Visit, ids: DemoIds): string =>
  path.replace(/\{(\w+)\}/g, (_, name: string) => {
    const id = ids[name];
    if (!id) throw new Error(`The demo has no ${name}`);
    return id;
  });
