import { useState, type ReactNode } from 'react';
import { ReminderCard } from '../../components/Card';
import { deviceTime } from '../../components/deviceTime';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/PagedList';
import { TabStrip } from '../../components/TabStrip';
import { useUser } from '../../context/session';
import { openPath, openTab } from '../../navigation/navigate';
import { useAlerts } from '../../services/alerts';
import { usePlannedReminders } from '../../services/tournaments';
import { AlertRow } from '../alerts/AlertRow';

const VIEWS = [
  { value: 'planned', label: 'Planned for later' },
  { value: 'sent', label: 'Sent' },
] as const;

const browse = { label: 'Browse tournaments', onPress: (): void => openTab('Tournaments') };

function PlannedReminders({ tabs }: { tabs: ReactNode }): ReactNode {
  const planned = usePlannedReminders();
  const muted = useUser().mutedAlertKinds.includes('entry_deadline');
  return (
    <PagedList
      query={{ ...planned, items: planned.data?.items ?? [] }}
      keyOf={({ key }) => key}
      header={
        <>
          {tabs}
          {muted && (
            <ReminderCard
              title="Entry deadline notifications are off"
              message="These reminders will arrive in your alert list, silently."
            />
          )}
        </>
      }
      renderItem={({ at, text, link }) => (
        <ListRow
          icon="alarm-outline"
          title={deviceTime(at)}
          detail={text}
          onPress={() => openPath(link)}
        />
      )}
      empty={{
        icon: 'alarm-outline',
        title: 'No reminders planned',
        message: 'Watch a tournament to be reminded a week and three days before entries close.',
        action: browse,
      }}
    />
  );
}

function SentAlerts({ tabs }: { tabs: ReactNode }): ReactNode {
  return (
    <PagedList
      query={useAlerts()}
      header={tabs}
      renderItem={(alert) => <AlertRow alert={alert} />}
      empty={{
        icon: 'notifications-outline',
        title: 'No alerts sent yet',
        message: 'Every alert is kept here, even if its notification did not reach you.',
        action: browse,
      }}
    />
  );
}

export default function QueuedAlerts(): ReactNode {
  const [view, setView] = useState<'planned' | 'sent'>('planned');
  const tabs = <TabStrip options={VIEWS} value={view} onChange={setView} />;
  return view === 'planned' ? <PlannedReminders tabs={tabs} /> : <SentAlerts tabs={tabs} />;
}
