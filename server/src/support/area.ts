import { DONE } from '@squash/core/api/fields';
import { supportApi } from '@squash/core/support/api';
import { creditsApi } from '@squash/core/support/credits';
import { samplePlayers } from '../accounts/demo';
import type { Area } from '../platform/area';
import { only } from '../platform/sql';
import { listVenueSources } from './credits';
import { closeThread, listThreads, readThread } from './inbox';
import { purgeSupportMessages, sendSupportMessage, supportHistory } from './messages';

export const supportArea: Area = {
  routes(route) {
    route(supportApi.history, ({ context, user, params, query }) =>
      supportHistory(context, user, params.id, query),
    );
    route(
      supportApi.send,
      ({ context, user, params, body }) => sendSupportMessage(context, user, params.id, body),
      { rateLimit: { max: 30, timeWindow: '1 minute' } },
    );
    route(supportApi.inbox, ({ context, query }) => listThreads(context, query));
    route(supportApi.thread, ({ context, params }) => readThread(context, params.id));
    route(supportApi.close, ({ context, params }) =>
      closeThread(context, params.id).then(() => DONE),
    );
    route(creditsApi.venueSources, ({ context, query }) => listVenueSources(context, query));
  },
  async seedDemo(context) {
    const { id } = only(samplePlayers.slice(1));
    await sendSupportMessage(context, { id, staff: false }, id, {
      text: 'Sample message: my club has three courts now. Could you correct its page?',
    });
  },
  purgeUser: purgeSupportMessages,
};
