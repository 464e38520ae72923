import type { Post } from '@squash/core/venues/clubLife';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { serverUrl } from '../../api/client';
import { Card } from '../../components/Card';
import { confirm } from '../../components/confirm';
import { deviceTime } from '../../components/deviceTime';
import { IconButton } from '../../components/IconButton';
import { ErrorText } from '../../components/states';
import { Text } from '../../components/Text';
import { useUser } from '../../context/session';
import { useDeletePost } from '../../services/venues';
import { colors, radius } from '../../theme/theme';
import { PersonRow } from './PersonRow';

export function PostCard({ post }: { post: Post }): ReactNode {
  const { id, author, text, imageUrl, createdAt } = post;
  const user = useUser();
  const deletion = useDeletePost();

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: 'Delete this post?',
      message: 'It goes from the feed for everyone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (agreed) deletion.mutate({ params: { id } });
  }

  return (
    <Card>
      <PersonRow
        player={author}
        detail={deviceTime(createdAt)}
        action={
          (author.id === user.id || user.role === 'admin') && (
            <IconButton
              icon="trash-outline"
              label={`Delete post by ${author.name}`}
              disabled={deletion.isPending}
              onPress={() => void remove()}
            />
          )
        }
      />
      <Text selectable>{text}</Text>
      {imageUrl ? (
        <Image
          source={serverUrl(imageUrl)}
          accessibilityLabel={`Photo from ${author.name}`}
          contentFit="contain"
          style={styles.photo}
        />
      ) : null}
      <ErrorText error={deletion.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: radius.control, backgroundColor: colors.page },
});
