import type { FactChange } from '@squash/core/imports/api';
import { quoted } from '@squash/core/imports/cells/text';
import { cityKey } from '@squash/core/places/cityKey';
import { summariseCategories } from '@squash/core/tournaments/categorySummary';
import { FIELD_LABELS, changesBetween } from '@squash/core/tournaments/changes';
import { daySpan } from '@squash/core/tournaments/days';
import type { TournamentFacts } from '@squash/core/tournaments/tournament';
import type { Findings, RowSummary } from '../findings';
import {
  identityOf,
  lookAlikeFinder,
  matchTournaments,
  occasionKey,
  wholeKey,
  type KnownTournament,
} from './matching';
import type { ListedTournament, ReadCalendar } from './readCalendar';

export interface PlannedSave {
  id?: string;
  facts: TournamentFacts;
  externalId: string | null;
}

const NOTHING_ANNOUNCED = {
  city: null,
  venue: null,
  categories: [],
  entryOpen: null,
  entryClose: null,
  level: null,
  fee: null,
  entryUrl: null,
  disruption: null,
} satisfies Partial<TournamentFacts>;

function withoutRepeats(listed: ListedTournament[], findings: Findings): ListedTournament[] {
  const firstRows = new Map<string, number>();
  const rowBefore = (key: string, number: number): number | undefined => {
    const first = firstRows.get(key);
    if (first === undefined) firstRows.set(key, number);
    return first;
  };
  return listed.filter(({ row, facts, externalId }) => {
    const identity = identityOf(facts, externalId);
    const repeated = rowBefore(externalId ? `id ${externalId}` : wholeKey(identity), row.number);
    if (repeated) {
      const what = externalId ? `The ID ${quoted(externalId)}` : 'This row';
      findings.problem(row, `${what} repeats row ${repeated}`);
      return false;
    }
    const twin = rowBefore(occasionKey(identity), row.number);
    if (twin) findings.warning(row, `Row ${twin} has the same name, city and dates. Both are kept`);
    return true;
  });
}

/** The row's facts, with the stored ones wherever the file says nothing. */
function mergeFacts(listed: ListedTournament, stored?: KnownTournament): TournamentFacts {
  const facts = { ...listed.facts } as TournamentFacts;
  for (const fact of Object.keys(NOTHING_ANNOUNCED) as (keyof typeof NOTHING_ANNOUNCED)[]) {
    if (facts[fact] !== undefined) continue;
    Object.assign(facts, { [fact]: (stored ?? NOTHING_ANNOUNCED)[fact] });
  }
  if (!stored) return facts;

  if (!listed.endStated && stored.startDate === facts.startDate) facts.endDate = stored.endDate;
  const sameCity = cityKey(facts.city ?? '') === cityKey(stored.city ?? '');
  if (sameCity && !listed.countryStated) {
    facts.city = stored.city;
    facts.countryCode = stored.countryCode;
  }
  return facts;
}

const whereAndWhen = (facts: TournamentFacts): string =>
  `${facts.city ?? 'City to be announced'} · ${daySpan(facts.startDate, facts.endDate)}`;

const summaryOf = (facts: TournamentFacts): RowSummary => ({
  title: facts.name,
  detail: [whereAndWhen(facts), summariseCategories(facts.categories), facts.disruption]
    .filter(Boolean)
    .join(' · '),
});

const shownChanges = (before: TournamentFacts, after: TournamentFacts): FactChange[] =>
  changesBetween(before, after).map(({ field, from, to }) => {
    const blank = field === 'disruption' ? 'Going ahead' : 'To be announced';
    return { label: FIELD_LABELS[field], from: from ?? blank, to: to ?? blank };
  });

/** Reports what each row would do to the calendar, and returns what has to be saved. */
export function planCalendar(
  { tournaments, unreadNames }: ReadCalendar,
  stored: KnownTournament[],
  findings: Findings,
): PlannedSave[] {
  const listed = withoutRepeats(tournaments, findings);
  const { matches, unclaimed } = matchTournaments(listed, stored, unreadNames);
  const findLookAlike = lookAlikeFinder(unclaimed);

  return listed.flatMap((tournament) => {
    const { row } = tournament;
    const match = matches.get(tournament);
    const facts = mergeFacts(tournament, match);
    if (facts.entryOpen && facts.entryClose && facts.entryOpen > facts.entryClose) {
      findings.warning(row, 'Entries close before they open, so the opening day is left out');
      facts.entryOpen = null;
    }
    const externalId = tournament.externalId ?? match?.externalId ?? null;

    if (!match) {
      const twin = findLookAlike(facts);
      if (twin) {
        const named = `“${twin.name}” (${whereAndWhen(twin)})`;
        findings.warning(row, `Added as a new tournament, though it looks like ${named}`);
      }
      findings.created(row, summaryOf(facts));
      return [{ facts, externalId }];
    }

    if (match.disruption && !facts.disruption) {
      findings.warning(row, `It was ${match.disruption}, and this row puts it back on`);
    }
    const changes = shownChanges(match, facts);
    findings.matched(row, summaryOf(facts), changes);
    const isSame = changes.length === 0 && externalId === match.externalId;
    return isSame ? [] : [{ id: match.id, facts, externalId }];
  });
}
