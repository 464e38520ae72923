import { defaultExclude, defineConfig } from 'vitest/config';

/** These need a PostgreSQL, which `npm run test:postgres` provides. */
const postgresOnly = process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts'];

export default defineConfig({
  test: {
    // These only catch a hang, so they leave room for a slow, busy machine.
    testTimeout: 180_000,
    hookTimeout: 300_000,
    expect: { poll: { timeout: 30_000 } },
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
