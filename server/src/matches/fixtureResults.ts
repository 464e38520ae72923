import { ANSWER_DAYS, type FixtureRef } from '@squash/core/matches/match';
import type { TypedResult } from '@squash/core/matches/result';
import { DEFAULT_FORMAT } from '@squash/core/scoring/format';
import type { Context } from '../platform/context';
import { found } from '../platform/refusal';
import { dayFor } from './accountChecks';
import { closeDisputes } from './disputes';
import {
  acceptedStatus,
  fixtureColumns,
  matchOfFixture,
  openFixture,
  samePlayers,
  type OpenFixture,
} from './fixtures';
import { addMatch, changeMatch, holdsResult, possibleResult } from './lifecycle';
import { alertAbout, otherPlayers } from './matchAlerts';
import { oversees, type Actor } from './permissions';
import type { MatchRow } from './tables';

export interface FixtureEntry {
  /** In the fixture's order of players. An impossible one is refused with the game and the reason. */
  result: TypedResult;
  /** Null for an import or a feed. The area has checked that this person may enter results. */
  by: Actor | null;
}

/** Tells both players of a result that has begun to count without their confirmation. */
export async function announceResult(
  context: Context,
  row: MatchRow,
  actorId: string | null,
): Promise<void> {
  if (row.status !== 'confirmed') return;
  const verb = row.marked && actorId === row.enteredBy ? 'marked' : 'entered';
  await alertAbout(context, row, {
    kind: 'match_confirmed',
    actorId,
    to: row.marked ? [row.playerAId, row.playerBId] : otherPlayers(row, actorId),
    text: (name, result) =>
      `${name} ${verb} your match: ${result}. You can dispute it within ${ANSWER_DAYS} days.`,
  });
}

async function saveResult(
  context: Context,
  fixture: OpenFixture,
  entry: FixtureEntry,
): Promise<MatchRow> {
  const { by } = entry;
  const enteredBy = by?.id ?? null;
  const entered = { ...fixtureColumns(fixture), ...possibleResult(entry.result, fixture.bestOf) };
  const existing = await matchOfFixture(context, fixture);
  if (existing && holdsResult(existing, entered) && samePlayers(existing, entered)) return existing;

  let row: MatchRow;
  if (existing) {
    const staysDisputed = existing.status === 'disputed' && !(by && oversees(existing, by));
    if (!staysDisputed) await closeDisputes(context, existing.id);
    const status = staysDisputed ? 'disputed' : acceptedStatus(fixture);
    row = await changeMatch(
      context,
      { row: existing, fixture },
      { ...entered, status, confirmBy: null },
    );
  } else {
    const date = fixture.date ?? (await dayFor(context, enteredBy, context.clock.now()));
    const format = { ...DEFAULT_FORMAT, bestOf: fixture.bestOf };
    const status = acceptedStatus(fixture);
    row = await addMatch(
      context,
      { source: 'manual', ...entered, status, date, format, enteredBy },
      fixture,
    );
  }
  await announceResult(context, row, enteredBy);
  return row;
}

/** Enters or corrects a fixture's result, and gives the ID of its match. The same result again changes nothing. */
export function enterFixtureResult(
  context: Context,
  ref: FixtureRef,
  entry: FixtureEntry,
): Promise<string> {
  return context.transaction(async (context) => {
    const fixture = found(await openFixture(context, ref), 'Fixture');
    return (await saveResult(context, fixture, entry)).id;
  });
}

/** Makes a held result count. One that is missing, disputed or counted already is left alone. */
export function confirmFixtureResult(context: Context, ref: FixtureRef): Promise<void> {
  return context.transaction(async (context) => {
    const fixture = await openFixture(context, ref);
    const row = await matchOfFixture(context, ref);
    if (row?.status !== 'pending') return;
    await announceResult(
      context,
      await changeMatch(context, { row, fixture }, { status: 'confirmed' }),
      row.enteredBy,
    );
  });
}

/** Takes a fixture's result, if it has one, out of history and ratings. The fixture may be gone. */
export function removeFixtureResult(context: Context, ref: FixtureRef): Promise<void> {
  return context.transaction(async (context) => {
    const fixture = await openFixture(context, ref);
    const row = await matchOfFixture(context, ref);
    if (!row) return;
    await closeDisputes(context, row.id);
    await changeMatch(context, { row, fixture }, { status: 'withdrawn' });
  });
}
