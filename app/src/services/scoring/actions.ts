import { matchesApi } from '@squash/core/matches/api';
import type { TimerKind } from '@squash/core/scoring/timers';
import { callApi } from '../../api/client';
import { credentials } from '../../api/credentials';
import { newId } from '../../api/newId';
import { finalised, newMatch, withMark, withPlayers, type Mark } from './marking';
import { matchStore, uploadQueue } from './phone';
import type { MatchSetUp, PhoneMatch } from './phoneMatch';
import { isDelivered } from './uploadState';

const currentUserId = (): string | null => credentials.get()?.userId ?? null;

/** Returns the new match's ID. */
export function startMatch(setUp: MatchSetUp): string {
  const match = newMatch(newId(), setUp, currentUserId(), Date.now());
  matchStore.add(match);
  return match.id;
}

function isOpenFor({ fixture, players }: MatchSetUp, match: PhoneMatch): boolean {
  if (!fixture || match.fixture?.id !== fixture.id) return false;
  const closed = match.finalisedAt && (isDelivered(match) || match.receipt.problem);
  const samePlayers =
    match.players.A.name === players.A.name && match.players.B.name === players.B.name;
  return !closed && match.ownerId === currentUserId() && (samePlayers || match.events.length > 0);
}

/** The ID of the match that this phone has begun for the fixture, or else of a new one. */
export async function resumeOrStartMatch(setUp: MatchSetUp): Promise<string> {
  await matchStore.settled();
  return matchStore.all().find((match) => isOpenFor(setUp, match))?.id ?? startMatch(setUp);
}

/** False if the tap was not allowed, and so changed nothing. */
export const markEvent = (id: string, mark: Mark): boolean =>
  matchStore.edit(id, (match) => withMark(match, mark, Date.now()));

export function setTimer(id: string, kind: TimerKind | null): void {
  matchStore.edit(id, (match) => ({ ...match, timer: kind && { kind, startedAt: Date.now() } }));
}

export function correctPlayers(id: string, players: PhoneMatch['players']): void {
  if (matchStore.edit(id, (match) => withPlayers(match, players))) uploadQueue.retry(id);
}

/** Also offers a refused or disputed log again, so that the server has the finished version. */
export function finaliseMatch(id: string): void {
  if (matchStore.edit(id, (match) => finalised(match, Date.now()))) uploadQueue.retry(id);
}

export function leaveUnfinished(id: string): void {
  matchStore.edit(id, (match) => ({ ...match, leftUnfinished: true, timer: null }));
}

/** Makes the signed-in account the owner of matches that were marked signed out. */
export function acceptMatches(ids: string[]): void {
  for (const id of ids) {
    matchStore.edit(id, (match) =>
      match.ownerId ? match : { ...match, ownerId: currentUserId() },
    );
  }
}

export async function discardMatch({ id, ownerId, receipt }: PhoneMatch): Promise<void> {
  await matchStore.remove(id);
  if (receipt.status !== 'live' || ownerId !== currentUserId()) return;
  // A courtesy to anyone watching. The match is gone from the phone whether or not it arrives.
  callApi(matchesApi.leaveUnfinished, { params: { id } }).catch(() => undefined);
}
