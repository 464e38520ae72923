import { PURGE_WITHIN_DAYS } from '@squash/core/deletion/api';
import { counted } from '@squash/core/wording/counted';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card, ReminderCard } from '../../components/Card';
import { confirm } from '../../components/confirm';
import { Fact } from '../../components/Fact';
import { Page } from '../../components/Page';
import { ErrorText } from '../../components/states';
import { showToast } from '../../components/toast';
import { useUser } from '../../context/session';
import { openTab } from '../../navigation/navigate';
import { requestDeletion, useUnsentMatchCount } from '../../services/deletion';

export default function DataDeletion(): ReactNode {
  const { id, email } = useUser();
  const unsent = useUnsentMatchCount(id);
  const deletion = useMutation({
    mutationFn: requestDeletion,
    onSuccess() {
      openTab('Home');
      showToast(
        `Your profile is hidden. Your data will be erased within ${PURGE_WITHIN_DAYS} days.`,
      );
    },
  });

  async function ask(): Promise<void> {
    const agreed = await confirm({
      title: 'Delete your account?',
      message: `This ends the account of ${email}. It cannot be undone.`,
      confirmLabel: 'Delete account',
      cancelLabel: 'Keep account',
      destructive: true,
    });
    if (agreed) deletion.mutate(id);
  }

  return (
    <Page>
      <Card>
        <Fact
          label="At once"
          value="You are signed out on every device. Your profile and phone number are hidden from everyone. Videos that have not uploaded leave this app."
        />
        <Fact
          label={`Within ${PURGE_WITHIN_DAYS} days`}
          value="Your profile, location, messages, posts, photos and video list are erased. Your e-mail address can then start a new account."
        />
        <Fact
          label="What stays"
          value="Your opponents keep their results, against “Former player”. What the federation has published stays. Videos on YouTube stay until you remove them there."
        />
      </Card>
      {unsent > 0 && (
        <ReminderCard
          title={`${counted(unsent, 'match has', 'matches have')} not uploaded`}
          message="Deletion takes your matches off this device. Finish and upload them in the Score tab first if their players need the results."
        />
      )}
      <ErrorText error={deletion.error} />
      <Button
        kind="danger"
        label="Request data deletion"
        busy={deletion.isPending}
        onPress={() => void ask()}
      />
    </Page>
  );
}
