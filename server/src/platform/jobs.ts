import { sql } from 'drizzle-orm';
import type { Pool } from 'pg';
import type { Area } from './area';
import { MINUTE_MS } from './clock';
import type { Context } from './context';

const RUNS_PER_VACUUM = 60;
const QUEUE_POLL_MS = 5000;

type Stop = () => Promise<void>;

/** Runs every job once. One that fails holds up no other; the names of those are returned. */
export async function runJobs(context: Context, areas: Area[]): Promise<string[]> {
  const failed: string[] = [];
  for (const [name, job] of areas.flatMap((area) => Object.entries(area.jobs ?? {}))) {
    try {
      await job(context);
    } catch (error) {
      failed.push(name);
      context.log.error({ err: error, job: name }, 'job failed');
    }
  }
  return failed;
}

/** Runs `work` now and again after each pause, whether or not it fails. */
function repeat({ log }: Context, pauseMs: number, work: () => Promise<void>): Stop {
  let timer: NodeJS.Timeout | undefined;
  async function tick(): Promise<void> {
    await work().catch((err: unknown) => log.warn({ err }, 'jobs could not run'));
    timer = setTimeout(() => (running = tick()), pauseMs);
  }
  let running = tick();
  return () => running.then(() => clearTimeout(timer));
}

/** Runs the jobs every minute: on PostgreSQL, on whichever server is first. */
export async function scheduleJobs(context: Context, areas: Area[], pool?: Pool): Promise<Stop> {
  if (pool) {
    const queue = await (await import('./jobQueue')).openJobQueue(pool, context.log);
    const stop = repeat(context, QUEUE_POLL_MS, () => queue.takeRun(() => runJobs(context, areas)));
    return () => stop().then(queue.close);
  }
  let runs = 0;
  return repeat(context, MINUTE_MS, async () => {
    await runJobs(context, areas);
    // The embedded database has no autovacuum.
    if (runs++ % RUNS_PER_VACUUM === 0) await context.db.execute(sql`vacuum analyze`);
  });
}
