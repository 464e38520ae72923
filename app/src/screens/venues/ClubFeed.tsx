import { postingBar } from '@squash/core/venues/clubLife';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { useUser } from '../../context/session';
import { useAppNavigation } from '../../navigation/navigate';
import { useClubFeed } from '../../services/venues';
import { PostCard } from './PostCard';

export function ClubFeed({ clubId, header }: { clubId: string; header: ReactNode }): ReactNode {
  const navigation = useAppNavigation();
  const bar = postingBar(useUser(), clubId);
  return (
    <PagedList
      query={useClubFeed(clubId)}
      header={
        <>
          {header}
          {bar ? (
            <Text variant="small" tone="quiet">
              {bar}
            </Text>
          ) : (
            <Button
              icon="create-outline"
              label="Share an update"
              onPress={() => navigation.navigate('WritePost', { id: clubId })}
            />
          )}
        </>
      }
      empty={{
        icon: 'megaphone-outline',
        title: 'No updates yet',
        message: 'Members share club news and photos here.',
      }}
      renderItem={(post) => <PostCard post={post} />}
    />
  );
}
