import type { Video } from '@squash/core/videos/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/confirm';
import { deviceDate } from '../../components/deviceTime';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/layout';
import { openLink } from '../../components/links';
import { Pill } from '../../components/Pill';
import { ErrorText } from '../../components/states';
import { Text } from '../../components/Text';
import { showError } from '../../components/toast';
import { openPath } from '../../navigation/navigate';
import { removeMyVideo, type MyVideo } from '../../services/videos/myVideos';
import { sendVideo } from '../../services/videos/sending';
import { colors, radius } from '../../theme/theme';
import { embedUrl, watchUrl } from './youtubeLinks';
import { YoutubePlayer } from './YoutubePlayer';

interface Playback {
  playing: boolean;
  onPlay: (play: boolean) => void;
}

function Ready({ video, playing, onPlay }: { video: Video } & Playback): ReactNode {
  const id = video.youtubeId ?? '';
  const playable = !video.local && !video.keptPrivate;
  return (
    <>
      <Row wrap>
        <Pill tone="good" label="Ready" />
        {video.local && <Pill tone="warning" label="Local version: not on YouTube" />}
      </Row>
      {video.keptPrivate && (
        <Text tone="quiet">YouTube made this video private, so it plays only there, for you.</Text>
      )}
      {playable && playing && (
        <View style={styles.player}>
          <YoutubePlayer url={embedUrl(id)} title={video.title} />
        </View>
      )}
      {!video.local && (
        <Row>
          {playable && (
            <Button
              grow
              kind="raised"
              icon={playing ? 'close' : 'play'}
              label={playing ? 'Close' : 'Play'}
              onPress={() => onPlay(!playing)}
            />
          )}
          <Button
            grow
            kind="outline"
            icon="open-outline"
            label="YouTube"
            aria-label="Open in YouTube"
            onPress={() => openLink(watchUrl(id))}
          />
        </Row>
      )}
    </>
  );
}

function Uploading({ share, stop }: { share: number; stop?: () => void }): ReactNode {
  const percent = Math.floor(share * 100);
  const words = share < 1 ? `Uploading ${percent}%` : 'Passing it to YouTube…';
  return (
    <>
      <View
        role="progressbar"
        aria-label={words}
        aria-valuenow={percent}
        accessible
        style={styles.track}
      >
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
      <Row spread wrap>
        <Text variant="label">{words}</Text>
        {stop && share < 1 && <Button kind="link" label="Stop" onPress={stop} />}
      </Row>
    </>
  );
}

function Failed({ video: { kept, stored, sending } }: { video: MyVideo }): ReactNode {
  const failure = sending && 'failure' in sending ? sending.failure : stored?.failure;
  return (
    <>
      <Pill tone="live" label="Not uploaded" />
      <ErrorText error={failure ?? 'The upload did not finish.'} />
      <Text variant="small" tone="quiet">
        {kept ? 'The video is kept on this device.' : 'Retry it on the device that sent it.'}
      </Text>
      {kept && (
        <Button kind="raised" icon="refresh" label="Retry upload" onPress={() => sendVideo(kept)} />
      )}
    </>
  );
}

async function askToRemove(video: MyVideo): Promise<void> {
  const onYoutube = video.stored?.status === 'ready' && !video.stored.local;
  const warning =
    video.kept && 'The app’s copy is deleted. If you filmed it here, that is the only one.';
  const agreed = await confirm({
    title: 'Remove this video?',
    message: onYoutube ? 'It stays on your YouTube channel until you delete it there.' : warning,
    confirmLabel: 'Remove video',
    destructive: true,
  });
  if (agreed) await removeMyVideo(video).catch(showError);
}

export function VideoCard({ video, ...playback }: { video: MyVideo } & Playback): ReactNode {
  const { stored, sending, matchId } = video;
  const relaying = stored?.status === 'uploading' ? { share: 1 } : undefined;
  const progress = sending && 'share' in sending ? sending : relaying;

  let state = <Failed video={video} />;
  if (stored?.status === 'ready') state = <Ready video={stored} {...playback} />;
  else if (progress) state = <Uploading {...progress} />;

  return (
    <Card role="group" aria-label={video.title}>
      <Row>
        <Column grow gap="xs">
          <Text variant="strong">{video.title}</Text>
          <Text variant="small" tone="quiet">
            {deviceDate(video.createdAt)}
          </Text>
        </Column>
        {!progress && (
          <IconButton icon="trash-outline" label="Remove" onPress={() => askToRemove(video)} />
        )}
      </Row>
      {state}
      {matchId && (
        <Button kind="link" label="See the match" onPress={() => openPath(`/matches/${matchId}`)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // YouTube asks for a player of at least 200 by 200.
  player: {
    width: '100%',
    aspectRatio: 16 / 9,
    minHeight: 200,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.ball,
  },
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.raised,
  },
  done: { height: '100%', backgroundColor: colors.accent },
});
