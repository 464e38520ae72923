import { objectionTo } from '@squash/core/leagues/permissions';
import type { TieDetail } from '@squash/core/leagues/tie';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { PlayerSheet } from '../../components/fields/PlayerField';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { ErrorText } from '../../components/states';
import { Text } from '../../components/Text';
import { useTieChange, useViewer } from '../../services/leagues';
import { nameIn } from './leagueWording';

export function Referees({ tie }: { tie: TieDetail }): ReactNode {
  const { refereeIds } = tie;
  const mayName = !objectionTo.nameReferees(tie, useViewer());
  const naming = useTieChange('nameReferees');
  const [choosing, setChoosing] = useState(false);
  const save = (refereeIds: string[]): void =>
    naming.mutate({ params: { id: tie.id }, body: { refereeIds } });
  if (!mayName && refereeIds.length === 0) return null;
  return (
    <Section
      title="Referees"
      action={
        mayName && (
          <Button
            kind="link"
            label="Name a referee"
            busy={naming.isPending}
            onPress={() => setChoosing(true)}
          />
        )
      }
    >
      {refereeIds.length === 0 && (
        <Text variant="small" tone="quiet">
          Captains, the organiser and the referees they name can mark rubbers.
        </Text>
      )}
      {refereeIds.map((id) => (
        <ListRow
          key={id}
          icon="clipboard-outline"
          title={nameIn(tie, id)}
          trailing={
            mayName && (
              <IconButton
                icon="close"
                label={`Remove ${nameIn(tie, id)} as referee`}
                disabled={naming.isPending}
                onPress={() => save(refereeIds.filter((other) => other !== id))}
              />
            )
          }
        />
      ))}
      <ErrorText error={naming.error} />
      {choosing && (
        <PlayerSheet
          title="Referee"
          exclude={refereeIds}
          onPick={({ id }) => save([...refereeIds, id])}
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
}
