import type { FollowedMatchesQuery } from '@squash/core/federation/api';
import type { ReactNode } from 'react';
import { useFollowedMatches } from '../../services/federation';
import { LiveMatchList } from './LiveMatchList';

interface FollowedMatchesProps {
  show: FollowedMatchesQuery['show'];
  header: ReactNode;
  onFind: () => void;
}

export function FollowedMatches({ show, header, onFind }: FollowedMatchesProps): ReactNode {
  return (
    <LiveMatchList
      query={useFollowedMatches(show)}
      header={header}
      empty={{
        icon: 'eye-outline',
        title: show === 'coming' ? 'No matches coming up' : 'No results yet',
        message: 'Follow federation players to see their matches here and be told of results.',
        action: { label: 'Find players', onPress: onFind },
      }}
    />
  );
}
