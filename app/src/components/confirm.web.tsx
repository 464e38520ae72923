import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { createStore, useStore } from '../api/store';
import { Surface } from '../theme/surface';
import { space } from '../theme/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Row } from './layout';
import type { Question } from './question';
import { Scrim } from './Sheet';
import { Text } from './Text';

const asked = createStore<(Question & { resolve: (agreed: boolean) => void }) | null>(null);

export function confirm(question: Question): Promise<boolean> {
  asked.get()?.resolve(false);
  return new Promise((resolve) => asked.set({ ...question, resolve }));
}

/** `Alert.alert` does nothing in a browser, so the app draws the dialog. */
export function ConfirmHost(): ReactNode {
  const question = useStore(asked);
  if (!question) return null;
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, resolve } = question;
  const answer = (agreed: boolean) => (): void => {
    asked.set(null);
    resolve(agreed);
  };
  return (
    <Modal transparent aria-label={title} onRequestClose={answer(false)}>
      <Surface value="light">
        <View style={styles.frame}>
          <Scrim onPress={answer(false)} />
          <Card style={styles.dialog}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {message ? <Text tone="quiet">{message}</Text> : null}
            <Row>
              <Button grow kind="outline" label={cancelLabel} onPress={answer(false)} />
              <Button
                grow
                kind={destructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={answer(true)}
              />
            </Row>
          </Card>
        </View>
      </Surface>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  dialog: { width: '100%', maxWidth: 380, gap: space.md, padding: 20 },
});
