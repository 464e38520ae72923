import { z } from 'zod';
import { endpoint } from '../api/endpoint';

export const MAX_MEDIA_MEGABYTES = 20;

export const mediaApi = {
  upload: endpoint({
    method: 'POST',
    path: '/media',
    summary: 'Upload a photo, which is re-encoded without its metadata, or a short video',
    access: 'user',
    upload: true,
    reply: z.object({ url: z.string() }),
  }),
};
