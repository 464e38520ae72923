import type { Post } from '@squash/core/venues/clubLife';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { serverUrl } from '../../api/client';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { confirm } from '../../components/confirm';
import { deviceTime } from '../../components/deviceTime';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { ErrorText } from '../../components/states';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useUser } from '../../context/session';
import { openPath } from '../../navigation/navigate';
import { useDeletePost } from '../../services/venues';
import { colors, radius, space } from '../../theme/theme';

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
      <Row>
        <Tappable style={styles.author} onPress={() => openPath(`/players/${author.id}`)}>
          <Avatar {...author} />
          <Column grow style={styles.byline}>
            <Text variant="strong">{author.name}</Text>
            <Text variant="small" tone="quiet">
              {[author.isCoach && 'Coach', deviceTime(createdAt), author.sample && 'Sample']
                .filter(Boolean)
                .join(' · ')}
            </Text>
          </Column>
        </Tappable>
        {(author.id === user.id || user.role === 'admin') && (
          <IconButton
            icon="trash-outline"
            label={`Delete post by ${author.name}`}
            disabled={deletion.isPending}
            onPress={() => void remove()}
          />
        )}
      </Row>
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
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md },
  byline: { gap: 0 },
  photo: { aspectRatio: 4 / 3, borderRadius: radius.control, backgroundColor: colors.page },
});
