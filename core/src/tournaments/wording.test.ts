import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { CATEGORIES } from '../categories/categories';
import { leadCategory, summariseCategories } from './categorySummary';
import { alertsWatchers, changesBetween, describeChange } from './changes';
import { daySpan, daySpanWithWeekdays } from './days';
import { sampleTournament } from './samples';
import { statusAt } from './status';
import { type StoredTournament, tournamentDraft } from './tournament';
import { progressStages, statusLine } from './wording';

const inIndia = (time: string) => Date.parse(`${time}+05:30`);

describe('status', () => {
  const marina = sampleTournament(1, { entryOpen: '2026-12-20' });

  it.each([
    ['2026-12-19T23:59:59', 'upcoming', 'Entries open 20 Dec'],
    ['2026-12-20T00:00:00', 'entries_open', 'Entries open until 9 Jan'],
    ['2027-01-06T00:00:00', 'entries_open', 'Entries close in 3 days'],
    ['2027-01-08T23:59:59', 'entries_open', 'Entries close tomorrow'],
    ['2027-01-09T23:59:59', 'entries_open', 'Entries close today'],
    ['2027-01-10T00:00:00', 'upcoming', 'Entries closed'],
    ['2027-01-21T00:00:00', 'live', 'Live now'],
    ['2027-01-25T23:59:59', 'live', 'Live now'],
    ['2027-01-26T00:00:00', 'finished', 'Finished'],
  ])('at %s in its own zone is %s', (time, status, text) => {
    expect(statusAt(marina, inIndia(time))).toBe(status);
    expect(statusLine(marina, inIndia(time)).text).toBe(text);
  });

  it.each<[Partial<StoredTournament>, string, number]>([
    [{}, 'Entries close in 3 days', 1],
    [{ entryClose: null }, 'Deadline to be announced', 0],
    [{ drawOut: true }, 'Draw out', 2],
    [{ disruption: 'cancelled', drawOut: true }, 'Cancelled', 0],
    [{ disruption: 'postponed' }, 'Postponed', 0],
  ])('of %o reads "%s"', (facts, text, stages) => {
    const [one, now] = [sampleTournament(1, facts), inIndia('2027-01-06T12:00:00')];
    expect(statusLine(one, now).text).toBe(text);
    expect(progressStages(one, now).filter((stage) => stage.reached)).toHaveLength(stages);
  });
});

describe('days', () => {
  it.each([
    ['2027-01-21', '2027-01-21', '21 Jan 2027', 'Thu 21 Jan 2027'],
    ['2027-01-21', '2027-01-25', '21–25 Jan 2027', 'Thu 21 – Mon 25 Jan 2027'],
    ['2027-02-26', '2027-03-02', '26 Feb – 2 Mar 2027', 'Fri 26 Feb – Tue 2 Mar 2027'],
    ['2026-12-30', '2027-01-02', '30 Dec 2026 – 2 Jan 2027', 'Wed 30 Dec 2026 – Sat 2 Jan 2027'],
  ])('%s to %s', (first, last, short, long) => {
    expect([daySpan(first, last), daySpanWithWeekdays(first, last)]).toEqual([short, long]);
  });
});

describe('categories', () => {
  it('are grouped by who can play', () => {
    expect(
      summariseCategories(['GU15', 'BU11', 'GU11', 'BU13', 'GU13', 'MEN', 'MO45', 'MO50', 'COACH']),
    ).toBe('Boys and girls U11, U13 · Girls U15 · Men · Coaches · Men 45+, 50+');
  });

  it('read differently whenever one is added', () => {
    fc.assert(
      fc.property(fc.subarray(CATEGORIES), fc.constantFrom(...CATEGORIES), (codes, extra) => {
        fc.pre(!codes.includes(extra));
        expect(summariseCategories([...codes, extra])).not.toBe(summariseCategories(codes));
      }),
      { seed: 2027 },
    );
  });

  it("lead with the reader's own", () => {
    expect(leadCategory(['BU11', 'GU15', 'MEN'], ['GU15'])).toEqual({
      label: 'Girls U15',
      others: 2,
    });
    expect(leadCategory([], ['GU15'])).toBeNull();
  });
});

describe('changes', () => {
  const before = sampleTournament(1);

  it('give the old and the new, and alert only on what moves plans', () => {
    const changes = changesBetween(before, {
      ...before,
      endDate: '2027-01-26',
      city: null,
      entryClose: '2027-01-11',
      fee: '₹2,500',
      disruption: 'cancelled',
    });
    expect(changes.map((change) => [describeChange(change), alertsWatchers(change)])).toEqual([
      ['Dates moved from 21–25 Jan 2027 to 21–26 Jan 2027', true],
      ['City now to be announced (was Pune)', true],
      ['Entry deadline moved from 9 Jan 2027 to 11 Jan 2027', true],
      ['Entry fee announced: ₹2,500', false],
      ['Cancelled', true],
    ]);
  });

  it('ignore the order of categories', () => {
    expect(changesBetween(before, { ...before, categories: ['GU15', 'BU15'] })).toEqual([]);
  });
});

describe('a draft', () => {
  const least = { name: ' Deccan ', startDate: '2027-02-05', endDate: '2027-02-08' };

  it('treats what is blank or left out as not announced', () => {
    expect(tournamentDraft.parse({ ...least, city: ' ', entryUrl: '' })).toMatchObject({
      name: 'Deccan',
      city: null,
      entryUrl: null,
      entryClose: null,
      categories: [],
    });
  });

  it.each([
    [{ endDate: '2027-02-04' }, 'The tournament ends before it starts'],
    [{ entryOpen: '2027-01-10', entryClose: '2027-01-09' }, 'Entries close before they open'],
    [{ entryUrl: 'javascript:alert(1)' }, 'A link must start with http:// or https://'],
    [{ level: '9' }, 'Give 1 to 7 stars, or a word such as Gold'],
    [{ startDate: '0027-02-05' }, 'Give a year from 1900 to 2199'],
  ])('refuses %o', (change, message) => {
    expect(tournamentDraft.safeParse({ ...least, ...change }).error?.issues[0]?.message).toBe(
      message,
    );
  });
});
