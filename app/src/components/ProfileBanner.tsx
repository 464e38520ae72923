import type { PlayerSummary } from '@squash/core/accounts/profile';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/theme';
import { Avatar } from './Avatar';
import { Column, Row } from './layout';
import { Pill, SampleTag } from './Pill';
import { Text } from './Text';

interface ProfileBannerProps {
  player: Omit<PlayerSummary, 'id'>;
  /** The line under the name, such as the city. */
  detail: string;
  /** More pills. */
  children?: ReactNode;
}

/** The top of a person's page: a large avatar, the name and badges. */
export function ProfileBanner({ player, detail, children }: ProfileBannerProps): ReactNode {
  return (
    <Column style={styles.banner}>
      <Avatar name={player.name} photoUrl={player.photoUrl} size={96} />
      <Text variant="title" role="heading" aria-level={2} style={styles.centred}>
        {player.name}
      </Text>
      <Text tone="quiet" style={styles.centred}>
        {detail}
      </Text>
      <Row wrap style={styles.pills}>
        {children}
        {player.isCoach && <Pill label="Coach" tone="good" icon="ribbon" />}
        {player.sample && <SampleTag />}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', paddingVertical: space.sm },
  centred: { maxWidth: '100%', textAlign: 'center' },
  pills: { justifyContent: 'center' },
});
