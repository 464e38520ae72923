import { MAX_MESSAGE_LENGTH } from '@squash/core/chat/api';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { messageOf } from '../../api/ApiError';
import { Button } from '../Button';
import { confirm } from '../confirm';
import { Row } from '../layout';
import { ErrorText } from '../states';
import { TextBox } from '../TextBox';
import { useLeaveGuard } from '../useLeaveGuard';

/** The text stays in the box until the server has it. */
export function Composer({ onSend }: { onSend: (text: string) => Promise<void> }): ReactNode {
  const [text, setText] = useState('');
  const [sending, setSending] = useState(false);
  const [failure, setFailure] = useState<string>();
  const written = text.trim() !== '';

  useLeaveGuard(written, () =>
    confirm({
      title: 'Discard your message?',
      message: 'It has not been sent.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      destructive: true,
    }),
  );

  async function send(): Promise<void> {
    setSending(true);
    setFailure(undefined);
    try {
      await onSend(text.trim());
      // Whatever was typed meanwhile is the start of the next message.
      setText((now) => (now.startsWith(text) ? now.slice(text.length).trimStart() : now));
    } catch (error) {
      setFailure(`Not sent. ${messageOf(error)}`);
    } finally {
      setSending(false);
    }
  }

  return (
    <>
      <ErrorText error={failure} />
      <Row style={styles.row}>
        <TextBox
          multiline
          label="Message"
          placeholder="Message"
          maxLength={MAX_MESSAGE_LENGTH}
          value={text}
          onChangeText={setText}
          style={styles.box}
        />
        <Button label="Send" busy={sending} disabled={!written} onPress={() => void send()} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  box: { flex: 1, minHeight: 48, maxHeight: 132 },
});
