import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { useUnloadWarning } from '../../components/useUnloadWarning';
import { useUser } from '../../context/session';
import type { ScreenProps } from '../../navigation/params';
import { useMyVideos } from '../../services/videos/myVideos';
import { useYoutubeAccess } from '../../services/videos/youtubeAccount';
import { VideoCard } from './VideoCard';
import { YoutubeNotice } from './YoutubeNotice';

export default function MyVideos({ navigation }: ScreenProps<'MyVideos'>): ReactNode {
  const videos = useMyVideos(useUser().id);
  const access = useYoutubeAccess().data;
  const [playingId, setPlayingId] = useState<string | null>(null);
  const inView = useIsFocused();
  useUnloadWarning(videos.items.some(({ sending }) => sending && 'share' in sending));

  return (
    <PagedList
      query={videos}
      header={access && <YoutubeNotice access={access} />}
      renderItem={(video) => (
        <VideoCard
          video={video}
          playing={inView && video.id === playingId}
          onPlay={(play) => setPlayingId(play ? video.id : null)}
        />
      )}
      empty={{
        icon: 'videocam-outline',
        title: 'No videos yet',
        message:
          access?.mode === 'off' ? undefined : 'Film a match, or choose one that you filmed.',
      }}
      footer={
        access?.mode !== 'off' && (
          <Button icon="add" label="Add a video" onPress={() => navigation.navigate('AddVideo')} />
        )
      }
    />
  );
}
