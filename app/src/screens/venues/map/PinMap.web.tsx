import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Column } from '../../../components/layout';
import { colors, radius, space } from '../../../theme/theme';
import type { PinMapProps } from './mapProps';
import { createOutlineMap, type OutlineMap } from './outlineMap';

export function PinMap({ start, pins, towns, onMove, onOpen }: PinMapProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const map = useRef<OutlineMap>(undefined);
  const [firstBounds] = useState(start);
  const listeners = useRef({ onMove, onOpen });
  useLayoutEffect(() => {
    listeners.current = { onMove, onOpen };
  });

  useEffect(() => {
    if (!frame.current) return;
    map.current = createOutlineMap(frame.current, firstBounds, {
      onMove: (view) => listeners.current.onMove(view),
      onOpen: (venues) => listeners.current.onOpen(venues),
    });
    return map.current.remove;
  }, [firstBounds]);
  useEffect(() => map.current?.show(pins, towns), [pins, towns]);

  return (
    <View style={styles.frame}>
      <div ref={frame} role="region" aria-label="Map of venues" style={{ flex: 1, zIndex: 0 }} />
      <Column gap="xs" style={styles.zoom}>
        <IconButton filled icon="add" label="Zoom in" onPress={() => map.current?.zoomBy(1)} />
        <IconButton filled icon="remove" label="Zoom out" onPress={() => map.current?.zoomBy(-1)} />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  zoom: { position: 'absolute', top: space.sm, right: space.sm },
});
