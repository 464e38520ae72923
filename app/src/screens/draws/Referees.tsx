import { useState, type ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { PlayerSheet } from '../../components/fields/PlayerField';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { ErrorText, Loaded } from '../../components/states';
import { Text } from '../../components/Text';
import { useDropReferee, useNameReferee, useReferees } from '../../services/drawsOrganiser';

export function Referees({ id }: { id: string }): ReactNode {
  const query = useReferees(id);
  const name = useNameReferee();
  const drop = useDropReferee();
  const [choosing, setChoosing] = useState(false);
  return (
    <Section title="Referees">
      <Text tone="quiet">They can mark this tournament’s matches on the console, as you can.</Text>
      <Loaded query={query} skeletonRows={1}>
        {({ items }) =>
          items.map((referee) => (
            <ListRow
              key={referee.id}
              leading={<Avatar name={referee.name} photoUrl={referee.photoUrl} />}
              title={referee.name}
              trailing={
                <IconButton
                  icon="close"
                  label={`Remove ${referee.name}`}
                  onPress={() => drop.mutate({ params: { id, userId: referee.id } })}
                />
              }
            />
          ))
        }
      </Loaded>
      <Button kind="raised" label="Name a referee" onPress={() => setChoosing(true)} />
      <ErrorText error={name.error ?? drop.error} />
      {choosing && (
        <PlayerSheet
          title="Referee"
          exclude={query.data?.items.map((referee) => referee.id)}
          onPick={(referee) => name.mutate({ params: { id, userId: referee.id } })}
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
}
