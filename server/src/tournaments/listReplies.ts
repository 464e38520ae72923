import type { PageQuery } from '@squash/core/api/paging';
import { type CalendarFilter, MAX_SEASON_SIZE } from '@squash/core/tournaments/api';
import {
  byCalendarOrder,
  type Listing,
  NO_FILTER,
  toListing,
  type Viewpoint,
} from '@squash/core/tournaments/filter';
import { statusOn } from '@squash/core/tournaments/status';
import type { TournamentStatus } from '@squash/core/tournaments/tournament';
import { Refusal } from '../platform/refusal';
import { type CalendarIndex, firstPlace } from './calendarIndex';

/** Each listing's JSON after a comma, kept until the listing is replaced or its status moves on. */
const serialised = new WeakMap<Listing, { status: TournamentStatus; bytes: Buffer }>();
const CLOSING = Buffer.from(']}');

function bytesOf(listing: Listing, now: number): Buffer {
  const status = statusOn(listing, now);
  const kept = serialised.get(listing);
  if (kept?.status === status) return kept.bytes;
  const bytes = Buffer.from(`,${JSON.stringify({ ...listing.tournament, status })}`);
  serialised.set(listing, { status, bytes });
  return bytes;
}

/** The JSON of `{...fields, items}`. */
function jsonWithItems(fields: object, listings: Listing[], now: number): Buffer {
  const opening = Buffer.from(`${JSON.stringify(fields).slice(0, -1)},"items":[`);
  const items = listings.map((listing, place) =>
    place === 0 ? bytesOf(listing, now).subarray(1) : bytesOf(listing, now),
  );
  return Buffer.concat([opening, ...items, CLOSING]);
}

/** A place in the order, not an offset: edits between two pages neither repeat nor skip others. */
const cursorAt = ({ tournament: { id, startDate, name } }: Listing): string =>
  Buffer.from(`${id} ${startDate} ${name}`).toString('base64url');

function listingAt(calendar: CalendarIndex, cursor: string): Listing {
  const text = Buffer.from(cursor, 'base64url').toString();
  const [, id = '', startDate = '', name = ''] = /^(\S+) (\d{4}-\d\d-\d\d) (.*)$/s.exec(text) ?? [];
  const listing = calendar.get(id);
  if (!listing) throw new Refusal(400, 'That cursor is not one from this list');
  return toListing({ ...listing.tournament, startDate, name });
}

export function pageJson(
  calendar: CalendarIndex,
  query: CalendarFilter & PageQuery,
  viewpoint: Viewpoint,
): Buffer {
  const matches = calendar.search(query, viewpoint);
  let start = 0;
  if (query.cursor) {
    const previous = listingAt(calendar, query.cursor);
    const direction = query.past ? -1 : 1;
    start = firstPlace(matches, (listing) => direction * byCalendarOrder(listing, previous) > 0);
  }
  const end = start + query.limit;
  const last = end < matches.length ? matches[end - 1] : undefined;
  const fields = { total: matches.length, nextCursor: last ? cursorAt(last) : null };
  return jsonWithItems(fields, matches.slice(start, end), viewpoint.now);
}

export function seasonJson(calendar: CalendarIndex, now: Date): Buffer {
  const ahead = calendar.search(NO_FILTER, { now: now.getTime(), watched: new Set() });
  const fields = { now: now.toISOString(), complete: ahead.length <= MAX_SEASON_SIZE };
  return jsonWithItems(fields, ahead.slice(0, MAX_SEASON_SIZE), now.getTime());
}
