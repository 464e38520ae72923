import { shiftDay } from './days';
import type { StoredTournament, TournamentFacts } from './tournament';

/** Midnight in India at the start of a day. */
const midnight = (day: string): string => new Date(`${day}T00:00:00+05:30`).toISOString();

/** A made-up tournament in India for tests and benchmarks, with its instants worked out. */
export function sampleTournament(
  serial: number,
  given: Partial<StoredTournament> = {},
): StoredTournament {
  const facts: TournamentFacts = {
    name: `Sample Open ${serial}`,
    city: 'Pune',
    countryCode: 'IN',
    venue: null,
    categories: ['BU15', 'GU15'],
    startDate: '2027-01-21',
    endDate: '2027-01-25',
    entryOpen: null,
    entryClose: '2027-01-09',
    level: null,
    fee: null,
    entryUrl: null,
    disruption: null,
    ...given,
  };
  return {
    id: `00000000-0000-4000-8000-${String(serial).padStart(12, '0')}`,
    source: 'federation',
    organiserId: null,
    drawOut: false,
    entriesOpenAt: facts.entryOpen && midnight(facts.entryOpen),
    entriesCloseAt: facts.entryClose && midnight(shiftDay(facts.entryClose, 1)),
    startsAt: midnight(facts.startDate),
    endsAt: midnight(shiftDay(facts.endDate, 1)),
    sample: false,
    updatedAt: '2027-01-02T06:00:00.000Z',
    ...facts,
  };
}
