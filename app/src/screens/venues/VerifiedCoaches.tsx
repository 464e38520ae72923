import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { PlayerSheet } from '../../components/fields/PlayerField';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { useVerifiedCoaches } from '../../services/venues';
import { PersonRow } from './PersonRow';
import { useCoachBadge } from './useCoachBadge';

export default function VerifiedCoaches(): ReactNode {
  const coaches = useVerifiedCoaches();
  const setBadge = useCoachBadge();
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <PagedList
        query={coaches}
        empty={{
          icon: 'ribbon-outline',
          title: 'No verified coaches yet',
          message: 'A verified coach has a badge, and is listed on the pages of their home clubs.',
        }}
        renderItem={(coach) => (
          <Card>
            <PersonRow
              player={coach}
              detail={coach.city}
              action={
                <IconButton
                  icon="close-circle-outline"
                  label={`Remove the badge of ${coach.name}`}
                  onPress={() => void setBadge(coach, false)}
                />
              }
            />
          </Card>
        )}
        footer={<Button label="Verify a coach" onPress={() => setChoosing(true)} />}
      />
      {choosing && (
        <PlayerSheet
          title="Verify a coach"
          exclude={coaches.items.map(({ id }) => id)}
          onPick={(player) => void setBadge(player, true)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
