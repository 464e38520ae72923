import { shiftDay } from '@squash/core/tournaments/days';
import { A_WINS, B_WINS, sampleFile } from '../../draws/testDraws';
import type { Schema } from '../routeWalk';
import type { Dice } from './dice';
import type { StoredRow } from './storedRows';

/** The table that an ID belongs to, by its field's name or by the path in front of it. */
const TABLES: [RegExp, string][] = [
  [/(clubs\/|clubId|venueId|homeClubIds)$/, 'clubs'],
  [/(tournaments\/|tournamentId)$/, 'tournaments'],
  [/draw-matches\/$/, 'draw_matches'],
  [/(matches\/|matchId)$/, 'matches'],
  [/federation\/players\/$/, 'federation_players'],
  [/requests\/$/, 'play_requests'],
  [/reports\/$/, 'player_reports'],
  [/entries\/$/, 'draw_entries'],
  [/(teams\/|teamId)$/, 'league_teams'],
  [/ties\/$/, 'league_ties'],
  [/rubbers\/$/, 'league_rubbers'],
  [/open-games\/$/, 'open_games'],
  [/news-feeds\/$/, 'news_feeds'],
  [/posts\/$/, 'posts'],
  [/leagues\/$/, 'leagues'],
  [/challenges\/$/, 'challenges'],
  [/videos\/$/, 'videos'],
  [/^ids$/, 'alerts'],
  [/^id$/, 'league_rubbers draw_matches challenges matches request_messages posts'],
];

export const FILES: Record<string, string> = {
  calendar: 'Name,City,Start Date,End Date,Categories\nLake Open,Pune,2027-03-05,2027-03-07,GU15',
  venues: 'Name,City,Type,Lat,Lng,Courts\nLake Club,Pune,club,18.5,73.8,2',
  entries: sampleFile('entries'),
  draws: sampleFile('draws'),
  rankings: 'Category,Month,Rank,Name,ID,Points\nGU15,2027-01,1,Anika Bapat,T1A,100',
  titles: 'Name,ID,Tournament,Category,Year\nAnika Bapat,T1A,Lake Open,GU15,2026',
};

export interface Known {
  rows: StoredRow[];
  /** Those that concern the caller, which are chosen more often. */
  ownRows: StoredRow[];
  today: string;
  /** On the test's own loopback server: the only web address that is ever sent. */
  link: string;
  squoreSecret: string;
}

/** Makes up values that a route is likely to accept, with the IDs of stored records. */
export class SoundValues {
  private readonly byName: Record<string, unknown[]>;

  constructor(
    private readonly dice: Dice,
    private readonly known: Known,
  ) {
    const days = (...offsets: number[]): string[] =>
      offsets.map((offset) => shiftDay(known.today, offset));
    // prettier-ignore
    this.byName = {
      email: ['newcomer@test.example'], code: ['000000'], phone: ['+91 98765 43210'],
      city: ['Pune'], country: ['IN'], countryCode: ['IN'], lat: [18.52], lng: [73.86],
      west: [70], east: [80], south: [10], north: [20], category: ['GU15', 'MEN', 'WOMEN'],
      date: days(-1), day: days(0, 1), today: days(0), from: days(0), to: days(90),
      entryOpen: days(0), entryClose: days(5), startDate: days(10), endDate: days(11),
      month: [known.today.slice(0, 7)], time: ['14:30'], cursor: [''], secret: [known.squoreSecret],
      url: [known.link], entryUrl: [known.link], streamUrl: [known.link],
      games: [A_WINS.games, B_WINS.games], gamescores: ['11-7,4-2'], ending: ['played'],
      seq: [1], consent: [true], federationId: ['SAMPLE002'], photoUrl: [null], imageUrl: [null],
    };
  }

  value(name: string, schema: Schema): unknown {
    const { dice } = this;
    const choices = schema.anyOf ?? schema.oneOf;
    if (name in this.byName) return dice.pick(this.byName[name] ?? []);
    if (choices?.[0]) return this.value(name, dice.chance(60) ? choices[0] : dice.pick(choices));
    if (schema.enum) return dice.pick(schema.enum);
    if (schema.format === 'uuid') return this.id(name);
    if (schema.format === 'date-time') return `${shiftDay(this.known.today, 2)}T10:00:00Z`;
    switch ([schema.type].flat()[0]) {
      case 'object':
        return this.object(schema);
      case 'array':
        return Array.from({ length: 1 + dice.below(3) }, () =>
          this.value(name, schema.items ?? {}),
        );
      case 'integer':
      case 'number':
        return Math.max(1, schema.minimum ?? 1) + dice.below(2);
      case 'boolean':
        return dice.chance(50);
      case 'null':
        return null;
      default:
        return schema.const ?? dice.pick(['Asha', 'Lakeside', 'Gold']);
    }
  }

  private object({ properties = {}, required = [] }: Schema): Record<string, unknown> {
    const given = Object.entries(properties).filter(
      ([name]) => required.includes(name) || this.dice.chance(30),
    );
    return Object.fromEntries(given.map(([name, part]) => [name, this.value(name, part)]));
  }

  private id(name: string): string {
    const tables = (TABLES.find(([pattern]) => pattern.test(name))?.[1] ?? 'users').split(' ');
    const [own = [], all = []] = [this.known.ownRows, this.known.rows].map((rows) =>
      rows.filter(({ table }) => tables.includes(table)),
    );
    const ownShare = tables[0] === 'users' ? 30 : 85;
    const rows = own.length > 0 && this.dice.chance(ownShare) ? own : all;
    const unused = `00000000-0000-4000-8000-${String(this.dice.below(1e9)).padStart(12, '0')}`;
    return rows.length > 0 && this.dice.chance(90) ? (this.dice.pick(rows).id ?? unused) : unused;
  }
}
