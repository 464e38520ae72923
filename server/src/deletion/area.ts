import { DONE } from '@squash/core/api/fields';
import { deletionApi } from '@squash/core/deletion/api';
import type { Area } from '../platform/area';
import { purgeDueAccounts } from './purge';
import { requestDeletion } from './request';

/** `areas` are those whose data a purge removes. */
export const deletionArea = (areas: Area[]): Area => ({
  routes(route) {
    route(deletionApi.request, ({ context, user }) =>
      requestDeletion(context, user.id).then(() => DONE),
    );
  },
  jobs: { purgeDueAccounts: (context) => purgeDueAccounts(context, areas) },
});
