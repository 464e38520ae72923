import type { LadderPlace } from '@squash/core/ladders/api';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useUser } from '../../context/session';
import { openPath } from '../../navigation/navigate';
import { RankNumber } from '../rankings/RankedRow';

interface LadderRowProps {
  place: LadderPlace;
  onChoose: (place: LadderPlace) => void;
}

export function LadderRow({ place, onChoose }: LadderRowProps): ReactNode {
  const { position, player, engaged, canChallenge } = place;
  const own = player?.id === useUser().id;
  const leading = <RankNumber rank={position} />;
  if (!player) return <ListRow leading={leading} title="Player not available" />;
  const notes = [own && 'You', engaged && 'In a challenge', player.sample && 'Sample'];
  return (
    <ListRow
      highlighted={own}
      leading={leading}
      title={player.name}
      detail={notes.filter(Boolean).join(' · ')}
      onPress={() => (own ? openPath(`/players/${player.id}`) : onChoose(place))}
    >
      {canChallenge && <Pill label="Can challenge" tone="good" icon="flash" />}
    </ListRow>
  );
}
