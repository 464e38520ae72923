import { spawnSync } from 'node:child_process';
import { startThrowawayPostgres } from '../bench/support/throwawayPostgres';

const postgres = await startThrowawayPostgres();
const { status } = spawnSync(
  'npx',
  ['vitest', 'run', '--project', 'server', ...process.argv.slice(2)],
  {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  },
);
postgres.remove();
process.exitCode = status ?? 1;
