import { summariseCategories } from './categorySummary';
import { daySpan, fullDay } from './days';
import {
  type ChangedField,
  changedField,
  type FactChange,
  type TournamentFacts,
} from './tournament';

export const FIELD_LABELS: Record<ChangedField, string> = {
  name: 'Name',
  dates: 'Dates',
  city: 'City',
  countryCode: 'Country',
  venue: 'Venue',
  categories: 'Categories',
  entryOpen: 'Opening of entries',
  entryClose: 'Entry deadline',
  level: 'Level',
  fee: 'Entry fee',
  entryUrl: 'Entry link',
  disruption: 'Status',
};

const MOVABLE: ChangedField[] = ['dates', 'city', 'venue', 'entryOpen', 'entryClose'];
const ALERTED: ChangedField[] = ['dates', 'city', 'entryClose', 'disruption'];

/** "4★" or "Gold". */
export const levelLabel = (level: string): string => (/^\d$/.test(level) ? `${level}★` : level);

/** One fact as people read it, or null if it is not announced. */
export function factText(facts: TournamentFacts, field: ChangedField): string | null {
  switch (field) {
    case 'dates':
      return daySpan(facts.startDate, facts.endDate);
    case 'categories':
      return summariseCategories(facts.categories) || null;
    case 'entryOpen':
    case 'entryClose':
      return facts[field] && fullDay(facts[field]);
    case 'level':
      return facts.level && levelLabel(facts.level);
    case 'disruption':
      return (
        facts.disruption && { cancelled: 'Cancelled', postponed: 'Postponed' }[facts.disruption]
      );
    default:
      return facts[field];
  }
}

function isSame(before: TournamentFacts, after: TournamentFacts, field: ChangedField): boolean {
  if (field === 'dates') {
    return before.startDate === after.startDate && before.endDate === after.endDate;
  }
  if (field === 'categories') {
    return (
      before.categories.length === after.categories.length &&
      before.categories.every((code) => after.categories.includes(code))
    );
  }
  return before[field] === after[field];
}

export const changesBetween = (before: TournamentFacts, after: TournamentFacts): FactChange[] =>
  changedField.options
    .filter((field) => !isSame(before, after, field))
    .map((field) => ({ field, from: factText(before, field), to: factText(after, field) }));

/** Watchers hear of new dates, a new city or deadline, and a cancellation or postponement. */
export const alertsWatchers = ({ field }: FactChange): boolean => ALERTED.includes(field);

/** "Entry deadline moved from 7 Jan 2027 to 9 Jan 2027", with no full stop. */
export function describeChange({ field, from, to }: FactChange): string {
  if (field === 'disruption') return to ?? `Going ahead: no longer ${from?.toLowerCase()}`;
  const label = FIELD_LABELS[field];
  if (from === null) return `${label} announced: ${to}`;
  if (to === null) return `${label} now to be announced (was ${from})`;
  return `${label} ${MOVABLE.includes(field) ? 'moved' : 'changed'} from ${from} to ${to}`;
}
