import { z } from 'zod';
import { endpoint } from '@squash/core/api/endpoint';
import { instant } from '@squash/core/api/fields';
import type { Area } from './area';
import { runJobs } from './jobs';

/** Jobs look days ahead and back, and near the years 0 and 9999 those cannot be stored. */
const isInUsableYears = (now: string): boolean => now >= '1970' && now < '2100';

const setClock = endpoint({
  method: 'POST',
  path: '/dev/clock',
  summary: "Local mode only: set the server's clock and run every job that is due",
  access: 'staff',
  body: z.object({ now: instant.refine(isInUsableYears, 'Give a year from 1970 to 2099') }),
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
