import { opponentOf, PLAYER_KEYS, type PlayerKey } from '@squash/core/scoring/format';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useInputLook } from '../../components/TextBox';
import { identityOf, isUnnamed } from '../../services/scoring/knownPlayers';
import type { CourtPlayer, PhoneMatch } from '../../services/scoring/phoneMatch';
import { space } from '../../theme/theme';
import { PlayerChooser } from './PlayerChooser';

interface PlayerFieldsProps {
  players: PhoneMatch['players'];
  onChange: (players: PhoneMatch['players']) => void;
}

function standingOf(player: CourtPlayer): string {
  if (isUnnamed(player)) return 'Tap to name';
  return player.userId ? 'Member' : 'Guest';
}

/** The two players, side by side as on the console. Choosing the opponent swaps the two. */
export function PlayerFields({ players, onChange }: PlayerFieldsProps): ReactNode {
  const [choosing, setChoosing] = useState<PlayerKey | null>(null);
  const look = useInputLook();

  const choose = (key: PlayerKey, player: CourtPlayer): void => {
    const other = opponentOf(key);
    const swapped = identityOf(player) === identityOf(players[other]);
    onChange({ ...players, [key]: player, ...(swapped && { [other]: players[key] }) });
    setChoosing(null);
  };

  return (
    <Row>
      {PLAYER_KEYS.map((key) => (
        <Tappable
          key={key}
          aria-label={`Choose player ${key}, now ${players[key].name}. ${standingOf(players[key])}`}
          onPress={() => setChoosing(key)}
          style={[look, styles.field]}
        >
          <Text variant="strong" numberOfLines={2}>
            {players[key].name}
          </Text>
          <Text variant="small" tone="quiet">
            {standingOf(players[key])}
          </Text>
        </Tappable>
      ))}
      {choosing && (
        <PlayerChooser
          title={`Player ${choosing}`}
          onChoose={(player) => choose(choosing, player)}
          onClose={() => setChoosing(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', paddingVertical: space.sm },
});
