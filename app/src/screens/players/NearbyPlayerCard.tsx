import type { NearbyPlayer } from '@squash/core/players/api';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout';
import { LEVEL_LABELS } from '../../components/levels';
import { openPath } from '../../navigation/navigate';
import { PlayerLink } from './PlayerLink';
import { activityText } from './wording';

function nextStep({ id, request }: NearbyPlayer): { label: string; path: string } {
  if (!request) return { label: 'Ask to play', path: `/players/${id}/ask` };
  if (request.status === 'accepted') return { label: 'Chat', path: `/requests/${request.id}` };
  return { label: request.fromId === id ? 'Answer' : 'Asked', path: `/players/${id}` };
}

export function NearbyPlayerCard({ player }: { player: NearbyPlayer }): ReactNode {
  const { label, path } = nextStep(player);
  return (
    <Card style={styles.card}>
      <Column style={styles.player}>
        <PlayerLink
          player={player}
          detail={`${LEVEL_LABELS[player.level]}\n${activityText(player.recentMatches)}`}
        />
      </Column>
      <Button
        kind={player.request ? 'outline' : 'raised'}
        label={label}
        aria-label={`${label}: ${player.name}`}
        onPress={() => openPath(path)}
        style={styles.step}
      />
    </Card>
  );
}

// On a narrow phone the button drops under the name instead of squeezing it.
const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  player: { flexGrow: 100, flexBasis: 190 },
  step: { flexGrow: 1, minWidth: 104 },
});
