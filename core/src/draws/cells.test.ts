import { describe, expect, it } from 'vitest';
import { Unreadable } from '../imports/cells/text';
import { parsePlayer, parseRound, parseScore, parseTime } from './cells';
import { courtName } from './wording';

const cases = <Value>(table: Record<string, Value>) => Object.entries(table);

describe('cells of a draw sheet', () => {
  it.each(
    cases({
      F: 1,
      'Semi Finals': 2,
      'Quarter-final': 3,
      'Pre-QF': 4,
      R16: 4,
      'Last 32': 5,
      'Round of 8': 3,
    }),
  )('counts %s back from the final', (text, fromFinal) =>
    expect(parseRound(text)).toEqual({ fromFinal }),
  );

  it.each(cases({ '1': 1, R2: 2, 'Round 4': 4, '3rd round': 3, 'First Round': 1 }))(
    'counts %s from the start',
    (text, fromStart) => expect(parseRound(text)).toEqual({ fromStart }),
  );

  it.each(
    cases({
      '9:30': '09:30',
      '14.30': '14:30',
      '2:30 PM': '14:30',
      '12 p.m.': '12:00',
      '1430 hrs': '14:30',
      '10:00:00': '10:00',
    }),
  )('reads the time %s', (text, time) => expect(parseTime(text)).toBe(time));

  it.each(['2:30', '9.3', '25:00', '14 pm', '10'])('does not guess the time %s', (text) => {
    expect(parseTime(text)).toBeInstanceOf(Unreadable);
  });

  it('reads how a match ended', () => {
    expect(parseScore('W/O')).toEqual({ games: [], ending: 'walkover' });
    expect(parseScore('Double walkover')).toEqual({ games: [], ending: 'absent' });
    expect(parseScore('11–7; 2–1 retd.')).toEqual({
      games: [
        { a: 11, b: 7 },
        { a: 2, b: 1 },
      ],
      ending: 'retired',
    });
    expect(parseScore('3-0: 11-7, 11-2, 12-10 (31m)')).toMatchObject({ games: { length: 3 } });
    expect(parseScore('11-Jul')).toBeInstanceOf(Unreadable);
  });

  it('tells players from byes and open places', () => {
    expect(parsePlayer('[3/4] Ira Sen')).toEqual({ name: 'Ira Sen', seed: 3 });
    expect(['(BYE)', 'Winner of QF1', 'Qualifier 2', 'TBD'].map(parsePlayer)).toEqual([
      'bye',
      'undecided',
      'undecided',
      'undecided',
    ]);
  });

  it('gives a court one name', () => {
    expect(['Court 02', 'ct. 2', '10', 'Court A', 'Glass Court', 'Courts'].map(courtName)).toEqual([
      '2',
      '2',
      '10',
      'A',
      'Glass Court',
      'Courts',
    ]);
  });
});
