import type { DrawPlayer } from '@squash/core/draws/drawMatch';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { openPath } from '../../navigation/navigate';
import { playerPath } from './drawLines';

interface PlayerRowProps {
  player: DrawPlayer;
  note?: string;
  trailing?: ReactNode;
}

export function PlayerRow({ player, note, trailing }: PlayerRowProps): ReactNode {
  const { name, photoUrl, seed, club } = player;
  const path = playerPath(player);
  return (
    <ListRow
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      title={name}
      detail={[note, seed && `Seed ${seed}`, club].filter(Boolean).join(' · ')}
      trailing={trailing}
      onPress={path ? () => openPath(path) : undefined}
    />
  );
}
