import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Section } from '../../components/layout';
import { Text } from '../../components/Text';
import { useMenu } from '../../navigation/menu';
import { openPath } from '../../navigation/navigate';
import { space } from '../../theme/theme';

export function Shortcuts(): ReactNode {
  const shortcuts = useMenu().filter(({ shortcut }) => shortcut);
  if (shortcuts.length === 0) return null;
  return (
    <Section title="Shortcuts">
      <View style={styles.grid}>
        {shortcuts.map(({ path, icon, label }) => (
          <View key={path} style={styles.cell}>
            <Card onPress={() => openPath(path)} style={styles.tile}>
              <Icon name={icon} size={22} />
              <Text variant="strong">{label}</Text>
            </Card>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '50%', padding: space.xs },
  tile: { flexGrow: 1 },
});
