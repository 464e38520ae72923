import { PLAYER_KEYS, type PlayerNames } from '@squash/core/scoring/format';
import type { SheetMark } from '@squash/core/scoring/scoreSheet';
import { shortNames } from '@squash/core/scoring/shortNames';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Text } from '../../components/Text';

const NAME_WIDTH = 62;
const MARK_WIDTH = 36;
const ROW_HEIGHT = 20;

/** How many marks fit beside the names in the view that is given `onLayout`. */
export function useMarksAcross(): [number, (event: LayoutChangeEvent) => void] {
  const [across, setAcross] = useState(6);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0)
      setAcross(Math.max(1, Math.floor((layout.width - NAME_WIDTH) / MARK_WIDTH)));
  };
  return [across, onLayout];
}

const NameColumn = memo(function NameColumn(names: PlayerNames) {
  return (
    <View style={styles.names}>
      {PLAYER_KEYS.map((player) => (
        <Text
          key={player}
          variant="label"
          tone="accent"
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.name}
        >
          {names[player]}
        </Text>
      ))}
    </View>
  );
});

const MarkColumn = memo(function MarkColumn({ player, text, note }: Omit<SheetMark, 'seq'>) {
  return (
    <View style={styles.column}>
      {PLAYER_KEYS.map((row) => {
        const own = (player ?? row) === row;
        return (
          <Text
            key={row}
            variant="mono"
            tone={own ? 'text' : 'accent'}
            allowFontScaling={false}
            style={[styles.mark, !own && styles.note]}
          >
            {own ? text : note}
          </Text>
        );
      })}
    </View>
  );
});

/** One line of a marker's sheet: a row for each player, with a decision noted opposite its mark. */
export function SheetLine({ marks, names }: { marks: SheetMark[]; names: PlayerNames }): ReactNode {
  const spoken = marks.map(({ player, text, note }) =>
    [player && names[player], text, note].filter(Boolean).join(' '),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={`Score sheet: ${spoken.join(', ')}`}
      style={styles.line}
    >
      <NameColumn {...shortNames(names)} />
      {marks.map(({ seq, ...mark }) => (
        <MarkColumn key={seq} {...mark} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row' },
  names: { width: NAME_WIDTH },
  name: { lineHeight: ROW_HEIGHT },
  column: { width: MARK_WIDTH },
  mark: { height: ROW_HEIGHT, lineHeight: ROW_HEIGHT, fontSize: 14, textAlign: 'center' },
  note: { fontSize: 11 },
});
