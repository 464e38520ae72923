import { UPLOADS_OFF, type YoutubeAccess } from '@squash/core/videos/api';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../components/Button';
import { ReminderCard } from '../../components/Card';
import { confirm } from '../../components/confirm';
import { Row } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { showError } from '../../components/toast';
import { useConsentPage, useDisconnectYoutube } from '../../services/videos/youtubeAccount';

export function ConnectButton(): ReactNode {
  const consentPage = useConsentPage();
  // In a browser this replaces the page, which a pop-up blocker cannot stop.
  const open = (): Promise<unknown> =>
    consentPage
      .mutateAsync({ body: { returnTo: Platform.OS === 'web' ? 'browser' : 'phone' } })
      .then(({ url }) => openURL(url))
      .catch(showError);
  return (
    <Button
      kind="outline"
      icon="logo-youtube"
      label="Connect YouTube"
      busy={consentPage.isPending}
      onPress={open}
    />
  );
}

function Connected(): ReactNode {
  const disconnect = useDisconnectYoutube();

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: 'Disconnect YouTube?',
      message: 'The app can no longer upload to your channel. Your videos stay there.',
      confirmLabel: 'Disconnect YouTube',
    });
    if (agreed) disconnect.mutate({}, { onError: showError });
  }

  return (
    <Row spread wrap>
      <Row>
        <Pill tone="good" icon="logo-youtube" label="YouTube connected" />
      </Row>
      <Button kind="link" label="Disconnect" busy={disconnect.isPending} onPress={ask} />
    </Row>
  );
}

export function LocalVersionNotice(): ReactNode {
  return (
    <ReminderCard
      title="Local version"
      message="Nothing goes to YouTube. An upload gets a fake ID and its file is not kept, so do not film anything here that you want to keep."
    />
  );
}

/** Says where uploads go, and offers what is needed for them to get there. */
export function YoutubeNotice({ access }: { access: YoutubeAccess }): ReactNode {
  if (access.mode === 'local') return <LocalVersionNotice />;
  if (access.mode === 'off') return <ReminderCard title={UPLOADS_OFF} />;
  if (access.connected) return <Connected />;
  return (
    <ReminderCard
      title="Videos go to your own YouTube channel"
      message="Google will ask you to let this app upload. Uploads are unlisted: only people with the link can watch."
    >
      <ConnectButton />
    </ReminderCard>
  );
}
