import type { ChatMessage } from '@squash/core/chat/api';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../theme/theme';
import { deviceTime } from '../deviceTime';
import { Text } from '../Text';

export function MessageBubble({ message, own }: { message: ChatMessage; own: boolean }): ReactNode {
  const { senderName, text, at } = message;
  return (
    <View accessible style={[styles.bubble, own ? styles.own : styles.other]}>
      {!own && (
        <Text variant="label" tone="accent">
          {senderName}
        </Text>
      )}
      <Text selectable>{text}</Text>
      <Text variant="small" tone="quiet">
        {deviceTime(at)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: 2,
    marginVertical: space.xs,
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  own: { alignSelf: 'flex-end', backgroundColor: colors.raised, borderBottomRightRadius: space.xs },
  other: {
    alignSelf: 'flex-start',
    backgroundColor: colors.card,
    borderBottomLeftRadius: space.xs,
  },
});
