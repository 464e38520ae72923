import { ALERT_KINDS, ALERT_TITLES, type AlertKind } from '@squash/core/alerts/api';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card, ReminderCard } from '../../components/Card';
import { Section } from '../../components/layout';
import { toggled } from '../../components/option';
import { Page } from '../../components/Page';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { showError } from '../../components/toast';
import { allowNotifications } from '../../services/alertDelivery';
import { useNotificationsAllowed, useSetting } from '../../services/settings';

const GROUPS = ['Tournaments', 'Matches', 'Other players', 'From the app'] as const;

const GROUP_OF: Record<AlertKind, (typeof GROUPS)[number]> = {
  entry_deadline: 'Tournaments',
  entries_open: 'Tournaments',
  tournament_changed: 'Tournaments',
  tournament_started: 'Tournaments',
  tournament_invite: 'Tournaments',
  draw_published: 'Tournaments',
  result: 'Tournaments',
  match_to_confirm: 'Matches',
  match_confirmed: 'Matches',
  match_disputed: 'Matches',
  league: 'Matches',
  ladder: 'Matches',
  play_request: 'Other players',
  chat_message: 'Other players',
  open_game: 'Other players',
  video: 'From the app',
  support_reply: 'From the app',
};

function PermissionCard(): ReactNode {
  const [refused, setRefused] = useState(false);
  if (useNotificationsAllowed() !== false) return null;
  return (
    <ReminderCard
      title="Notifications are off on this device"
      message={
        refused
          ? 'Turn them on for Squash Social in the settings of your phone or browser.'
          : 'Until you allow them, alerts show only inside the app.'
      }
    >
      <Button
        label="Allow notifications"
        onPress={() => void allowNotifications().then((given) => setRefused(!given), showError)}
      />
    </ReminderCard>
  );
}

export default function NotificationKinds(): ReactNode {
  const [muted, setMuted] = useSetting('mutedAlertKinds', showError);
  return (
    <Page>
      <PermissionCard />
      <Text tone="quiet">A kind that you turn off still arrives in your alert list, silently.</Text>
      {GROUPS.map((group) => (
        <Section key={group} title={group}>
          <Card>
            {ALERT_KINDS.filter((kind) => GROUP_OF[kind] === group).map((kind) => (
              <SwitchRow
                key={kind}
                label={ALERT_TITLES[kind]}
                value={!muted.includes(kind)}
                onChange={() => setMuted(toggled(muted, kind))}
              />
            ))}
          </Card>
        </Section>
      ))}
    </Page>
  );
}
