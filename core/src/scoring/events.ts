import { z } from 'zod';
import { instant } from '../api/fields';
import { opponentOf, PLAYER_KEYS, playerKey, serviceBox, type PlayerKey } from './format';

/** A long five-game match has about 250 events. */
export const MAX_EVENTS_PER_MATCH = 5000;
export const MAX_EVENTS_PER_UPLOAD = 1000;

/** `point` and `stroke` are for the named player. All the others go against that player. */
const PLAYER_ACTIONS = [
  'point',
  'stroke',
  'noLet',
  'conductWarning',
  'conductStroke',
  'conductGame',
  'conductMatch',
  'retire',
  'walkover',
] as const;
const PLAIN_ACTIONS = ['let', 'serve', 'undo'] as const;

export type PlayerAction = (typeof PLAYER_ACTIONS)[number];
type PlainAction = (typeof PLAIN_ACTIONS)[number];
export type Outcome = `${PlayerAction}${PlayerKey}` | PlainAction;

export type Decision =
  { action: PlayerAction; player: PlayerKey } | { action: PlainAction; player: null };

const DECISIONS = Object.fromEntries([
  ...PLAYER_ACTIONS.flatMap((action) =>
    PLAYER_KEYS.map((player) => [`${action}${player}`, { action, player }]),
  ),
  ...PLAIN_ACTIONS.map((action) => [action, { action, player: null }]),
]) as Record<Outcome, Decision>;

export const OUTCOMES = Object.keys(DECISIONS) as [Outcome, ...Outcome[]];

/** Splits an outcome such as `noLetA` into its action and the player that it names. */
export const decisionOf = (outcome: Outcome): Decision => DECISIONS[outcome];

/** Who won the rally. Null for a let, and for an event that is no rally. */
export function rallyWinner(outcome: Outcome): PlayerKey | null {
  const { action, player } = decisionOf(outcome);
  if (action === 'point' || action === 'stroke') return player;
  return action === 'noLet' ? opponentOf(player) : null;
}

export const isRally = (outcome: Outcome): boolean =>
  outcome === 'let' || rallyWinner(outcome) !== null;

export const rallyEvent = z
  .object({
    seq: z
      .int('An event needs a whole number as its seq')
      .min(1, 'Events are numbered from 1')
      .max(MAX_EVENTS_PER_MATCH, `A match can have up to ${MAX_EVENTS_PER_MATCH} events`),
    outcome: z.enum(OUTCOMES, 'That is not a known outcome'),
    at: instant,
    /** A `serve` event sets these. On any other event they only record who served, from where. */
    server: playerKey.optional(),
    side: serviceBox.optional(),
  })
  .refine(
    ({ outcome, server, side }) => outcome !== 'serve' || (server ?? side) !== undefined,
    'A serve event needs a server or a side',
  );
export type RallyEvent = z.infer<typeof rallyEvent>;

export const eventBatch = z
  .array(rallyEvent, 'Give the events as a list')
  .max(MAX_EVENTS_PER_UPLOAD, `Send up to ${MAX_EVENTS_PER_UPLOAD} events at a time`);
