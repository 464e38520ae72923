import { expect, it } from 'vitest';
import { accountsApi, STAND_IN_CODE } from '@squash/core/accounts/api';
import { sharedTestServer } from '../testing/testServer';

const server = sharedTestServer();

it('answers 503 when a transaction cannot begin, and gives the connection back', async () => {
  const body = { email: 'unlucky@test.example', code: STAND_IN_CODE };
  const { pool } = server;
  const dropConnection = (client) => client.connection.stream.destroy();

  pool.on('acquire', dropConnection);
  for (let tried = 0; tried <= pool.options.max; tried++) {
    expect((await server.attempt(accountsApi.verify, { body })).status).toBe(503);
  }
  expect((await server.http.inject('/health')).statusCode).toBe(503);
  pool.off('acquire', dropConnection);

  expect((await server.attempt(accountsApi.verify, { body })).status).toBe(200);
});
