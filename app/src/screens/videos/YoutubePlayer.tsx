import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { WebView } from 'react-native-webview';

export interface YoutubePlayerProps {
  url: string;
  title: string;
}

export function YoutubePlayer({ url, title }: YoutubePlayerProps): ReactNode {
  // YouTube plays only for a caller that names itself, which an app does with its ID.
  const headers = { Referer: `https://${Constants.expoConfig?.android?.package}` };
  return (
    <WebView
      aria-label={title}
      source={{ uri: url, headers }}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
    />
  );
}
