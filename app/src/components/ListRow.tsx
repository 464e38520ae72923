import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../theme/surface';
import { radius, space } from '../theme/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export function IconDisc({ icon, size = 40 }: { icon: IconName; size?: number }): ReactNode {
  const { page } = usePalette();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: page }]}>
      <Icon name={icon} size={size / 2} />
    </View>
  );
}

interface ListRowProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  /** In place of the icon disc, such as an avatar or a rank. */
  leading?: ReactNode;
  /** Beside the row's own target, so it may be a button. */
  trailing?: ReactNode;
  /** More lines under the detail. */
  children?: ReactNode;
  onPress?: () => void;
  highlighted?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  children,
  onPress,
  highlighted,
}: ListRowProps): ReactNode {
  const { quiet } = usePalette();
  const content = (
    <>
      {leading ?? (icon && <IconDisc icon={icon} />)}
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="small" tone="quiet">
            {detail}
          </Text>
        ) : null}
        {children}
      </View>
      {onPress && !trailing && <Icon name="chevron-forward" size={18} color={quiet} />}
    </>
  );
  return (
    <Card highlighted={highlighted} style={styles.card}>
      {onPress ? (
        <Tappable onPress={onPress} style={styles.main}>
          {content}
        </Tappable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1, gap: 2 },
  trailing: { maxWidth: '50%', paddingRight: space.md, paddingVertical: space.sm },
});
