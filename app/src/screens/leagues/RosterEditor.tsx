import type { PlayerSummary } from '@squash/core/accounts/profile';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { PlayerSheet } from '../../components/fields/PlayerField';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { Text } from '../../components/Text';

interface RosterEditorProps {
  players: PlayerSummary[];
  onChange: (players: PlayerSummary[]) => void;
}

export function RosterEditor({ players, onChange }: RosterEditorProps): ReactNode {
  const [adding, setAdding] = useState(false);
  const ids = players.map(({ id }) => id);
  const without = ({ id }: PlayerSummary): PlayerSummary[] =>
    players.filter((other) => other.id !== id);
  const move = (player: PlayerSummary, place: number): void => {
    const others = without(player);
    onChange([...others.slice(0, place), player, ...others.slice(place)]);
  };
  return (
    <>
      {players.map((player, place) => (
        <Row key={player.id} gap="xs">
          <Text variant="mono" tone="accent">
            {place + 1}.
          </Text>
          <Column grow>
            <Text>{player.name}</Text>
          </Column>
          <IconButton
            icon="arrow-up"
            label={`Move ${player.name} up`}
            disabled={place === 0}
            onPress={() => move(player, place - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${player.name} down`}
            disabled={place === players.length - 1}
            onPress={() => move(player, place + 1)}
          />
          <IconButton
            icon="close"
            label={`Remove ${player.name}`}
            onPress={() => onChange(without(player))}
          />
        </Row>
      ))}
      <Button
        kind="outline"
        icon="person-add-outline"
        label="Add players"
        onPress={() => setAdding(true)}
      />
      {adding && (
        <PlayerSheet
          multiple
          title="Add players"
          selected={ids}
          onPick={(player) =>
            onChange(ids.includes(player.id) ? without(player) : [...players, player])
          }
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
