import { useSession } from '../../context/session';
import { useRecentOpponents } from '../matches';
import { usePhoneMatches } from './hooks';
import type { CourtPlayer, PhoneMatch } from './phoneMatch';

/** Whoever is on court until the marker says. */
export const UNNAMED_PLAYERS: PhoneMatch['players'] = {
  A: { name: 'Player A', userId: null },
  B: { name: 'Player B', userId: null },
};

export const isUnnamed = ({ name, userId }: CourtPlayer): boolean =>
  !userId && Object.values(UNNAMED_PLAYERS).some((unnamed) => unnamed.name === name);

export const identityOf = ({ userId, name }: CourtPlayer): string => userId ?? name.toLowerCase();

/** Everyone who can be chosen with no signal: yourself, then people marked here or played lately. */
export function useKnownPlayers(): CourtPlayer[] {
  const { user } = useSession();
  const opponents = useRecentOpponents().data?.items ?? [];
  const marked = usePhoneMatches()
    .filter(({ ownerId }) => !ownerId || ownerId === user?.id)
    .flatMap(({ players }) => [players.A, players.B]);
  const member = ({ id, name }: { id: string; name: string }): CourtPlayer => ({
    name,
    userId: id,
  });
  const players = [...(user?.complete ? [member(user)] : []), ...marked, ...opponents.map(member)];
  const named = players.filter((player) => !isUnnamed(player));
  return [...new Map(named.map((player) => [identityOf(player), player])).values()];
}
