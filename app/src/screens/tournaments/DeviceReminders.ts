import { alertsChanged } from '@squash/core/alerts/api';
import { useEffect } from 'react';
import { useSocketEvent } from '../../api/socket';
import { planReminders } from '../../services/alertDelivery';
import { reloadWatched, usePlannedReminders } from '../../services/tournaments';

/** Keeps the reminders that the phone shows by itself in step with the watch list. */
export default function DeviceReminders(): null {
  const planned = usePlannedReminders().data?.items;
  useEffect(() => {
    if (planned) planReminders(planned);
  }, [planned]);
  // The alert may be of a moved deadline or a cancellation.
  useSocketEvent(alertsChanged, () => void reloadWatched());
  return null;
}
