import { describe, expect, it } from 'vitest';
import { drawsApi } from '@squash/core/draws/api';
import { organiserApi } from '@squash/core/draws/organiserApi';
import { sharedTestServer } from '../../testing/testServer';
import { sampleFile, testEvent } from '../testDraws';

const server = sharedTestServer({ now: '2030-03-19T06:00:00Z' });
const file = (...lines: string[]) => lines.join('\n');
const SHORT = 'Event,Round,Player 1,Player 2,Score,Winner';
const messages = ({ problems }: { problems: { row: number; message: string }[] }) =>
  problems.map(({ row, message }) => `${row}: ${message}`);

describe('entry lists', () => {
  it('previews without writing, imports, and changes nothing the second time', async () => {
    const event = await testEvent(server);
    const list = async () => (await event.staff.call(drawsApi.entries, { params: event })).items;
    expect(await event.load('entries', sampleFile('entries'), false)).toMatchObject({
      created: 6,
      problems: [],
    });
    expect(await list()).toEqual([]);
    await event.load('entries', sampleFile('entries'));
    expect((await list()).slice(0, 3)).toMatchObject([
      { name: 'Anika Bapat', seed: 1, club: 'Riverside Academy' },
      { name: 'Bela Chitale', seed: 2 },
      { name: 'Charvi Dixit', seed: null },
    ]);
    expect(await event.load('entries', sampleFile('entries'))).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 6,
    });
  });

  it('adds an ID to a player who had none, and keeps namesakes apart by theirs', async () => {
    const event = await testEvent(server);
    await event.load('entries', file('Category,Name', 'GU15,Ira Sen'));
    const report = await event.load(
      'entries',
      file('Category,Name,ID', 'GU15,IRA SEN,n1', ',Ira Sen,n2', ',Ira Sen,'),
    );
    expect(report).toMatchObject({ updated: 1, created: 1 });
    expect(messages(report)).toEqual([expect.stringMatching(/^4: Two players are called/)]);
  });

  it('names each row that it cannot take', async () => {
    const event = await testEvent(server);
    const report = await event.load(
      'entries',
      file(
        'Category,Name,Seed',
        'U15,Ira Sen,',
        'GU15,Mia Roy,top',
        'GU15,,3',
        'GU15,Zia Ali,3/4',
        'GU15,Zia Ali,',
      ),
    );
    expect(report.created).toBe(1);
    expect(report.problems.map(({ row }) => row)).toEqual([2, 3, 4, 6]);
  });
});

describe('draws', () => {
  it('reads the sample, with times in the tournament’s zone, and again changes nothing', async () => {
    const event = await testEvent(server);
    await event.load('entries', sampleFile('entries'));
    expect(await event.load('draws', sampleFile('draws'))).toMatchObject({
      created: 7,
      problems: [],
      warnings: [],
    });
    expect(await event.match(2, 1)).toMatchObject({
      round: 'Semi-final',
      playerA: { name: 'Anika Bapat', seed: 1 },
      playerB: { name: 'Heer Hegde' },
      time: '14:30',
      scheduledAt: '2030-03-21T09:00:00.000Z',
    });
    expect(await event.load('draws', sampleFile('draws'))).toMatchObject({
      updated: 0,
      unchanged: 7,
    });
    expect((await event.staff.call(drawsApi.entries, { params: event })).items).toHaveLength(6);
  });

  it('finds the byes that a sheet leaves out', async () => {
    const event = await testEvent(server);
    const report = await event.load('draws', sampleFile('draws').replace(/^.*Bye.*\n/gm, ''));
    expect(report.problems).toEqual([]);
    expect(await event.pairs(2)).toEqual([
      'Anika Bapat v Heer Hegde',
      'Jiya Juneja v Bela Chitale',
    ]);
  });

  it('puts a day’s results on the right people, whoever is named or scored first', async () => {
    const event = await testEvent(server);
    await event.load('draws', sampleFile('draws'));
    const report = await event.load(
      'draws',
      file(
        SHORT,
        'GU15,Semi-final,Bela Chitale,Jiya Juneja,11/2 11/3 11/4,',
        'GU15,Semi-final,Anika Bapat,Heer Hegde,3-0 (11-5 11-6 11-7),Heer Hegde',
      ),
    );
    expect(report).toMatchObject({ updated: 2, problems: [] });
    expect(await event.match(2, 1)).toMatchObject({
      winner: 'B',
      games: [{ a: 5, b: 11 }, {}, {}],
      court: '1',
    });
    expect(await event.match(2, 2)).toMatchObject({
      winner: 'B',
      games: [{ a: 2, b: 11 }, {}, {}],
    });
    expect(await event.pairs(3)).toEqual(['Heer Hegde v Bela Chitale']);
  });

  it.each([
    ['GU15,SF,Anika Bapat,Heer Hegde,3-1,', /is not a score/],
    ['GU15,SF,Anika Bapat,Heer Hegde,11-10 11-2 11-2,', /Game 1: 11–10 is not a final score/],
    ['GU15,SF,Anika Bapat,Heer Hegde,w/o,', /Say who won/],
    ['GU15,SF,Anika Bapat,Heer Hegde,w/o,Esha Gupte', /not one of the row’s players/],
    ['GU15,SF,Anika Bapat,Esha Gupte,,', /Esha Gupte does not reach this match/],
    ['GU15,QF,Heer Hegde,Someone Else,,', /has begun/],
    ['GU15,R32,Ira Sen,Mia Roy,,', /no such round/],
    ['GU15,Plate,Ira Sen,Mia Roy,,', /not a round of the main draw/],
  ])('refuses %s and leaves the draw as it was', async (line, reason) => {
    const event = await testEvent(server);
    await event.load('draws', sampleFile('draws'));
    const before = await event.sheet();
    expect(messages(await event.load('draws', file(SHORT, line)))).toEqual([
      expect.stringMatching(reason),
    ]);
    expect(await event.sheet()).toEqual(before);
  });

  it('does not guess where the matches of an incomplete round go', async () => {
    const event = await testEvent(server);
    const report = await event.load(
      'draws',
      file(SHORT, 'GU15,QF,Ira Sen,Mia Roy,,', 'GU15,QF,Zia Ali,Uma Pal,,'),
    );
    expect(messages(report)).toEqual(
      Array(2).fill(expect.stringMatching(/byes too, or give this row’s Slot/)),
    );
    expect(await event.sheet()).toEqual([]);
  });

  it('refuses a file that puts one player on two lines', async () => {
    const event = await testEvent(server);
    const content = file(
      'Category,Round,Slot,Player A,Player B',
      'GU15,SF,1,Ira Sen,Mia Roy',
      'GU15,SF,2,Ira Sen,Uma Pal',
    );
    await expect(event.load('draws', content)).rejects.toThrow(
      /Ira Sen would be in the Girls U15 draw twice/,
    );
  });

  it('reads 03/04 by the tournament’s own dates', async () => {
    const event = await testEvent(server, { startDate: '2030-04-02', endDate: '2030-04-05' });
    for (const day of ['03/04/2030', '04/03/2030', '3 Apr']) {
      const report = await event.load(
        'draws',
        file('Category,Round,Player A,Player B,Date,Time', `GU15,F,Ira Sen,Mia Roy,${day},2:30 pm`),
      );
      expect(report.problems).toEqual([]);
      expect(await event.match(1, 1)).toMatchObject({ day: '2030-04-03', time: '14:30' });
    }
  });

  it('takes 256 players, and takes the draw down while no match has begun', async () => {
    const event = await testEvent(server);
    const rows = Array.from({ length: 128 }, (_, at) => `GU15,Round 1,Top ${at},Bottom ${at},,`);
    expect(await event.load('draws', file(SHORT, ...rows))).toMatchObject({
      created: 128,
      problems: [],
    });
    expect(await event.sheet()).toHaveLength(255);
    await event.staff.call(organiserApi.removeDraw, { params: { id: event.id, category: 'GU15' } });
    expect(await event.sheet()).toEqual([]);
  });
});
