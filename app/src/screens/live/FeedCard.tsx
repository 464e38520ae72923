import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { confirm } from '../../components/confirm';
import { Fact } from '../../components/Fact';
import { shareUrl } from '../../components/shareUrl';
import { ErrorText } from '../../components/states';
import { Text } from '../../components/Text';
import { showError } from '../../components/toast';
import { useRotateSecret } from '../../services/liveSetUp';

interface FeedCardProps {
  tournamentId: string;
  feedUrl: string | null;
}

export function FeedCard({ tournamentId, feedUrl }: FeedCardProps): ReactNode {
  const rotation = useRotateSecret();
  const rotate = (): void => rotation.mutate({ params: { id: tournamentId } });

  async function askToRotate(): Promise<void> {
    const agreed = await confirm({
      title: 'Replace the feed address?',
      message: 'The old address stops working at once, also for matches that are being marked.',
      confirmLabel: 'Replace',
      destructive: true,
    });
    if (agreed) rotate();
  }

  return (
    <Card>
      <Text tone="quiet">
        Referees add this tournament’s feed in Squore, pick a match and mark it. Anyone with the
        address can post scores, so give it to referees only.
      </Text>
      {feedUrl && <Fact label="Feed address" value={feedUrl} />}
      <ErrorText error={rotation.error} />
      {feedUrl ? (
        <>
          <Button
            icon="share-social-outline"
            label="Share address"
            onPress={() => void shareUrl('Squore feed', feedUrl).catch(showError)}
          />
          <Button
            kind="danger"
            label="Replace address"
            busy={rotation.isPending}
            onPress={() => void askToRotate()}
          />
        </>
      ) : (
        <Button label="Create feed address" busy={rotation.isPending} onPress={rotate} />
      )}
    </Card>
  );
}
