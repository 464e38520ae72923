import { useMemo } from 'react';
import { useHeader } from '../navigation/navigate';
import { IconButton } from './IconButton';
import { sharePath } from './links';

/** Puts Share in the header, once the page has loaded and so has a title. */
export function useShareButton(title: string | undefined, path: string): void {
  const right = useMemo(
    () =>
      title && (
        <IconButton
          icon="share-social-outline"
          label="Share"
          onPress={() => sharePath(title, path)}
        />
      ),
    [title, path],
  );
  useHeader({ right });
}
