import type { PlayerSummary } from '@squash/core/accounts/profile';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { SampleTag } from '../../components/Pill';
import { showError } from '../../components/toast';
import { useBlockedPlayers, useUnblock } from '../../services/players';

function BlockedRow({ player }: { player: PlayerSummary }): ReactNode {
  const { id, name, photoUrl, sample } = player;
  const unblock = useUnblock();
  return (
    <ListRow
      title={name}
      leading={<Avatar name={name} photoUrl={photoUrl} />}
      trailing={
        <Button
          kind="outline"
          label="Unblock"
          aria-label={`Unblock ${name}`}
          busy={unblock.isPending}
          onPress={() => unblock.mutate({ params: { id } }, { onError: showError })}
        />
      }
    >
      {sample && <SampleTag />}
    </ListRow>
  );
}

export default function BlockedPlayers(): ReactNode {
  return (
    <PagedList
      query={useBlockedPlayers()}
      renderItem={(player) => <BlockedRow player={player} />}
      empty={{
        icon: 'ban-outline',
        title: 'You have blocked nobody',
        message: 'To block a player, open their page.',
      }}
    />
  );
}
