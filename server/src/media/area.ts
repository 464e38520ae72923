import { MAX_PHOTO_MEGABYTES, mediaApi } from '@squash/core/media/api';
import type { Area } from '../platform/area';
import { readUpload } from '../platform/upload';
import { discardPhotosOf, storePhoto } from './photos';

export const mediaArea: Area = {
  routes(route) {
    route(
      mediaApi.upload,
      async ({ context, user, request }) => {
        const { bytes } = await readUpload(request, MAX_PHOTO_MEGABYTES);
        return { url: await storePhoto(context, user.id, bytes) };
      },
      { rateLimit: { max: 60, timeWindow: '1 hour' } },
    );
  },
  purgeUser: discardPhotosOf,
};
