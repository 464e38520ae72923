import { type RefObject, useCallback, useLayoutEffect, useRef } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;

interface Rewinding {
  ref: RefObject<FlatList | null>;
  onScroll: (event: ScrollEvent) => void;
}

/** Props that take a list back to its top whenever `key` changes. */
export function useRewind(key: string): Rewinding {
  const ref = useRef<FlatList>(null);
  const scrolled = useRef(false);
  useLayoutEffect(() => {
    // Even a scroll to where it already is makes a browser lay the page out early.
    if (scrolled.current) ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [key]);
  const onScroll = useCallback(({ nativeEvent }: ScrollEvent): void => {
    scrolled.current = nativeEvent.contentOffset.y > 0;
  }, []);
  return { ref, onScroll };
}
