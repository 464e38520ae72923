import { TZDate } from '@date-fns/tz';
import { shiftDay } from '@squash/core/tournaments/days';
import type { TournamentFacts } from '@squash/core/tournaments/tournament';
import { format } from 'date-fns/format';
import { LRUCache } from 'lru-cache';
import { zoneFor } from '../places/cities';

// Zone rules are slow to apply, and a calendar asks about the same few days again and again.
const instants = new LRUCache<string, number>({ max: 50_000 });

/** When the clocks of a zone show that hour of that day. */
export function localInstant(day: string, hour: number, zone: string): Date {
  const key = `${day} ${hour} ${zone}`;
  let instant = instants.get(key);
  if (instant === undefined) {
    const [year = 0, month = 0, date = 0] = day.split('-').map(Number);
    instant = new TZDate(year, month - 1, date, hour, zone).getTime();
    instants.set(key, instant);
  }
  return new Date(instant);
}

export const localDay = (at: Date, zone: string): string =>
  format(new TZDate(at, zone), 'yyyy-MM-dd');

export interface Moments {
  entriesOpenAt: Date | null;
  entriesCloseAt: Date | null;
  startsAt: Date;
  endsAt: Date;
}

/** A tournament's days as instants in its own zone. */
export function momentsOf(facts: TournamentFacts): Moments {
  const zone = zoneFor(facts.city, facts.countryCode ?? '');
  const startOf = (day: string): Date => localInstant(day, 0, zone);
  const endOf = (day: string): Date => startOf(shiftDay(day, 1));
  return {
    entriesOpenAt: facts.entryOpen === null ? null : startOf(facts.entryOpen),
    entriesCloseAt: facts.entryClose === null ? null : endOf(facts.entryClose),
    startsAt: startOf(facts.startDate),
    endsAt: endOf(facts.endDate),
  };
}
