import { expect, it } from 'vitest';
import { countdownText, whenFromNow } from './wording';

it('says "Today" by the calendar at the venue', () => {
  const match = { day: '2030-03-21', time: '09:00', scheduledAt: '2030-03-21T03:30:00.000Z' };
  expect(whenFromNow(match, Date.parse('2030-03-20T18:29:00Z'))).toBe('Thu 21 Mar 09:00');
  expect(whenFromNow(match, Date.parse('2030-03-20T18:31:00Z'))).toBe('Today 09:00');
  expect(whenFromNow({ day: null, time: null, scheduledAt: null }, 0)).toBeNull();
});

it('counts down to a match, and says nothing once it is due', () => {
  const texts = [-1, 5, 60, 130, 4400].map((minutes) => countdownText(minutes * 60_000));
  expect(texts).toEqual(['', 'in 5 min', 'in 1 h', 'in 2 h 10 min', 'in 3 days']);
});
