import { alertsApi } from '@squash/core/alerts/api';
import { useEffect } from 'react';
import { credentials } from '../../api/credentials';
import { useStore } from '../../api/store';
import { showToast } from '../../components/toast';
import { useUser } from '../../context/session';
import { navigationRef, openPath } from '../../navigation/navigate';
import {
  deliverAlerts,
  forgetDeliveries,
  permissionAnswers,
  plannedReminders,
  scheduleReminders,
} from '../../services/alertDelivery';
import { useAlerts, useRefreshOnAlert } from '../../services/alerts';
import { notifier } from '../../services/notifier/notifier';

/** A marker's eyes are on the court, and a toast would cover the decision buttons. */
function showInApp({ text }: { text: string }): void {
  if (navigationRef.getCurrentRoute()?.name !== 'MarkedMatch') showToast(text);
}

/** Hands the account's alerts and reminders to the notifier for as long as it is signed in. */
export default function AlertDelivery(): null {
  const { id, mutedAlertKinds } = useUser();
  const alerts = useAlerts(useRefreshOnAlert(alertsApi.list)).firstPage?.items;
  const reminders = useStore(plannedReminders);
  const answers = useStore(permissionAnswers);

  useEffect(() => notifier.onNotification(({ link }) => openPath(link ?? '/alerts')), []);

  useEffect(() => {
    if (!alerts) return;
    deliverAlerts(alerts, mutedAlertKinds, showInApp).catch(console.warn);
  }, [alerts, mutedAlertKinds]);

  useEffect(() => {
    if (reminders) scheduleReminders(reminders, mutedAlertKinds).catch(console.warn);
  }, [reminders, mutedAlertKinds, answers]);

  useEffect(
    () =>
      credentials.subscribe(() => {
        if (credentials.get()?.userId !== id) forgetDeliveries().catch(console.warn);
      }),
    [id],
  );

  return null;
}
