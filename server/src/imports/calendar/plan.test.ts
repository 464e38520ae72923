import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { Findings } from '../findings';
import { readTable } from '../reader/table';
import { calendarColumns } from './columns';
import type { KnownTournament } from './matching';
import { planCalendar } from './plan';
import { readCalendar } from './readCalendar';

/** Imports into a calendar held in a list, and returns the calendar as it then is. */
async function importInto(before: KnownTournament[], file: string | string[], year?: number) {
  const findings = new Findings();
  const table = await readTable(Buffer.from([file].flat().join('\n')), calendarColumns, findings);
  const saves = planCalendar(
    await readCalendar(table, { country: 'IN', year }, findings),
    before,
    findings,
  );
  const calendar = new Map(before.map((one) => [one.id, one]));
  for (const { id = `t${calendar.size}`, facts, externalId } of saves) {
    calendar.set(id, { ...facts, id, externalId });
  }
  return { ...findings.report(true), saves, calendar: [...calendar.values()] };
}

const read = (file: string | string[], year?: number) => importInto([], file, year);
const reimport = async (first: string[], second: string[]) =>
  importInto((await read(first)).calendar, second);
const note = (row: number, cause: RegExp) =>
  expect.objectContaining({ row, message: expect.stringMatching(cause) });

describe('reading', () => {
  it('gives a typed calendar the same facts as a clean one', async () => {
    const clean = await read([
      'name,city,venue,categories,startDate,endDate,entryClose,level,fee,entryUrl,status',
      'Banyan Open,Kochi,Teak Club,BU13 GU13,2027-03-30,2027-04-02,2027-03-15,4,"₹1,500",https://example.org/b,',
      'Monsoon Masters,Vadodara,,MO50,2027-07-09,2027-07-11,2027-06-25,,,,postponed',
    ]);
    const typed = await read([
      'STATE CIRCUIT;;;;;;;;',
      'Sl. No.;Name of the Tournament;Date(s);Venue / City;Events;Category;Entry Fee (Rs.);Link;Remarks',
      'March;;;;;;;;',
      "1;Banyan Open ★;30th Mar – 2nd Apr '27;Teak Club, COCHIN;U-13 (B&G);Four Star;1500/-;example.org/b;Entries close 15 March",
      ';;;;;;;;',
      '2;Monsoon Masters;9-11/07/2027;baroda;Men Over 50;TBA;-;;Postponed. Last date: 25.06.27',
    ]);
    expect(typed.calendar).toEqual(clean.calendar);
    expect(typed).toMatchObject({ created: 2, problems: [], warnings: [], passedOver: [] });
  });

  it("reads the federation's JSON", async () => {
    const { calendar } = await read(
      JSON.stringify([
        {
          TournamentName: 'Banyan Open',
          TournamentStartDate: '2027-03-05T00:00:00',
          TournamentEndDate: '2027-03-08T00:00:00',
          Venue: 'Teak Club, Indore',
          EntryFees: 2500,
        },
      ]),
    );
    expect(calendar).toMatchObject([
      { city: 'Indore', startDate: '2027-03-05', endDate: '2027-03-08', fee: '₹2,500' },
    ]);
  });

  it('takes missing years from the option and the order of rows', async () => {
    const file = ['Name,Dates', 'A,NOV 6 - NOV 8', 'B,OCT 30', 'C,DEC 30 - JAN 2', 'D,Feb 5-7'];
    const { calendar, warnings } = await read(file, 2026);
    expect(calendar.map(({ endDate }) => endDate)).toEqual([
      '2026-11-08',
      '2026-10-30',
      '2027-01-02',
      '2027-02-07',
    ]);
    expect(warnings).toEqual([note(3, /read as 2026/)]);
    expect((await read(file)).problems).toEqual([2, 3, 4, 5].map((row) => note(row, /no year/)));
  });

  it('takes the month and year from a heading or from columns', async () => {
    const under = await read(['Name,Dates', 'January 2028,', 'A,30 Dec - 2 Jan', 'B,7th - 9th']);
    expect(under.calendar.map(({ startDate }) => startDate)).toEqual(['2027-12-30', '2028-01-07']);
    const beside = await read(['Year,Month,Dates,Name', '2027,May,7-9,A']);
    expect(beside.calendar).toMatchObject([{ startDate: '2027-05-07', endDate: '2027-05-09' }]);
  });

  it('reads the whole file month-first once one date proves it, and says so', async () => {
    const { calendar, warnings } = await read(['Name,Date', 'A,3/4/2027', 'B,3/25/2027']);
    expect(calendar[0]?.startDate).toBe('2027-03-04');
    expect(warnings).toEqual([note(2, /month-first.*3\/25\/2027/)]);
  });

  it('refuses a row with no name or dates, and leaves out a fact that it cannot read', async () => {
    const report = await read([
      'Dates,Name,Deadline,Link,Level',
      '5 Feb 2027,,,,',
      'TBA,Undated Open,,,',
      '5 Feb 2027,Odd Open,soon,ftp://example.org,12',
      '5 Feb 2027,Odd Open,,,',
      'Key: red is cancelled,,,,',
    ]);
    expect(report.problems).toEqual([
      note(2, /no name/),
      note(3, /dates/),
      note(5, /repeats row 4/),
    ]);
    expect(report.warnings).toEqual([
      note(4, /^Level/),
      note(4, /^Entry deadline/),
      note(4, /^Entry link/),
    ]);
    expect(report.passedOver).toEqual([note(6, /Key/)]);
    expect(report.calendar).toMatchObject([{ entryClose: null, entryUrl: null, level: null }]);
  });
});

describe('importing again', () => {
  const HEAD = 'Name,City,Dates';
  const FIRST = [HEAD, 'Banyan Open,Pune,5-8 Feb 2027'];

  it.each([
    ['dates', 'BANYAN OPEN,Poona,12-15 Mar 2027', ['Name', 'Dates']],
    ['city', 'Banyan Open,Indore,5-8 Feb 2027', ['City']],
  ])('finds a tournament whose %s moved', async (_, row, labels) => {
    const { rows, calendar } = await reimport(FIRST, [HEAD, row]);
    expect(calendar).toHaveLength(1);
    expect(rows[0]?.changes.map(({ label }) => label)).toEqual(labels);
  });

  it.each([
    'Banyan Open,Indore,12-15 Mar 2027',
    'Banyan Open,Pune,18-20 Dec 2026',
    '9th Banyan Squash Open 2027,Pune,6-9 Feb 2027',
    'Teak Bank Banyan Trophy,Pune,5-8 Feb 2027',
  ])('adds %s, and names the look-alike', async (row) => {
    expect(await reimport(FIRST, [HEAD, row])).toMatchObject({
      created: 1,
      warnings: [note(2, /looks like “Banyan Open” \(Pune · 5–8 Feb 2027\)/)],
    });
  });

  it("adds next year's edition, or another event on the same days, with no warning", async () => {
    const rows = ['Banyan Open,Pune,4-7 Feb 2028', 'Teak Open,Pune,5-8 Feb 2027'];
    expect(await reimport(FIRST, [HEAD, ...rows])).toMatchObject({ created: 2, warnings: [] });
  });

  it('follows an ID through any change, and keeps different IDs apart', async () => {
    const first = [`ID,${HEAD}`, 'T-7,Banyan Open,Pune,5-8 Feb 2027'];
    const moved = await reimport(first, [first[0]!, 'T-7,Teak Trophy,Agra,1-2 May 2028']);
    expect(moved).toMatchObject({ created: 0, updated: 1 });
    const other = await reimport(first, [first[0]!, 'T-8,Banyan Open,Pune,5-8 Aug 2027']);
    expect(other).toMatchObject({ created: 1, updated: 0 });
  });

  it.each(['S.No', 'ID'])('takes no serial number under %s for an ID', async (heading) => {
    const [head, banyan] = [`${heading},${HEAD}`, 'Banyan Open,Pune,5-8 Feb 2027'];
    const report = await reimport(
      [head, `1,${banyan}`],
      [head, '1,Teak Trophy,Agra,2 Jan 2027', `2,${banyan}`],
    );
    expect(report).toMatchObject({ created: 1, updated: 0, unchanged: 1 });
  });

  it('keeps two events of one name apart, in any order', async () => {
    const august = 'Banyan Open,Pune,6-8 Aug 2027';
    const both = await reimport(FIRST, [HEAD, august, FIRST[1]!]);
    expect(both).toMatchObject({ created: 1, unchanged: 1, warnings: [] });

    const oneMoved = await importInto(both.calendar, [
      HEAD,
      'Banyan Open,Pune,2-4 Jul 2027',
      FIRST[1]!,
    ]);
    expect(oneMoved.calendar.map(({ startDate }) => startDate)).toEqual([
      '2027-02-05',
      '2027-07-02',
    ]);
    const inDoubt = await importInto(both.calendar, [HEAD, 'Banyan Open,Pune,2-4 Jul 2027']);
    expect(inDoubt).toMatchObject({ created: 1, updated: 0, warnings: [note(2, /looks like/)] });
    const withSlip = await reimport(FIRST, [HEAD, 'Banyan Open,Pune,5-30 Feb 2027', august]);
    expect(withSlip).toMatchObject({ created: 1, updated: 0 });
  });

  it('keeps two events that differ only in categories, and points them out', async () => {
    const [head, men, boys] = [`${HEAD},Events`, `${FIRST[1]},Men`, `${FIRST[1]},BU13`];
    expect(await reimport([head, men, boys], [head, boys, men])).toMatchObject({
      unchanged: 2,
      warnings: [note(3, /Row 2 has the same name/)],
    });
  });

  it('keeps facts whose column is missing, and clears those whose cell is blank', async () => {
    const full = [
      'Name,City,Country,Venue,Start,End,Categories,Deadline,Fee,Status',
      'Nile Open,Cairo,Egypt,Teak Club,5 Feb 2027,8 Feb 2027,Men,1 Feb 2027,$40,Cancelled',
    ];
    for (const sparse of [
      ['Name,City,Start date', 'Nile Open,cairo,5 Feb 2027'],
      ['Name,Dates,Venue,Notes', 'Nile Open,5-8 Feb 2027,Teak Club,'],
    ]) {
      expect(await reimport(full, sparse)).toMatchObject({ unchanged: 1, saves: [] });
    }
    const blank = await reimport(full, ['Name,Dates,Deadline,Status', 'Nile Open,5-8 Feb 2027,,']);
    expect(blank.rows[0]?.changes).toEqual([
      { label: 'Entry deadline', from: '1 Feb 2027', to: 'To be announced' },
      { label: 'Status', from: 'Cancelled', to: 'Going ahead' },
    ]);
    expect(blank.warnings).toEqual([note(2, /back on/)]);
  });

  it('accounts for every row, and changes nothing the second time, for any file', async () => {
    const anyOf = (...cells: string[]) =>
      fc.oneof(
        { arbitrary: fc.constantFrom(...cells), weight: 9 },
        { arbitrary: fc.string(), weight: 1 },
      );
    const row = fc.tuple(
      fc.constantFrom('', '', 'T-1', 'T-2'),
      fc.constantFrom('Banyan Open', 'BANYAN OPEN', 'Teak Trophy'),
      anyOf('Pune', 'Agra', 'Goa', ''),
      anyOf('Teak Club', 'Lake Courts, Agra', ''),
      anyOf('5-8 Feb 2027', '6-8 Aug 2027', '31 Sep 2027', '2 Jan 2028'),
      anyOf('Men', 'U13', 'Doubles', ''),
    );
    const file = fc
      .array(row, { minLength: 1, maxLength: 8 })
      .map((rows) => [['ID', 'Name', 'City', 'Venue', 'Dates', 'Events'], ...rows]);
    await fc.assert(
      fc.asyncProperty(file, file, async (earlier, later) => {
        const before = await read(Papa.unparse(earlier));
        const first = await importInto(before.calendar, Papa.unparse(later));
        const imported = first.created + first.updated + first.unchanged;
        expect(imported + first.problems.length).toBe(later.length - 1);
        const again = await importInto(first.calendar, Papa.unparse(later));
        expect(again).toMatchObject({ unchanged: imported, saves: [] });
      }),
      { seed: 2027, numRuns: 400 },
    );
  });
});
