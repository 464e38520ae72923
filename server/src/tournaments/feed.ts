import { setImmediate as nextTurn } from 'node:timers/promises';
import ical, { type ICalEventData, ICalEventStatus, ICalEventTransparency } from 'ical-generator';
import { countryName } from '@squash/core/places/countries';
import { factText, FIELD_LABELS } from '@squash/core/tournaments/changes';
import { shiftDay } from '@squash/core/tournaments/days';
import type { Listing } from '@squash/core/tournaments/filter';
import type { ChangedField, StoredTournament } from '@squash/core/tournaments/tournament';
import type { Context } from '../platform/context';
import { inBatches } from '../platform/sql';
import { editCount } from './calendarCopy';
import { tournamentLink } from './link';

const MAX_FEED_EVENTS = 2500;
/** Writing an event for the first time is slow, so other requests get a turn after this many. */
const EVENTS_PER_TURN = 50;
const REFRESH_SECONDS = 6 * 60 * 60;
const CLOSING = 'END:VCALENDAR';

const DESCRIBED: ChangedField[] = ['categories', 'entryClose', 'level', 'fee', 'entryUrl'];
const STATUSES = { cancelled: ICalEventStatus.CANCELLED, postponed: ICalEventStatus.TENTATIVE };

function eventFor(tournament: StoredTournament, sequence: number, origin: string): ICalEventData {
  const { id, name, venue, city, countryCode, disruption, sample } = tournament;
  // Many calendar apps do not show an event's status, so the title says it too.
  const title = [sample && 'Sample', factText(tournament, 'disruption'), name].filter(Boolean);
  const place = [venue, city, countryCode && countryName(countryCode)].filter(Boolean);
  const facts = DESCRIBED.flatMap((field) => {
    const text = factText(tournament, field);
    return text ? `${FIELD_LABELS[field]}: ${text}` : [];
  });
  return {
    id,
    sequence,
    allDay: true,
    start: new Date(tournament.startDate),
    // An all-day event ends on the day after its last.
    end: new Date(shiftDay(tournament.endDate, 1)),
    stamp: new Date(tournament.updatedAt),
    lastModified: new Date(tournament.updatedAt),
    summary: title.join(': '),
    location: place.join(', ') || null,
    description: facts.join('\n') || null,
    status: disruption ? STATUSES[disruption] : ICalEventStatus.CONFIRMED,
    transparency: ICalEventTransparency.TRANSPARENT,
    url: `${origin}/app${tournamentLink(id)}`,
  };
}

/** Each listing's lines, kept until the listing is replaced. */
const written = new WeakMap<Listing, { origin: string; lines: string }>();

function eventLines(context: Context, listing: Listing, origin: string): string {
  const kept = written.get(listing);
  if (kept?.origin === origin) return kept.lines;
  const { tournament } = listing;
  const events = [eventFor(tournament, editCount(context, tournament.id), origin)];
  const text = ical({ events }).toString();
  const lines = text.slice(text.indexOf('BEGIN:VEVENT'), -CLOSING.length);
  written.set(listing, { origin, lines });
  return lines;
}

/** iCalendar text. A tournament keeps its UID, so a calendar app updates it in place. */
export async function calendarText(
  context: Context,
  listings: Listing[],
  origin: string,
): Promise<string> {
  const calendar = ical({
    name: 'Squash tournaments',
    prodId: { company: 'Squash Social', product: 'Tournament calendar' },
    ttl: REFRESH_SECONDS,
  });
  if (listings.length > MAX_FEED_EVENTS) {
    calendar.description(
      `The first ${MAX_FEED_EVENTS} of ${listings.length} tournaments. Narrow the filter to see the rest.`,
    );
  }
  const opening = calendar.toString().slice(0, -CLOSING.length);
  const events: string[] = [];
  for (const batch of inBatches(listings.slice(0, MAX_FEED_EVENTS), EVENTS_PER_TURN)) {
    events.push(...batch.map((listing) => eventLines(context, listing, origin)));
    await nextTurn();
  }
  return `${opening}${events.join('')}${CLOSING}\r\n`;
}
