import { useEffect, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { EmptyState, Loading } from '../../components/states';
import type { ScreenProps } from '../../navigation/params';
import { useConnectYoutube } from '../../services/videos/youtubeAccount';
import { ConnectButton } from './YoutubeNotice';

export default function YoutubeConsent({
  route,
  navigation,
}: ScreenProps<'YoutubeConsent'>): ReactNode {
  const { code, state = '' } = route.params ?? {};
  const { mutate, error } = useConnectYoutube();

  useEffect(() => {
    if (code) mutate({ body: { code, state } }, { onSuccess: () => navigation.popTo('MyVideos') });
  }, [code, state, mutate, navigation]);

  if (code && !error) {
    return (
      <Page>
        <Loading />
      </Page>
    );
  }
  return (
    <Page>
      <EmptyState
        icon="logo-youtube"
        title="YouTube is not connected"
        message={error?.message ?? 'Uploading needs your consent on Google’s page.'}
      />
      <ConnectButton />
      <Button kind="link" label="Back to My Videos" onPress={() => navigation.popTo('MyVideos')} />
    </Page>
  );
}
