import { z } from 'zod';
import { endpoint } from '@squash/core/api/endpoint';
import { instant } from '@squash/core/api/fields';
import type { Area } from './area';
import { runJobs } from './jobs';

const setClock = endpoint({
  method: 'POST',
  path: '/dev/clock',
  summary: "Local mode only: set the server's clock and run every job that is due",
  access: 'staff',
  body: z.object({ now: instant }),
  reply: z.object({ failedJobs: z.array(z.string()) }),
});

export const devClockArea = (areas: Area[]): Area => ({
  routes(route) {
    route(setClock, async ({ context, body }) => {
      context.clock.set(new Date(body.now));
      return { failedJobs: await runJobs(context, areas) };
    });
  },
});
