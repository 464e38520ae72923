import type { RankedPlayer } from '@squash/core/rankings/api';
import { ratingText } from '@squash/core/rankings/rating';
import { counted } from '@squash/core/wording/counted';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useUser } from '../../context/session';
import { openPath } from '../../navigation/navigate';

export function RankNumber({ rank }: { rank: number }): ReactNode {
  return (
    <Text variant="mono" tone="accent" style={styles.rank}>
      {rank}
    </Text>
  );
}

export function RankedRow({
  entry: { rank, player, rating, ratedMatches },
}: {
  entry: RankedPlayer;
}): ReactNode {
  const own = player.id === useUser().id;
  const played = counted(ratedMatches, 'rated match', 'rated matches');
  return (
    <ListRow
      highlighted={own}
      leading={<RankNumber rank={rank} />}
      title={player.name}
      detail={[own && 'You', played, player.sample && 'Sample'].filter(Boolean).join(' · ')}
      trailing={<Text variant="mono">{ratingText(rating)}</Text>}
      onPress={() => openPath(`/players/${player.id}`)}
    />
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 24, textAlign: 'center' } });
