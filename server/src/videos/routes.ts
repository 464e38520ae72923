import { DONE } from '@squash/core/api/fields';
import { MAX_VIDEO_MEGABYTES, videosApi } from '@squash/core/videos/api';
import type { RegisterRoute } from '../platform/route';
import { openUpload } from '../platform/upload';
import { listVideos, readVideo, removeVideo } from './library';
import { receiveVideo } from './upload';
import {
  appAddressFor,
  connectYoutube,
  consentUrl,
  disconnectYoutube,
  youtubeAccessOf,
} from './youtube/account';

export function videoRoutes(route: RegisterRoute): void {
  route(videosApi.list, ({ context, user, query }) => listVideos(context, user.id, query));
  route(videosApi.read, ({ context, user, params }) => readVideo(context, user.id, params.id));
  route(videosApi.remove, ({ context, user, params }) =>
    removeVideo(context, user.id, params.id).then(() => DONE),
  );
  route(
    videosApi.upload,
    async ({ context, user, query, request }) => {
      const upload = await openUpload(request, MAX_VIDEO_MEGABYTES);
      // A browser reads no reply until it has sent everything, so an unread file is drained.
      return receiveVideo(context, user, upload, query).finally(() =>
        request.raw.unpipe().resume(),
      );
    },
    { rateLimit: { max: 30, timeWindow: '1 hour' } },
  );

  route(videosApi.access, ({ context, user }) => youtubeAccessOf(context, user.id));
  route(videosApi.askConsent, async ({ context, user, body, request }) => {
    const origin = context.config.publicUrl ?? `${request.protocol}://${request.host}`;
    const redirectUri = origin + videosApi.consentReturn.path;
    return { url: await consentUrl(context, user.id, { ...body, redirectUri }) };
  });
  route(videosApi.consentReturn, ({ query, reply }) => reply.redirect(appAddressFor(query)));
  route(videosApi.connect, ({ context, user, body }) =>
    connectYoutube(context, user.id, body).then(() => DONE),
  );
  route(videosApi.disconnect, ({ context, user }) =>
    disconnectYoutube(context, user.id).then(() => DONE),
  );
}
