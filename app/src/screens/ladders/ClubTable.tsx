import type { ReactNode } from 'react';
import { PagedList } from '../../components/PagedList';
import { useClubTable } from '../../services/ladders';
import { RankedRow } from '../rankings/RankedRow';
import type { ClubViewProps } from './clubView';

export function ClubTable({ clubId, header }: ClubViewProps): ReactNode {
  return (
    <PagedList
      query={useClubTable(clubId)}
      keyOf={({ player }) => player.id}
      renderItem={(entry) => <RankedRow entry={entry} />}
      header={header}
      empty={{
        icon: 'podium-outline',
        title: 'No members to rank yet',
        message: 'Players aged 18 and over appear here once this is one of their home clubs.',
      }}
    />
  );
}
