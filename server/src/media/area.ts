import { MAX_MEDIA_MEGABYTES, mediaApi } from '@squash/core/media/api';
import type { Area } from '../platform/area';
import { readUpload } from '../platform/upload';
import { discardUploadsOf, storeUpload } from './photos';

export const mediaArea: Area = {
  routes(route) {
    route(
      mediaApi.upload,
      async ({ context, user, request }) => {
        const { bytes } = await readUpload(request, MAX_MEDIA_MEGABYTES);
        return { url: await storeUpload(context, user.id, bytes) };
      },
      { rateLimit: { max: 60, timeWindow: '1 hour' } },
    );
  },
  purgeUser: discardUploadsOf,
};
