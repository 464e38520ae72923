import type { PlayerSummary } from '@squash/core/accounts/profile';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Column, Row } from '../../components/layout';
import { Pill, SampleTag } from '../../components/Pill';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/navigate';
import { space } from '../../theme/theme';

interface PlayerLinkProps {
  player: PlayerSummary;
  detail: string;
}

/** A player's photo, name and badges, which open their page. */
export function PlayerLink({ player, detail }: PlayerLinkProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Tappable
      onPress={() => navigation.navigate('PlayerPage', { id: player.id })}
      style={styles.link}
    >
      <Avatar name={player.name} photoUrl={player.photoUrl} />
      <Column grow gap="xs">
        <Row wrap>
          <Text variant="strong" style={styles.name}>
            {player.name}
          </Text>
          {player.isCoach && <Pill label="Coach" tone="good" icon="ribbon" />}
          {player.sample && <SampleTag />}
        </Row>
        <Text variant="small" tone="quiet">
          {detail}
        </Text>
      </Column>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flexShrink: 1 },
});
