import { categoryLabel } from '@squash/core/categories/categories';
import { type Choices, datesLabel, placeLabel } from '@squash/core/tournaments/choices';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Linking, ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Fact } from '../../components/Fact';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { showError, showToast } from '../../components/toast';
import { feedAddress } from '../../services/tournaments';
import { space } from '../../theme/theme';
import type { FilterSheetProps } from './FilterSheets';

function feedContents(choices: Choices): string {
  const { city, category, when, q, view } = choices;
  return [
    city.join(', ') || placeLabel(choices),
    category.map(categoryLabel).join(', ') || 'Every category',
    when === 'range' || when === 'past' ? datesLabel(choices) : 'Everything to come',
    q.trim() && `“${q.trim()}”`,
    view === 'entriesOpen' && 'Entries open',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function FeedSheet({ calendar: { choices }, onClose }: FilterSheetProps): ReactNode {
  const address = feedAddress(choices);
  // The scheme that calendar apps claim. They then fetch the feed over the web.
  const subscribe = (): void => {
    Linking.openURL(address.replace(/^https?:/, 'webcal:')).catch(() =>
      showToast('No calendar app took the feed. Copy its link instead.'),
    );
    onClose();
  };
  const copy = (): void => {
    setStringAsync(address).then(() => showToast('Link copied'), showError);
    onClose();
  };
  return (
    <Sheet title="Subscribe in your calendar" onClose={onClose}>
      <ScrollView contentContainerStyle={styles.body}>
        <Text tone="quiet">
          New tournaments and changed dates reach your calendar by themselves. In Google Calendar,
          add the link under “From URL”.
        </Text>
        <Fact label="In this feed" value={feedContents(choices)} />
        {choices.view === 'watching' && (
          <Text tone="quiet">
            Your watch list is private, so the feed follows the other filters only.
          </Text>
        )}
        <Fact label="Link" value={address} />
      </ScrollView>
      <Button icon="calendar-outline" label="Subscribe" onPress={subscribe} />
      <Button kind="outline" icon="copy-outline" label="Copy link" onPress={copy} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingBottom: space.sm },
});
