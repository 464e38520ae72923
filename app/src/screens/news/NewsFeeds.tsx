import { FEED_INTERVAL_MINUTES, type NewsFeed } from '@squash/core/news/api';
import { counted } from '@squash/core/wording/counted';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/confirm';
import { deviceTime } from '../../components/deviceTime';
import { Row } from '../../components/layout';
import { PagedList } from '../../components/PagedList';
import { Pill } from '../../components/Pill';
import { ErrorText } from '../../components/states';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/params';
import { useCheckFeed, useNewsFeeds, useRemoveFeed } from '../../services/news';

function FeedCard({ feed }: { feed: NewsFeed }): ReactNode {
  const check = useCheckFeed();
  const remove = useRemoveFeed();
  const params = { id: feed.id };

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: 'Remove this feed?',
      message: 'Its stories leave Olympic news too.',
      confirmLabel: 'Remove feed',
      destructive: true,
    });
    if (agreed) remove.mutate({ params });
  }

  return (
    <Card role="group" aria-label={feed.title ?? feed.url}>
      {feed.title && <Text variant="strong">{feed.title}</Text>}
      <Text variant={feed.title ? 'small' : 'strong'} selectable>
        {feed.url}
      </Text>
      {feed.checkedAt && (
        <Row wrap>
          <Pill
            label={feed.lastError ? 'Failing' : 'Working'}
            tone={feed.lastError ? 'live' : 'good'}
          />
          <Text variant="small" tone="quiet">
            {counted(feed.storyCount, 'story', 'stories')} · checked {deviceTime(feed.checkedAt)}
          </Text>
        </Row>
      )}
      <ErrorText error={remove.error ?? check.error ?? feed.lastError} />
      <Row>
        <Button
          grow
          kind="raised"
          label="Check now"
          busy={check.isPending}
          onPress={() => check.mutate({ params })}
        />
        <Button grow kind="danger" label="Remove" busy={remove.isPending} onPress={askToRemove} />
      </Row>
    </Card>
  );
}

export default function NewsFeeds({ navigation }: ScreenProps<'NewsFeeds'>): ReactNode {
  return (
    <PagedList
      query={useNewsFeeds()}
      renderItem={(feed) => <FeedCard feed={feed} />}
      empty={{
        icon: 'logo-rss',
        title: 'No feeds yet',
        message: `Add a news site’s feed, and it is read every ${FEED_INTERVAL_MINUTES} minutes.`,
      }}
      footer={
        <Button icon="add" label="Add a feed" onPress={() => navigation.navigate('AddNewsFeed')} />
      }
    />
  );
}
