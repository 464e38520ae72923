import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { useAppNavigation } from '../../navigation/navigate';
import { useOpenGames } from '../../services/players';
import { OpenGameCard } from './OpenGameCard';

export function OpenGameList({ header }: { header: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <PagedList
      query={useOpenGames()}
      header={
        <>
          {header}
          <Button
            label="Post open game"
            icon="add"
            onPress={() => navigation.navigate('PostOpenGame')}
          />
        </>
      }
      renderItem={(game) => <OpenGameCard game={game} />}
      empty={{
        icon: 'calendar-outline',
        title: 'No open games at your clubs',
        message: 'Post one, and other members can take a spot.',
      }}
    />
  );
}
