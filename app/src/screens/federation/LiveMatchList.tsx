import type { DrawMatch } from '@squash/core/draws/drawMatch';
import type { ReactNode } from 'react';
import { PagedList, type ListSource } from '../../components/PagedList';
import type { EmptyStateProps } from '../../components/states';
import { useLiveTournaments } from '../../services/live';
import { DrawMatchCard } from '../draws/DrawMatchCard';

interface LiveMatchListProps {
  query: ListSource<DrawMatch>;
  header: ReactNode;
  empty: EmptyStateProps;
}

/** Matches from several tournaments, with their scores as they change. */
export function LiveMatchList(list: LiveMatchListProps): ReactNode {
  const unfinished = list.query.items.filter(({ status }) => status !== 'done');
  useLiveTournaments(unfinished.map(({ tournamentId }) => tournamentId));
  return (
    <PagedList {...list} renderItem={(match) => <DrawMatchCard match={match} showTournament />} />
  );
}
