import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { LEVEL_LABELS } from '../../components/levels';
import { PagedList } from '../../components/PagedList';
import { useClubPeople } from '../../services/venues';
import { PlayerLink } from '../players/PlayerLink';

const NOBODY = {
  members: {
    icon: 'people-outline',
    title: 'No members to show',
    message: 'Players appear here when they make this a home club.',
  },
  coaches: {
    icon: 'ribbon-outline',
    title: 'No verified coaches here',
    message: 'Do you coach here? Ask for the badge through Support.',
  },
} as const;

interface ClubPeopleProps {
  clubId: string;
  which: keyof typeof NOBODY;
  header: ReactNode;
}

export function ClubPeople({ clubId, which, header }: ClubPeopleProps): ReactNode {
  return (
    <PagedList
      query={useClubPeople(clubId, which)}
      header={header}
      empty={NOBODY[which]}
      renderItem={(member) => (
        <Card>
          <PlayerLink player={member} detail={LEVEL_LABELS[member.level]} />
        </Card>
      )}
    />
  );
}
