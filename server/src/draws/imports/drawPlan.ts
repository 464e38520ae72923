import { isDeepStrictEqual } from 'node:util';
import { categoryLabel, type Category } from '@squash/core/categories/categories';
import {
  BYE,
  matchesInRound,
  nextPlace,
  roundCount,
  roundName,
  sideFor,
  UNDECIDED,
  type Side,
} from '@squash/core/draws/bracket';
import type { RoundRef } from '@squash/core/draws/cells';
import { MAX_DRAW_SIZE } from '@squash/core/draws/drawMatch';
import { courtText, namesOf, outcomeText, stageText, whenText } from '@squash/core/draws/wording';
import { identityOf } from '../../federation/players';
import type { TableRow } from '../../imports/reader/table';
import { zoneOf } from '../access';
import {
  hasBegun,
  laterMatches,
  newSheet,
  settle,
  sideOf,
  withPlayers,
  withResult,
  withSlot,
  type Sheet,
} from '../settle';
import type { DrawMatchRow } from '../tables';
import { changesBetween, type Changes, type EntryList, type PlannedEntry } from './entryList';
import {
  readMatchRows,
  type FileSetting,
  type MatchField,
  type MatchRow,
  type PlayerCell,
} from './matchRows';
import { leadsWithWinner, resultOfRow } from './rowResult';
import { attemptRow, refuseRow } from './rows';

/** What a row puts on one side of a match. */
interface Claim {
  cell: PlayerCell;
  entry?: PlannedEntry;
}

function roundsNeeded(read: MatchRow[], placed: Pick<MatchRow, 'round'>[]): number {
  const firstRoundRows = placed.filter(
    ({ round }) => 'fromStart' in round && round.fromStart === 1,
  ).length;
  const needs = read.map(({ round, slot = 1 }) =>
    'fromFinal' in round ? round.fromFinal : roundCount(slot * 2 ** round.fromStart),
  );
  const slotted = read.every(({ slot }) => slot);
  return Math.min(
    roundCount(MAX_DRAW_SIZE),
    Math.max(roundCount(slotted ? 2 : 2 * firstRoundRows), ...needs),
  );
}

/** Applies one category's rows to its draw, a round at a time, in memory. */
export class DrawPlan {
  private sheet: Sheet = [];
  private rounds = 0;
  private winnerFirst = false;
  private readonly rowOfMatch = new Map<string, number>();

  constructor(
    private readonly category: Category,
    private readonly stored: Sheet,
    private readonly list: EntryList,
    private readonly setting: FileSetting,
  ) {}

  /** The draw as these rows leave it. */
  apply(rows: TableRow<MatchField>[]): Sheet {
    const { tournament, findings } = this.setting;
    const { read, placed } = readMatchRows(rows, this.setting);
    this.rounds = this.stored[0]?.rounds ?? roundsNeeded(read, placed);
    this.winnerFirst = read.some(leadsWithWinner);
    const bestOf = read.find((listed) => listed.bestOf)?.bestOf ?? 5;
    const blank = Array.from({ length: 2 ** this.rounds }, () => UNDECIDED);
    this.sheet = this.stored[0]
      ? this.stored
      : newSheet({ tournamentId: tournament.id, category: this.category, bestOf }, blank);

    for (const { row } of read.filter(
      ({ round }) => this.numberOf(round) < 1 || this.numberOf(round) > this.rounds,
    )) {
      findings.problem(
        row,
        `The draw has ${2 ** this.rounds} lines, and no such round. To change its size, take it down first.`,
      );
    }
    for (let round = 1; round <= this.rounds; round += 1) {
      const inRound = (listed: Pick<MatchRow, 'round'>): boolean =>
        this.numberOf(listed.round) === round;
      const order = placed.filter(inRound).map(({ row }) => row);
      const whole = order.length === matchesInRound(round, this.rounds);
      for (const listed of read.filter(inRound)) {
        attemptRow(findings, listed.row, () =>
          this.applyRow(listed, round, whole ? order.indexOf(listed.row) + 1 : undefined),
        );
      }
      if (round === 1 && !this.stored[0] && !whole)
        this.addUnlistedByes(read, placed.length - read.length);
      this.sheet = settle(this.sheet);
    }
    this.requireEachOnce();
    return this.rowOfMatch.size > 0 ? this.sheet : this.stored;
  }

  private numberOf(round: RoundRef): number {
    return 'fromStart' in round ? round.fromStart : this.rounds + 1 - round.fromFinal;
  }

  private claim(cell: PlayerCell): Claim {
    return {
      cell,
      entry: typeof cell === 'object' ? this.list.find(this.category, cell) : undefined,
    };
  }

  private locate(
    { slot }: MatchRow,
    round: number,
    claims: Claim[],
    byOrder: number | undefined,
  ): DrawMatchRow {
    const matches = this.sheet.filter((match) => match.round === round);
    const holdsPlayer = (match: DrawMatchRow): boolean =>
      claims.some(({ entry }) => entry?.id === match.entryAId || entry?.id === match.entryBId);
    const match = slot
      ? matches[slot - 1]
      : (matches.find(holdsPlayer) ?? matches[(byOrder ?? 0) - 1]);
    const size = `The ${roundName(round, this.rounds).toLowerCase()} has slots 1 to ${matches.length}`;
    if (!match)
      refuseRow(
        slot ? size : `${size}. List them all from the top, byes too, or give this row’s Slot.`,
      );
    const earlier = this.rowOfMatch.get(match.id);
    return earlier
      ? refuseRow(`Row ${earlier} has this match, or one of its players, already`)
      : match;
  }

  /** The first round's players come from the file. Later ones follow from results, and are checked. */
  private seat(
    match: DrawMatchRow,
    { cell, entry }: Claim,
    held: Side<string>,
    mayReplace: boolean,
  ): Side<string> {
    const wanted = entry ? sideFor(entry.id) : cell === 'bye' ? BYE : held;
    if (match.round === 1 && cell === undefined && held.kind === 'undecided') {
      refuseRow('A player is missing. Write “Bye”, or “TBD” for a place still to be filled.');
    }
    if (isDeepStrictEqual(wanted, held) || (match.round === 1 && held.kind === 'undecided'))
      return wanted;
    const who = entry?.name ?? 'A bye';
    if (match.round > 1)
      refuseRow(
        `${who} does not reach this match by the earlier results. The draw has ${this.factsOf(match).Players}.`,
      );
    if (hasBegun(match))
      refuseRow(
        `${this.factsOf(match).Players} has begun. Clear its result before changing a player.`,
      );
    return mayReplace
      ? wanted
      : refuseRow(
          `The draw has ${this.factsOf(match).Players}. To change a player, give the Slot.`,
        );
  }

  private applyRow(listed: MatchRow, round: number, byOrder: number | undefined): void {
    const { findings, tournament } = this.setting;
    const warn = (message: string): void => findings.warning(listed.row, message);
    const [first, second] = [this.claim(listed.a), this.claim(listed.b)];
    if (first.entry && second.entry && identityOf(first.entry) === identityOf(second.entry)) {
      refuseRow('A match needs two different players');
    }
    const match = this.locate(listed, round, [first, second], byOrder);
    const swapped = first.entry?.id === match.entryBId || second.entry?.id === match.entryAId;
    const [a, b] = swapped ? [second, first] : [first, second];
    const mayReplace = listed.slot !== undefined;

    let next = withPlayers(
      { ...match, bestOf: listed.bestOf ?? match.bestOf },
      this.seat(match, a, sideOf(match.entryAId, match.byeA), mayReplace),
      this.seat(match, b, sideOf(match.entryBId, match.byeB), mayReplace),
    );
    const slot = { day: match.day, time: match.time, court: match.court, ...listed.schedule };
    if (!slot.day && listed.schedule.time) refuseRow('A time needs a date');
    next = withSlot(next, { ...slot, time: slot.day && slot.time }, zoneOf(tournament));
    const result = resultOfRow(listed, { swapped, winnerFirst: this.winnerFirst });
    if (result && next.ending !== 'bye') next = withResult(next, result);

    if (!this.stored[0] && !listed.slot && this.rowOfMatch.size === 0 && this.rounds > 1) {
      warn(
        'With no Slot, the rows of a round are read as its matches from the top of the draw down',
      );
    }
    const cleared = next.winner === match.winner ? 0 : laterMatches(this.sheet, match);
    if (cleared > 0) warn(`A new winner clears the later results of the old one (${cleared})`);
    const entryChanges = [a, b].flatMap((claim) => this.keep(claim, warn));
    this.replace(next);
    this.rowOfMatch.set(match.id, listed.row.number);
    this.report(listed, next, entryChanges);
  }

  private keep({ cell, entry }: Claim, warn: (message: string) => void): Changes {
    if (!entry || typeof cell !== 'object') return [];
    return this.list
      .keep(entry, cell, warn)
      .map((change) => ({ ...change, label: `${change.label} of ${entry.name}` }));
  }

  private replace(next: DrawMatchRow): void {
    this.sheet = this.sheet.map((match) => (match.id === next.id ? next : match));
  }

  /** Many sheets leave byes out: a player who first appears in the second round had one. */
  private addUnlistedByes(read: MatchRow[], unreadable: number): void {
    if (unreadable > 0) return;
    const listedIn = (round: number, slot: number): MatchRow | undefined =>
      read.find((listed) => this.numberOf(listed.round) === round && listed.slot === slot);
    for (const match of this.sheet.filter(({ round, slot }) => round === 1 && !listedIn(1, slot))) {
      const { slot, side } = nextPlace(match);
      const listed = listedIn(2, slot);
      if (!listed) continue;
      attemptRow(this.setting.findings, listed.row, () => {
        const claim = this.claim(side === 'A' ? listed.a : listed.b);
        if (
          this.sheet.some(({ entryAId, entryBId }) =>
            [entryAId, entryBId].includes(claim.entry?.id ?? ''),
          )
        )
          return;
        this.keep(claim, () => undefined);
        if (claim.entry) this.replace(withPlayers(match, sideFor(claim.entry.id), BYE));
      });
    }
  }

  private requireEachOnce(): void {
    const lines = this.sheet
      .filter(({ round }) => round === 1)
      .flatMap(({ entryAId, entryBId }) => [entryAId, entryBId]);
    const twice = lines.find((id, line) => id && lines.indexOf(id) !== line);
    if (twice)
      refuseRow(
        `${this.list.nameOf(twice)} would be in the ${categoryLabel(this.category)} draw twice. Namesakes need their federation IDs.`,
      );
  }

  private factsOf(match: DrawMatchRow): Record<string, string | null> & { Players: string } {
    const player = (id: string | null): { name: string } | null =>
      id ? { name: this.list.nameOf(id) ?? '' } : null;
    const names = namesOf({
      ...match,
      playerA: player(match.entryAId),
      playerB: player(match.entryBId),
    });
    const decided = match.status === 'done' && match.ending !== 'bye';
    return {
      Players: `${names.A} v ${names.B}`,
      When: whenText(match),
      Court: match.court,
      'Best of': `${match.bestOf}`,
      Score: decided ? outcomeText(match) : null,
      Winner: decided && match.winner ? names[match.winner] : null,
    };
  }

  private report({ row }: MatchRow, match: DrawMatchRow, entryChanges: Changes): void {
    const facts = this.factsOf(match);
    const stage = stageText({
      category: this.category,
      round: roundName(match.round, match.rounds),
    });
    const detail = [
      stage,
      facts.When,
      facts.Court && courtText(facts.Court),
      facts.Winner && `${facts.Winner} won`,
      facts.Score,
    ]
      .filter(Boolean)
      .join(' · ');
    const summary = { title: facts.Players, detail };
    const before = this.stored.find(({ id }) => id === match.id);
    if (!before) return this.setting.findings.created(row, summary);
    this.setting.findings.matched(row, summary, [
      ...changesBetween(this.factsOf(before), facts),
      ...entryChanges,
    ]);
  }
}
