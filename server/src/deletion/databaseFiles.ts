import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';

const STATEMENTS = [
  // The planner's statistics hold samples of column values, and keep them when a table empties.
  'delete from pg_statistic',
  'vacuum full',
  'analyze',
  'select pg_switch_wal()',
  'checkpoint',
];

/**
 * Deleted rows stay readable in table files and the write-ahead log until those are written afresh.
 * A PostgreSQL server's files are its operator's to look after.
 */
export async function rewriteDatabaseFiles({ db, config }: Context): Promise<void> {
  if (config.databaseUrl) return;
  for (const statement of STATEMENTS) await db.execute(sql.raw(statement));
}
