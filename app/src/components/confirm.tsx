import { Alert } from 'react-native';
import type { Question } from './question';

/** Asks before something that is hard to undo. Resolves to whether the person agreed. */
export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
}: Question): Promise<boolean> {
  return new Promise((answer) =>
    Alert.alert(title, message, [
      { text: cancelLabel, style: 'cancel', onPress: () => answer(false) },
      {
        text: confirmLabel,
        style: destructive ? 'destructive' : 'default',
        onPress: () => answer(true),
      },
    ]),
  );
}

/** A phone draws its own dialog. */
export const ConfirmHost = (): null => null;
