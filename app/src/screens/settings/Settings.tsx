import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Section } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { SwitchRow } from '../../components/SwitchRow';
import { showError } from '../../components/toast';
import { useUser } from '../../context/session';
import { openPath } from '../../navigation/navigate';
import type { ScreenProps } from '../../navigation/params';
import { useSetting } from '../../services/settings';
import { SignOutButton } from '../accounts/SignOutButton';

export default function Settings({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { email, mutedAlertKinds } = useUser();
  const [hidden, setHidden] = useSetting('hidden', showError);
  const muted = mutedAlertKinds.length;
  return (
    <Page>
      <Section title="Notifications">
        <ListRow
          icon="notifications-outline"
          title="Notifications by kind"
          detail={muted > 0 ? `${muted} turned off` : 'Choose what to be told about'}
          onPress={() => navigation.navigate('NotificationKinds')}
        />
        <ListRow
          icon="time-outline"
          title="Queued alerts"
          detail="Reminders to come, and alerts sent"
          onPress={() => navigation.navigate('QueuedAlerts')}
        />
      </Section>
      <Section title="Privacy">
        <Card>
          <SwitchRow
            label="Hide me"
            hint="Stay out of nearby players, search and club member lists. Your opponents still see your results."
            value={hidden}
            onChange={setHidden}
          />
        </Card>
        <ListRow icon="ban-outline" title="Blocked players" onPress={() => openPath('/blocked')} />
        <ListRow
          icon="lock-closed-outline"
          title="What we collect"
          onPress={() => navigation.navigate('WhatWeCollect')}
        />
        <ListRow
          icon="trash-outline"
          title="Request data deletion"
          onPress={() => navigation.navigate('DataDeletion')}
        />
      </Section>
      <Section title="About">
        <ListRow
          icon="library-outline"
          title="Credits for data"
          onPress={() => navigation.navigate('DataCredits')}
        />
        <ListRow icon="mail-outline" title="Signed in as" detail={email} />
      </Section>
      <SignOutButton />
    </Page>
  );
}
