import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import { setUpAlone } from './postgresDatabase';

export const DUE_WORK = 'due-work';

export interface JobQueue {
  /** Runs `work` unless another server has this minute's run. It gives the names of failed jobs. */
  takeRun(work: () => Promise<string[]>): Promise<void>;
  close(): Promise<void>;
}

/**
 * Shares the runs between servers. pg-boss's own workers and cron are not used: they leave
 * `complete` unawaited, which ends the process if the database stops during a job.
 */
export async function openJobQueue(pool: Pool, log: Logger): Promise<JobQueue> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    schedule: false,
  });
  boss.on('error', (err) => log.warn({ err }, 'job queue upkeep failed'));
  await setUpAlone(pool, async () => {
    await boss.start();
    // The next run does whatever a lost one left, so none is retried.
    await boss.createQueue(DUE_WORK, { name: DUE_WORK, retryLimit: 0 });
  });

  return {
    async takeRun(work) {
      await boss.send(DUE_WORK, {}, { singletonSeconds: 60 });
      const [run] = await boss.fetch(DUE_WORK);
      if (!run) return;
      const failedJobs = await work();
      if (failedJobs.length > 0) await boss.fail(DUE_WORK, run.id, { failedJobs });
      else await boss.complete(DUE_WORK, run.id);
    },
    close: () => boss.stop({ graceful: false }),
  };
}
