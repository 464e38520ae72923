import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useUser } from '../../context/session';
import { useAppNavigation } from '../../navigation/navigate';
import { useHeadToHead } from '../../services/matches';
import type { PlayerSectionProps } from './sections';

export default function RecordAgainst({ player: { id } }: PlayerSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const own = useUser().id === id;
  const { matches, games } = useHeadToHead(own ? undefined : id).data ?? {};
  if (own) return null;
  const detail =
    matches &&
    games &&
    (matches.won + matches.lost === 0
      ? 'No matches recorded'
      : `You won ${matches.won} and lost ${matches.lost} · games ${games.won}–${games.lost}`);
  return (
    <ListRow
      icon="stats-chart-outline"
      title="Head-to-head"
      detail={detail}
      onPress={() => navigation.navigate('HeadToHead', { id })}
    />
  );
}
