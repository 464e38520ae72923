import { sql } from 'drizzle-orm';
import type { Area } from './area';
import { MINUTE_MS } from './clock';
import type { Context } from './context';
import { withoutQueryValues } from './errorReply';

const RUNS_PER_VACUUM = 60;

/** Runs every job once. One that fails holds up no other; the names of those are returned. */
export async function runJobs(context: Context, areas: Area[]): Promise<string[]> {
  const failed: string[] = [];
  for (const [name, job] of areas.flatMap((area) => Object.entries(area.jobs ?? {}))) {
    try {
      await job(context);
    } catch (error) {
      failed.push(name);
      context.log.error({ err: withoutQueryValues(error), job: name }, 'job failed');
    }
  }
  return failed;
}

/** Runs the jobs now and then a minute after each run. Returns the way to stop. */
export function scheduleJobs(context: Context, areas: Area[]): () => Promise<void> {
  let runs = 0;
  let timer: NodeJS.Timeout | undefined;

  async function tick(): Promise<void> {
    await runJobs(context, areas);
    // The embedded database has no autovacuum.
    if (!context.config.databaseUrl && runs++ % RUNS_PER_VACUUM === 0) {
      await context.db.execute(sql`vacuum analyze`);
    }
    timer = setTimeout(() => (running = tick()), MINUTE_MS);
  }

  let running = tick();
  return () => running.then(() => clearTimeout(timer));
}
