import type { Match } from '@squash/core/matches/match';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { confirm } from '../../components/confirm';
import { Row } from '../../components/layout';
import { ErrorText } from '../../components/states';
import { useAppNavigation } from '../../navigation/navigate';
import { useConfirmMatch, useWithdrawMatch } from '../../services/matches';

/** The buttons for whatever the server says that this person may do. */
export function MatchActions({ match: { id, can } }: { match: Match }): ReactNode {
  const navigation = useAppNavigation();
  const confirming = useConfirmMatch();
  const withdrawing = useWithdrawMatch();
  if (!Object.values(can).includes(true)) return null;

  async function withdraw(): Promise<void> {
    const sure = await confirm({
      title: 'Withdraw this result?',
      message: 'It leaves both players’ histories. You can record the match again.',
      confirmLabel: 'Withdraw result',
      destructive: true,
    });
    if (sure) withdrawing.mutate({ params: { id } });
  }

  return (
    <>
      <Row>
        {can.confirm && (
          <Button
            grow
            label="Confirm"
            busy={confirming.isPending}
            onPress={() => confirming.mutate({ params: { id } })}
          />
        )}
        {can.settle && (
          <Button
            grow
            label="Settle dispute"
            onPress={() => navigation.navigate('SettlementForm', { id })}
          />
        )}
        {can.dispute && (
          <Button
            grow
            kind="outline"
            label="Dispute"
            onPress={() => navigation.navigate('DisputeForm', { id })}
          />
        )}
        {can.withdraw && (
          <Button
            grow
            kind="danger"
            label="Withdraw"
            busy={withdrawing.isPending}
            onPress={withdraw}
          />
        )}
      </Row>
      <ErrorText error={confirming.error ?? withdrawing.error} />
    </>
  );
}
