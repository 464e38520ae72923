import { isDeepStrictEqual } from 'node:util';
import { matchRoom, matchStatusChanged, type MatchSetup } from '@squash/core/matches/api';
import type { PlayerChoice } from '@squash/core/matches/match';
import { dayFor, mayName } from '../matches/accountChecks';
import {
  fixtureColumns,
  openFixture,
  playerColumns,
  samePlayers,
  type FixturePlayer,
  type OpenFixture,
  type PlayerColumns,
} from '../matches/fixtures';
import {
  addMatch,
  changeMatch,
  findMatch,
  isBeingMarked,
  type LockedMatch,
} from '../matches/lifecycle';
import type { MatchRow } from '../matches/tables';
import type { Caller, Context } from '../platform/context';
import { broadcast } from '../platform/realtime';
import { Refusal } from '../platform/refusal';
import { takeTurn } from '../platform/sql';
import { readLog } from './eventLog';
import { lockOwnMatch, scoreOfLog, unacceptable } from './ownMatch';

const asPlayer = (choice: PlayerChoice): FixturePlayer => ({ userId: null, name: '', ...choice });

const chosenPlayers = ({ playerA, playerB }: MatchSetup): PlayerColumns =>
  playerColumns(asPlayer(playerA), asPlayer(playerB));

const names = (choice: PlayerChoice, player: FixturePlayer): boolean =>
  'userId' in choice ? choice.userId === player.userId : choice.name === player.name.trim();

export async function requireMarkable(
  context: Context,
  user: Caller,
  fixture: OpenFixture | null,
): Promise<OpenFixture> {
  if (!fixture) throw unacceptable('This fixture no longer exists, or its players are not decided');
  if (!user.staff && !(await fixture.rules.mayMark(context, user, fixture.id))) {
    throw new Refusal(
      403,
      'Only the organiser, the captains or a referee they named can mark this match',
    );
  }
  return fixture;
}

function requireAsScheduled({ playerA, playerB, format }: MatchSetup, fixture: OpenFixture): void {
  if (!names(playerA, fixture.playerA) || !names(playerB, fixture.playerB)) {
    throw unacceptable(
      `This fixture is ${fixture.playerA.name} v ${fixture.playerB.name}, in that order`,
    );
  }
  if (format.bestOf !== fixture.bestOf)
    throw unacceptable(`This fixture is best of ${fixture.bestOf}`);
  if (format.nextGameServer !== (fixture.nextGameServer ?? format.nextGameServer)) {
    throw unacceptable(
      `In this fixture the ${fixture.nextGameServer} of a game serves first in the next`,
    );
  }
}

async function checkedPlayers(
  context: Context,
  user: Caller,
  setup: MatchSetup,
  fixture: OpenFixture | null,
): Promise<PlayerColumns> {
  if (setup.fixture) {
    const scheduled = await requireMarkable(context, user, fixture);
    requireAsScheduled(setup, scheduled);
    return fixtureColumns(scheduled);
  }
  const players = chosenPlayers(setup);
  const accounts = [players.playerAId, players.playerBId].filter((id) => id !== null);
  if (new Set(accounts).size < accounts.length)
    throw unacceptable('A match needs two different players');
  if (!(await mayName(context, user.id, accounts))) {
    throw unacceptable(
      'One of the players was not found. Choose them again, or enter them as a guest.',
    );
  }
  return players;
}

async function startMatch(
  context: Context,
  user: Caller,
  id: string,
  setup: MatchSetup,
): Promise<MatchRow> {
  const { format, firstServer, revision } = setup;
  const fixture = setup.fixture ? await openFixture(context, setup.fixture) : null;
  return addMatch(
    context,
    {
      id,
      source: 'console',
      status: 'live',
      marked: true,
      date: await dayFor(context, user.id, context.clock.now()),
      enteredBy: user.id,
      format,
      firstServer,
      revision,
      ...(await checkedPlayers(context, user, setup, fixture)),
      ...scoreOfLog(setup, []),
    },
    fixture,
  );
}

async function correctSetup(
  context: Context,
  user: Caller,
  locked: LockedMatch,
  setup: MatchSetup,
): Promise<MatchRow> {
  const { row, fixture } = locked;
  const { format, firstServer, revision = row.revision } = setup;
  if (revision < row.revision) return row;
  if ((setup.fixture?.id.toLowerCase() ?? null) !== row.fixtureId) {
    throw unacceptable('A match cannot be moved to another fixture');
  }
  if (!isBeingMarked(row)) {
    // A fixture's players are the organiser's to change, so only a friendly's are compared.
    const asStored = row.fixtureId !== null || samePlayers(row, chosenPlayers(setup));
    if (asStored && firstServer === row.firstServer && isDeepStrictEqual(format, row.format))
      return row;
    throw unacceptable('This match is finalised, so its players and format can no longer change');
  }
  const players = await checkedPlayers(context, user, setup, fixture);
  const score = scoreOfLog(setup, await readLog(context, row.id));
  const corrected = await changeMatch(context, locked, {
    ...players,
    ...score,
    format,
    firstServer,
    revision,
  });
  broadcast(context, matchRoom(row.id), matchStatusChanged, {
    matchId: row.id,
    status: row.status,
  });
  return corrected;
}

export function setUpMatch(
  context: Context,
  user: Caller,
  id: string,
  setup: MatchSetup,
): Promise<MatchRow> {
  return context.transaction(async (context) => {
    // There is no row to lock yet when two copies of the first request arrive together.
    await takeTurn(context, `match:${id.toLowerCase()}`);
    if (!(await findMatch(context, id))) return startMatch(context, user, id, setup);
    return correctSetup(context, user, await lockOwnMatch(context, user, id), setup);
  });
}
