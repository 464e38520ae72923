import { defaultExclude, defineConfig } from 'vitest/config';

/** These need a PostgreSQL, which `npm run test:postgres` provides. */
const postgresOnly = process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 60_000,
    hookTimeout: 120_000,
    projects: [
      { extends: true, test: { name: 'core', include: ['core/src/**/*.test.ts'] } },
      { extends: true, test: { name: 'scripts', include: ['scripts/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/src/**/*.test.ts'],
          exclude: [...defaultExclude, ...postgresOnly],
          globalSetup: 'server/src/testing/prepareDatabase.ts',
        },
      },
    ],
  },
});
