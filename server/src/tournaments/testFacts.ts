import {
  type TournamentDraft,
  tournamentDraft,
  type TournamentFacts,
} from '@squash/core/tournaments/tournament';

/** A Girls U15 event in Pune on 20–23 March 2030, with entries closing on the 9th. */
export const testFacts = (changes: Partial<TournamentDraft> = {}): TournamentFacts =>
  tournamentDraft.parse({
    name: 'Test Open',
    city: 'Pune',
    countryCode: 'IN',
    categories: ['GU15'],
    startDate: '2030-03-20',
    endDate: '2030-03-23',
    entryClose: '2030-03-09',
    ...changes,
  });
