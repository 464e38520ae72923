import { alertsApi } from '@squash/core/alerts/api';
import { DONE } from '@squash/core/api/fields';
import type { Area } from '../platform/area';
import { listAlerts, markAlertsRead, purgeAlerts } from './alerts';

export const alertsArea: Area = {
  routes(route) {
    route(alertsApi.list, ({ context, user, query }) => listAlerts(context, user.id, query));
    route(alertsApi.markRead, ({ context, user, body }) =>
      markAlertsRead(context, user.id, body.ids).then(() => DONE),
    );
  },
  purgeUser: purgeAlerts,
};
