import { useState, type ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import type { EmptyStateProps } from '../../components/states';
import { SearchBox } from '../../components/TextBox';
import { useSettled } from '../../components/useSettled';
import { useFederationSearch, useFollowedPlayers } from '../../services/federation';
import { FollowButton } from './FollowButton';
import { openFederationPlayer, playerLine } from './playerLine';

const NOBODY_FOLLOWED: EmptyStateProps = {
  icon: 'eye-outline',
  title: 'You follow nobody yet',
  message: 'Search above by name or federation ID.',
};

const NOBODY_FOUND: EmptyStateProps = {
  icon: 'search-outline',
  title: 'No federation player found',
  message: 'Try fewer letters. Players are listed once they are in an entry list or a ranking.',
};

/** The players whom you follow or, once something is typed, everyone who matches it. */
export function FollowedPlayers({ header }: { header: ReactNode }): ReactNode {
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const followed = useFollowedPlayers();
  const found = useFederationSearch(search, search !== '');
  return (
    <PagedList
      query={search ? found : followed}
      header={
        <>
          {header}
          <SearchBox label="Find a player by name or ID" value={typed} onChangeText={setTyped} />
        </>
      }
      renderItem={(player) => (
        <ListRow
          leading={<Avatar name={player.name} photoUrl={null} size={40} />}
          title={player.name}
          detail={playerLine(player)}
          trailing={<FollowButton player={player} />}
          onPress={() => openFederationPlayer(player)}
        />
      )}
      empty={search ? NOBODY_FOUND : NOBODY_FOLLOWED}
    />
  );
}
