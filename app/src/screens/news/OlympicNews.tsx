import {
  REGION_LABELS,
  TOPIC_LABELS,
  type NewsItem,
  type Region,
  type Topic,
} from '@squash/core/news/api';
import { useState, type ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Chips } from '../../components/Chips';
import { deviceDate } from '../../components/deviceTime';
import { Column, Row } from '../../components/layout';
import { openLink } from '../../components/links';
import { optionsFrom } from '../../components/option';
import { PagedList } from '../../components/PagedList';
import { Pill, SampleTag } from '../../components/Pill';
import type { EmptyStateProps } from '../../components/states';
import { Text } from '../../components/Text';
import { useSession } from '../../context/session';
import type { ScreenProps } from '../../navigation/params';
import { useNews } from '../../services/news';

const REGIONS = optionsFrom({ all: 'All regions', ...REGION_LABELS });
const TOPICS = optionsFrom({ all: 'All topics', ...TOPIC_LABELS });

function StoryCard({ story }: { story: NewsItem }): ReactNode {
  return (
    <Card role="link" onPress={() => openLink(story.url)}>
      <Text variant="strong">{story.title}</Text>
      <Text variant="small" tone="quiet">
        {story.source} · {deviceDate(story.publishedAt)}
      </Text>
      <Row wrap>
        <Pill label={REGION_LABELS[story.region]} />
        <Pill label={TOPIC_LABELS[story.topic]} />
        {story.sample && <SampleTag />}
      </Row>
    </Card>
  );
}

export default function OlympicNews({ navigation }: ScreenProps<'OlympicNews'>): ReactNode {
  const staff = useSession().user?.role === 'admin';
  const [region, setRegion] = useState<Region | 'all'>('all');
  const [topic, setTopic] = useState<Topic | 'all'>('all');
  const news = useNews({
    region: region === 'all' ? undefined : region,
    topic: topic === 'all' ? undefined : topic,
  });

  function showAll(): void {
    setRegion('all');
    setTopic('all');
  }

  const addFeed = { label: 'Add a feed', onPress: () => navigation.navigate('NewsFeeds') };
  const empty: Omit<EmptyStateProps, 'icon'> =
    region === 'all' && topic === 'all'
      ? {
          title: 'No Olympic news yet',
          message: 'Stories about squash at the Olympics appear here as they are published.',
          action: staff ? addFeed : undefined,
        }
      : { title: 'No stories match', action: { label: 'Show all stories', onPress: showAll } };

  return (
    <PagedList
      query={news}
      renderItem={(story) => <StoryCard story={story} />}
      empty={{ icon: 'newspaper-outline', ...empty }}
      header={
        <Column gap="xs">
          <Chips wrap label="Region" options={REGIONS} value={region} onChange={setRegion} />
          <Chips wrap label="Topic" options={TOPICS} value={topic} onChange={setTopic} />
        </Column>
      }
    />
  );
}
