import { ALERT_TITLES, type Alert, type AlertKind } from '@squash/core/alerts/api';
import type { ReactNode } from 'react';
import { deviceTime } from '../../components/deviceTime';
import type { IconName } from '../../components/Icon';
import { keepScoresWhole } from '../../components/keepScoresWhole';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { openPath } from '../../navigation/navigate';
import { useMarkAlertsRead } from '../../services/alerts';

const ICONS: Partial<Record<AlertKind, IconName>> = {
  entry_deadline: 'alarm-outline',
  entries_open: 'calendar-outline',
  tournament_changed: 'swap-horizontal-outline',
  tournament_started: 'flag-outline',
  tournament_invite: 'mail-outline',
  draw_published: 'git-network-outline',
  result: 'trophy-outline',
  match_to_confirm: 'help-circle-outline',
  match_confirmed: 'checkmark-circle-outline',
  match_disputed: 'alert-circle-outline',
  play_request: 'people-outline',
  chat_message: 'chatbubble-outline',
  open_game: 'tennisball-outline',
  league: 'shield-outline',
  ladder: 'podium-outline',
  video: 'videocam-outline',
  support_reply: 'help-buoy-outline',
};

export function AlertRow({ alert }: { alert: Alert }): ReactNode {
  const markRead = useMarkAlertsRead();
  const open = (): void => {
    if (!alert.read) markRead.mutate({ body: { ids: [alert.id] } });
    if (alert.link) openPath(alert.link);
  };
  return (
    <ListRow
      icon={ICONS[alert.kind] ?? 'notifications-outline'}
      title={ALERT_TITLES[alert.kind]}
      highlighted={!alert.read}
      onPress={alert.link || !alert.read ? open : undefined}
    >
      <Text>{keepScoresWhole(alert.text)}</Text>
      <Text variant="small" tone={alert.read ? 'quiet' : 'accent'}>
        {alert.read ? '' : 'New · '}
        {deviceTime(alert.createdAt)}
      </Text>
    </ListRow>
  );
}
