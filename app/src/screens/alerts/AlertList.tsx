import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { PagedList } from '../../components/PagedList';
import { Text } from '../../components/Text';
import { showError } from '../../components/toast';
import { openTab } from '../../navigation/navigate';
import { useAlerts, useMarkAlertsRead } from '../../services/alerts';
import { AlertRow } from './AlertRow';

export default function AlertList(): ReactNode {
  const alerts = useAlerts();
  const markRead = useMarkAlertsRead();
  const unread = alerts.firstPage?.unread ?? 0;
  return (
    <PagedList
      query={alerts}
      renderItem={(alert) => <AlertRow alert={alert} />}
      header={
        unread > 0 && (
          <Row wrap spread>
            <Text variant="heading">{unread} unread</Text>
            <Button
              kind="link"
              label="Mark all as read"
              busy={markRead.isPending}
              onPress={() => markRead.mutate({ body: {} }, { onError: showError })}
            />
          </Row>
        )
      }
      empty={{
        icon: 'notifications-outline',
        title: 'No alerts yet',
        message: 'Watch a tournament to hear about its deadline, its draw and its results.',
        action: { label: 'Browse tournaments', onPress: () => openTab('Tournaments') },
      }}
    />
  );
}
