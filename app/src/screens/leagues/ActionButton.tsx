import { useState, type ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { showError } from '../../components/toast';

interface ActionButtonProps extends Omit<ButtonProps, 'onPress'> {
  question: string;
  consequence: string;
  /** The dialog's button. */
  answer: string;
  act: () => Promise<unknown>;
}

/** Asks first, shows that it is working, and says why if it fails. */
export function ActionButton({
  question,
  consequence,
  answer,
  act,
  ...button
}: ActionButtonProps): ReactNode {
  const [busy, setBusy] = useState(false);
  async function run(): Promise<void> {
    const destructive = button.kind === 'danger';
    if (
      !(await confirm({ title: question, message: consequence, confirmLabel: answer, destructive }))
    )
      return;
    setBusy(true);
    await act().catch(showError);
    setBusy(false);
  }
  return <Button {...button} busy={busy} onPress={run} />;
}
