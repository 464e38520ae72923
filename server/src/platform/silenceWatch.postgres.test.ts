import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { scratchDatabase } from '../testing/scratchPostgres';
import { startTestServer } from '../testing/testServer';

/** A way to the database whose open connections can go dead without closing. */
async function unreliableRouteTo(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const links = [];
  const relay = createServer((near) => {
    const far = connect(Number(target.port || 5432), target.hostname);
    for (const end of [near, far]) end.on('error', () => undefined);
    near.pipe(far).pipe(near);
    links.push(near, far);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    for (const end of links) end.destroy();
    relay.close();
  });
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relay.address().port}`;
  return { url: url.href, goDead: () => links.forEach((end) => end.unpipe()) };
}

it('gives up on connections that have gone silent, and carries on with new ones', async () => {
  const database = await scratchDatabase(process.env.TEST_DATABASE_URL);
  onTestFinished(database.drop);
  const route = await unreliableRouteTo(database.url);
  const server = await startTestServer({ settings: { DATABASE_URL: route.url } });
  onTestFinished(server.close);
  const health = async () => (await server.http.inject('/health')).statusCode;

  expect(await health()).toBe(200);
  route.goDead();
  expect(await health()).toBe(503);
  expect(await health()).toBe(200);
});
