import { categoryLabel } from '@squash/core/categories/categories';
import type { DrawEntry } from '@squash/core/draws/drawMatch';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ReminderCard } from '../../components/Card';
import { Row } from '../../components/layout';
import { ErrorText } from '../../components/states';
import { useAnswerInvitation } from '../../services/drawsOrganiser';

const TITLES = { invited: 'You are invited', entered: 'You are entered', declined: 'You declined' };

/** An answer can be changed until the draw is made. */
export function Invitation({ entry: { id, status, category } }: { entry: DrawEntry }): ReactNode {
  const { mutate, isPending, error } = useAnswerInvitation();
  const answer = (accept: boolean) => (): void => mutate({ params: { id }, body: { accept } });
  return (
    <ReminderCard title={`${TITLES[status]}: ${categoryLabel(category)}`}>
      <Row>
        {status !== 'entered' && (
          <Button grow label="Accept" disabled={isPending} onPress={answer(true)} />
        )}
        {status !== 'declined' && (
          <Button
            grow
            kind="outline"
            label={status === 'entered' ? 'Withdraw' : 'Decline'}
            disabled={isPending}
            onPress={answer(false)}
          />
        )}
      </Row>
      <ErrorText error={error} />
    </ReminderCard>
  );
}
