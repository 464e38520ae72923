import type { ReactNode } from 'react';
import type { YoutubePlayerProps } from './YoutubePlayer';

export function YoutubePlayer({ url, title }: YoutubePlayerProps): ReactNode {
  return (
    <iframe
      src={url}
      title={title}
      allow="autoplay; encrypted-media; fullscreen; picture-in-picture"
      style={{ flex: 1, border: 0 }}
    />
  );
}
