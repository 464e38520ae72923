import type { ReactNode } from 'react';
import { PagedList } from '../../components/PagedList';
import { useDisputedMatches } from '../../services/matches';
import { MatchCard } from './MatchCard';

export default function DisputeList(): ReactNode {
  return (
    <PagedList
      query={useDisputedMatches()}
      renderItem={(match) => <MatchCard match={match} />}
      empty={{
        icon: 'flag-outline',
        title: 'No disputes to settle',
        message: 'A contested result waits here until it is decided.',
      }}
    />
  );
}
