import { expect, it } from 'vitest';
import { parseFee, parseLevel, parseLink } from './facts';
import { readDisruption, splitMarks } from './remarks';
import { Unreadable, isUnknown, nameKey, tidyCell } from './text';

it('reads a level as stars or keeps its word', () => {
  const cells = [
    '2 star',
    '4-Star',
    'Four Star',
    '5*',
    '★★★',
    '7',
    'National 6 Stars',
    'GOLD',
    'Zonal',
  ];
  expect(cells.map(parseLevel)).toEqual(['2', '4', '4', '5', '3', '7', '6', 'Gold', 'Zonal']);
  expect(parseLevel('9 star')).toBeInstanceOf(Unreadable);
});

it('writes one amount in rupees one way, and leaves other fees as typed', () => {
  for (const cell of ['2500', '2500.00', 'Rs. 2,500/-', 'INR 2500', '₹ 2500']) {
    expect(parseFee(cell, 'IN')).toBe('₹2,500');
  }
  expect(parseFee('0', 'IN')).toBe('Free');
  expect(parseFee('2.500', 'IN')).toBe('2.500');
  expect(parseFee('Rs 2500', 'LK')).toBe('Rs 2500');
  expect(parseFee('1500 juniors, 2000 seniors', 'IN')).toBe('1500 juniors, 2000 seniors');
});

it('takes web addresses only as links', () => {
  expect(parseLink('www.example.org/enter?id=4')).toBe('https://www.example.org/enter?id=4');
  expect(parseLink('http://example.org')).toBe('http://example.org');
  for (const cell of ['javascript:alert(1)', 'Click here', 'desk@example.org', 'form.pdf']) {
    expect(parseLink(cell)).toBeInstanceOf(Unreadable);
  }
});

it.each([
  ['Canceled.', 'cancelled'],
  ['ＣＡＮＣＥＬＬＥＤ', 'cancelled'],
  ['Glass court. Event called off due to floods', 'cancelled'],
  ['Postponed - new dates awaited', 'postponed'],
  ['Postponed from 5 Feb', undefined],
  ['Not cancelled', undefined],
  ['Cancellation fee applies', undefined],
  ['U11 cancelled', 'unclear'],
  ['The 2025 edition was cancelled', 'unclear'],
])('reads the remark “%s” as %s', (remark, expected) => {
  expect(readDisruption(remark)).toBe(expected);
});

it('takes marks off a name', () => {
  expect(splitMarks('Ridge Open (est.)')).toEqual({ text: 'Ridge Open', marks: ['(est.)'] });
  expect(splitMarks('Ridge Open - CANCELLED').text).toBe('Ridge Open');
  expect(splitMarks('Mid-West Open (West)').marks).toEqual([]);
});

it('tidies and compares text in any script', () => {
  expect(tidyCell(' Cafe\u0301\u00a0Open\n2027\0')).toBe('Café Open 2027');
  expect(nameKey('CAFÉ  Open!')).toBe(nameKey('cafe open'));
  expect(nameKey('दिल्ली ओपन')).not.toBe(nameKey('दल्ल ओपन'));
  expect(['', 'TBA', 't.b.c.', 'N/A', '—', 'To be announced'].every(isUnknown)).toBe(true);
});
