import { and, eq, gt } from 'drizzle-orm';
import type { MatchEntry } from '@squash/core/matches/api';
import { ANSWER_DAYS, type FixtureRef } from '@squash/core/matches/match';
import { swapPlayers, type FinalResult } from '@squash/core/matches/result';
import { DEFAULT_FORMAT } from '@squash/core/scoring/format';
import type { Context } from '../platform/context';
import { found, Refusal } from '../platform/refusal';
import { takeTurn } from '../platform/sql';
import { clubs } from '../venues/tables';
import { dayFor, mayName } from './accountChecks';
import { closeDisputes } from './disputes';
import { fixtureColumns, matchOfFixture, openFixture, type OpenFixture } from './fixtures';
import {
  addMatch,
  changeMatch,
  findMatch,
  holdsResult,
  lockMatch,
  possibleResult,
} from './lifecycle';
import { alertAbout, otherPlayers } from './matchAlerts';
import { plays, requireAllowed, type Actor } from './permissions';
import { matches, type MatchRow } from './tables';

const MAX_WAITING = 50;

const waitingFrom = ({ db, clock }: Context, userId: string): Promise<MatchRow[]> =>
  db
    .select()
    .from(matches)
    .where(
      and(
        eq(matches.enteredBy, userId),
        eq(matches.status, 'pending'),
        gt(matches.confirmBy, clock.now()),
      ),
    );

async function checkEntry(
  context: Context,
  user: Actor,
  entry: MatchEntry,
  result: FinalResult,
): Promise<void> {
  const { opponentId, date, venueId } = entry;
  if (opponentId === user.id) throw new Refusal(400, 'Choose an opponent other than yourself');
  if (!(await mayName(context, user.id, [opponentId])))
    throw new Refusal(404, 'Opponent not found');
  // The day of grace is for someone who plays east of their home city.
  if (date > (await dayFor(context, user.id, context.clock.daysFromNow(1)))) {
    throw new Refusal(400, 'The date of a match cannot be in the future');
  }
  if (venueId && (await context.db.$count(clubs, eq(clubs.id, venueId))) === 0) {
    throw new Refusal(404, 'Venue not found');
  }
  if ((await waitingFrom(context, user.id)).length >= MAX_WAITING) {
    throw new Refusal(429, `Up to ${MAX_WAITING} of your results can wait for confirmation`);
  }
  const theirs = await waitingFrom(context, opponentId);
  if (
    theirs.some(
      (row) =>
        row.playerBId === user.id && row.date === date && holdsResult(row, swapPlayers(result)),
    )
  ) {
    throw new Refusal(
      409,
      'Your opponent has recorded this match. Confirm it in your match history.',
    );
  }
}

async function openOwnFixture(
  context: Context,
  ref: FixtureRef,
  playerIds: string[],
): Promise<OpenFixture> {
  const fixture = found(await openFixture(context, ref), 'Fixture');
  const drawn = [fixture.playerA.userId, fixture.playerB.userId];
  if (!playerIds.every((id) => drawn.includes(id)))
    throw new Refusal(403, 'This fixture is between other players');
  if (await matchOfFixture(context, fixture))
    throw new Refusal(409, 'This fixture has a result already');
  if (!fixture.playersMayRecord)
    throw new Refusal(403, 'Players cannot record the result of this fixture');
  return fixture;
}

/** The caller is A, unless a fixture has them as B. */
export function recordMatch(context: Context, user: Actor, entry: MatchEntry): Promise<MatchRow> {
  return context.transaction(async (context) => {
    const { id, opponentId, date, venueId } = entry;
    await takeTurn(context, `recording:${user.id}`);
    const repeated = id && (await findMatch(context, id));
    if (repeated) {
      if (repeated.enteredBy === user.id && repeated.confirmBy) return repeated;
      throw new Refusal(409, 'Another match has this ID');
    }

    const fixture = entry.fixture
      ? await openOwnFixture(context, entry.fixture, [user.id, opponentId])
      : null;
    const bestOf = fixture?.bestOf ?? entry.bestOf;
    const result = possibleResult(entry, bestOf);
    await checkEntry(context, user, entry, result);
    const row = await addMatch(
      context,
      {
        id,
        source: 'manual',
        status: 'pending',
        date,
        venueId,
        playerAId: user.id,
        playerBId: opponentId,
        format: { ...DEFAULT_FORMAT, bestOf },
        ...(fixture && fixtureColumns(fixture)),
        ...(fixture?.playerB.userId === user.id ? swapPlayers(result) : result),
        enteredBy: user.id,
        confirmBy: context.clock.daysFromNow(ANSWER_DAYS),
      },
      fixture,
    );
    await alertAbout(context, row, {
      kind: 'match_to_confirm',
      actorId: user.id,
      to: [opponentId],
      text: (name, result) =>
        `${name} recorded your match: ${result}. Confirm or dispute it within ${ANSWER_DAYS} days.`,
    });
    return row;
  });
}

export function confirmMatch(context: Context, user: Actor, id: string): Promise<MatchRow> {
  return context.transaction(async (context) => {
    const locked = await lockMatch(context, id);
    if (locked.row.status === 'confirmed' && plays(locked.row, user)) return locked.row;
    requireAllowed('confirm', locked.row, user, context.clock.now());
    const row = await changeMatch(context, locked, { status: 'confirmed' });
    await alertAbout(context, row, {
      kind: 'match_confirmed',
      actorId: user.id,
      to: otherPlayers(row, user.id),
      text: (name, result) => `${name} confirmed your match: ${result}.`,
    });
    return row;
  });
}

export function withdrawMatch(context: Context, user: Actor, id: string): Promise<MatchRow> {
  return context.transaction(async (context) => {
    const locked = await lockMatch(context, id);
    if (locked.row.status === 'withdrawn' && locked.row.enteredBy === user.id) return locked.row;
    requireAllowed('withdraw', locked.row, user, context.clock.now());
    await closeDisputes(context, id);
    return changeMatch(context, locked, { status: 'withdrawn' });
  });
}
