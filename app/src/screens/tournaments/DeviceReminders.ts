import { useEffect } from 'react';
import { planReminders } from '../../services/alertDelivery';
import { useAlerts } from '../../services/alerts';
import { reloadWatched, usePlannedReminders } from '../../services/tournaments';

/** Keeps the reminders that the phone shows by itself in step with the watch list. */
export default function DeviceReminders(): null {
  const planned = usePlannedReminders().data?.items;
  useEffect(() => {
    if (planned) planReminders(planned);
  }, [planned]);

  // A new alert about a tournament may mean a moved deadline or a cancellation.
  const latest = useAlerts().items.find(({ link }) => link?.startsWith('/tournaments/'))?.id;
  useEffect(() => {
    if (latest) void reloadWatched();
  }, [latest]);
  return null;
}
