import { DONE } from '@squash/core/api/fields';
import { liveApi as api } from '@squash/core/live/api';
import { publicOrigin } from '../platform/publicOrigin';
import type { RegisterRoute } from '../platform/route';
import { readFeed } from './feed';
import { takeResultPost, takeScorePost } from './posts';
import { readLiveSetUp, rotateSecret, setCourtStream } from './setUp';

export function liveRoutes(route: RegisterRoute): void {
  route(api.clock, ({ context }) => ({ now: context.clock.now().toISOString() }));
  route(api.setUp, ({ context, params, request }) =>
    readLiveSetUp(context, params.id, publicOrigin(context, request)),
  );
  route(api.rotateSecret, async ({ context, params, request }) => {
    await rotateSecret(context, params.id);
    return readLiveSetUp(context, params.id, publicOrigin(context, request));
  });
  route(api.setStream, ({ context, params, body }) =>
    setCourtStream(context, params.id, body).then(() => DONE),
  );
  route(api.feed, ({ context, params, request, reply }) => {
    void reply.header('cache-control', 'no-store');
    return readFeed(context, params.secret, publicOrigin(context, request));
  });
  route(api.postScore, ({ context, params, body }) => takeScorePost(context, params.secret, body));
  route(api.postResult, ({ context, params, body }) =>
    takeResultPost(context, params.secret, body),
  );
}
