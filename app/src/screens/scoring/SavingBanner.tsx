import { ralliesText } from '@squash/core/scoring/shareText';
import { countRallies } from '@squash/core/scoring/statistics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { useUnloadWarning } from '../../components/useUnloadWarning';
import { useCircumstances } from '../../services/scoring/hooks';
import { matchStore, uploadQueue } from '../../services/scoring/phone';
import { stateOf, type PhoneMatch } from '../../services/scoring/phoneMatch';
import type { Circumstances } from '../../services/scoring/uploadState';
import { filled, inked } from '../../theme/paint';
import { colors, space } from '../../theme/theme';
import { useTrailingMatch } from './shownMatch';

const TONES = {
  calm: { color: colors.quiet, backgroundColor: colors.card },
  warning: { color: colors.onReminder, backgroundColor: colors.reminder },
  alarm: { color: colors.text, backgroundColor: colors.live },
};

interface Notice {
  tone: keyof typeof TONES;
  icon: IconName;
  text: string;
  /** What a tap on the banner tries again. */
  retry?: () => void;
}

function noticeFor(
  match: PhoneMatch,
  { online, unsaved, userId, activity }: Circumstances,
): Notice {
  const { problem, status } = match.receipt;
  const saved = `${ralliesText(countRallies(stateOf(match)))} saved on this phone`;
  if (unsaved) {
    const text =
      'Not saved: this phone’s storage is full or blocked. Keep the app open, and tap here to try again.';
    return {
      tone: 'alarm',
      icon: 'warning-outline',
      text,
      retry: () => void matchStore.save(match.id),
    };
  }
  if (problem) {
    const verdict = problem.kind === 'disputed' ? 'Disputed' : 'Refused';
    const text = `${verdict}: ${problem.reason} · ${saved}. Tap to try again.`;
    return {
      tone: 'warning',
      icon: 'alert-circle-outline',
      text,
      retry: () => uploadQueue.retry(match.id),
    };
  }
  if (!online)
    return { tone: 'warning', icon: 'cloud-offline-outline', text: `Offline · ${saved}` };
  if (!userId)
    return { tone: 'calm', icon: 'phone-portrait-outline', text: `Signed out · ${saved}` };
  if (activity === 'retrying')
    return { tone: 'warning', icon: 'cloud-offline-outline', text: `No server · ${saved}` };
  return status === 'live' && match.ownerId === userId
    ? { tone: 'calm', icon: 'radio-outline', text: `Live · ${saved}` }
    : { tone: 'calm', icon: 'phone-portrait-outline', text: saved };
}

/** Always there, so that losing the signal changes its words and moves nothing. */
export function SavingBanner(): ReactNode {
  const match = useTrailingMatch();
  const circumstances = useCircumstances(match.id);
  useUnloadWarning(circumstances.unsaved);
  const { tone, icon, text, retry } = noticeFor(match, circumstances);
  const { color, backgroundColor } = TONES[tone];
  const line = (
    <View testID="saving-banner" style={[styles.banner, filled(backgroundColor)]}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" maxFontSizeMultiplier={1.3} style={[styles.text, inked(color)]}>
        {text}
      </Text>
    </View>
  );
  if (!retry) return line;
  return (
    <View role="alert">
      <Tappable onPress={retry}>{line}</Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
  },
  text: { flexShrink: 1 },
});
