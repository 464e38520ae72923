import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { signOut } from '../../context/session';

async function askToSignOut(): Promise<void> {
  const agreed = await confirm({
    title: 'Sign out?',
    message: 'Matches that have not uploaded yet stay on this device until you sign in again.',
    confirmLabel: 'Sign out',
  });
  if (agreed) signOut();
}

export function SignOutButton(): ReactNode {
  return <Button kind="danger" label="Sign out" onPress={() => void askToSignOut()} />;
}
