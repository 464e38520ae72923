import { eq } from 'drizzle-orm';
import { StartupError } from './config';
import type { Context } from './context';
import { milestones } from './tables';

const PRODUCTION = 'production';

/** Local mode signs anyone in as anyone, so a forgotten NODE_ENV must not open real accounts. */
export async function keepProductionDataFromLocalMode({ db, config }: Context): Promise<void> {
  if (config.production) {
    await db.insert(milestones).values({ name: PRODUCTION }).onConflictDoNothing();
  } else if ((await db.$count(milestones, eq(milestones.name, PRODUCTION))) > 0) {
    throw new StartupError(
      'NODE_ENV: this database has been served in production, and local mode would let anyone sign in to its accounts. Set NODE_ENV=production.',
    );
  }
}
