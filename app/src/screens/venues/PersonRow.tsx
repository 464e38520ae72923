import type { PlayerSummary } from '@squash/core/accounts/profile';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Pill, SampleTag } from '../../components/Pill';
import { openPath } from '../../navigation/navigate';

interface PersonRowProps {
  player: PlayerSummary;
  detail: string;
  trailing?: ReactNode;
}

export function PersonRow({ player, ...row }: PersonRowProps): ReactNode {
  return (
    <ListRow
      {...row}
      leading={<Avatar {...player} />}
      title={player.name}
      onPress={() => openPath(`/players/${player.id}`)}
    >
      <Row wrap gap="xs">
        {player.isCoach && <Pill tone="accent" icon="ribbon" label="Coach" />}
        {player.sample && <SampleTag />}
      </Row>
    </ListRow>
  );
}
