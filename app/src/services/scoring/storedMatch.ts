import { fixtureRef, matchStatus } from '@squash/core/matches/match';
import { rallyEvent } from '@squash/core/scoring/events';
import { matchFormat, playerKey } from '@squash/core/scoring/format';
import { courtTimer } from '@squash/core/scoring/timers';
import { z } from 'zod';
import type { PhoneMatch } from './phoneMatch';

export const MATCH_KEY_PREFIX = 'scoring.match.';

const player = z.object({ name: z.string(), userId: z.string().nullable() });

/** Phones hold matches in this form. Changing it takes a new version, read alongside this one. */
const version1 = z.object({
  version: z.literal(1),
  id: z.string(),
  createdAt: z.string(),
  ownerId: z.string().nullable(),
  players: z.object({ A: player, B: player }),
  format: matchFormat,
  firstServer: playerKey,
  label: z.string().nullable(),
  fixture: fixtureRef.nullable(),
  stamp: z.int(),
  revision: z.int(),
  events: z.array(rallyEvent),
  finalisedAt: z.string().nullable(),
  leftUnfinished: z.boolean(),
  timer: courtTimer.nullable(),
  receipt: z.object({
    stamp: z.int(),
    revision: z.int(),
    eventCount: z.int(),
    status: matchStatus.nullable(),
    ratingChange: z.object({ a: z.number(), b: z.number() }).nullable(),
    problem: z.object({ kind: z.enum(['disputed', 'refused']), reason: z.string() }).nullable(),
  }),
});

export function encodeMatch(match: PhoneMatch): string {
  const { eventCount } = match.receipt;
  const events = match.events.map((event) => ({ ...event, synced: event.seq <= eventCount }));
  return JSON.stringify({ version: 1, ...match, events });
}

/** Null for text that is damaged, or that a later release wrote. */
export function decodeMatch(text: string): PhoneMatch | null {
  try {
    const { version, ...match } = version1.parse(JSON.parse(text));
    return match;
  } catch {
    return null;
  }
}
