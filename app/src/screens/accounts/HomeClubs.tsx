import { MAX_HOME_CLUBS, TOO_MANY_HOME_CLUBS } from '@squash/core/accounts/profile';
import type { ClubSummary } from '@squash/core/venues/api';
import { useState, type ReactNode } from 'react';
import { Chip } from '../../components/Chips';
import { ClubSheet } from '../../components/fields/ClubField';
import { Chooser, Field } from '../../components/fields/Field';
import { Row } from '../../components/layout';
import { ErrorText } from '../../components/states';

interface HomeClubsProps {
  initial: ClubSummary[];
  city: string;
  onChange: (clubIds: string[]) => void;
}

export function HomeClubs({ initial, city, onChange }: HomeClubsProps): ReactNode {
  const [clubs, setClubs] = useState(initial);
  const [open, setOpen] = useState(false);
  const [refused, setRefused] = useState(false);

  function toggle(club: ClubSummary): void {
    const others = clubs.filter(({ id }) => id !== club.id);
    const next = others.length < clubs.length ? others : [...clubs, club];
    setRefused(next.length > MAX_HOME_CLUBS);
    if (next.length > MAX_HOME_CLUBS) return;
    setClubs(next);
    onChange(next.map(({ id }) => id));
  }

  const close = (): void => {
    setOpen(false);
    setRefused(false);
  };

  return (
    <Field label="Home clubs">
      <Chooser
        label="Home clubs"
        text={clubs.length > 0 ? `${clubs.length} of ${MAX_HOME_CLUBS} chosen` : null}
        placeholder="Choose where you play"
        onPress={() => setOpen(true)}
      />
      {clubs.length > 0 && (
        <Row wrap gap="xs">
          {clubs.map((club) => (
            <Chip
              key={club.id}
              selected
              role="button"
              aria-label={`Remove ${club.name}`}
              label={club.name}
              icon="close"
              onPress={() => toggle(club)}
            />
          ))}
        </Row>
      )}
      {open && (
        <ClubSheet
          multiple
          title="Home clubs"
          city={city}
          pinned={initial.filter((club) => club.city !== city)}
          selected={clubs.map(({ id }) => id)}
          onPick={toggle}
          onClose={close}
          footer={<ErrorText error={refused ? TOO_MANY_HOME_CLUBS : null} />}
        />
      )}
    </Field>
  );
}
