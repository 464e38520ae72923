import { expect, it } from 'vitest';
import { sharedTestServer } from '../testing/testServer';

const server = sharedTestServer({ settings: { RATE_LIMIT: 'on' } });

it('reports health, redirects to the app and describes its routes', async () => {
  expect((await server.http.inject('/health')).statusCode).toBe(200);
  expect((await server.http.inject('/')).headers.location).toBe('/app/');
  const { paths } = (await server.http.inject('/openapi.json')).json();
  expect(paths['/me'].patch.security).toEqual([{ session: [] }]);
});

it('refuses with a message alone', async () => {
  const refusals = await Promise.all([
    server.http.inject('/nowhere'),
    server.http.inject('/me'),
    server.http.inject('/clubs?limit=0'),
    server.http.inject({
      method: 'POST',
      url: '/auth/verify',
      payload: '{',
      headers: { 'content-type': 'application/json' },
    }),
  ]);
  expect(refusals.map(({ statusCode }) => statusCode)).toEqual([404, 401, 400, 400]);
  for (const refusal of refusals) expect(refusal.json()).toEqual({ message: expect.any(String) });
  expect(refusals[2].json().message).toMatch(/^Check limit/);
});

it('keeps the clock from players', async () => {
  const { token } = await server.newPlayer('Time Traveller');
  const headers = { authorization: `Bearer ${token}` };
  expect(
    (await server.http.inject({ method: 'POST', url: '/dev/clock', headers })).statusCode,
  ).toBe(403);
});

it('limits how often one caller asks for codes', async () => {
  const ask = () =>
    server.http.inject({
      method: 'POST',
      url: '/auth/request-code',
      payload: { email: 'a@test.example' },
    });
  for (let asked = 0; asked < 300; asked++) expect((await ask()).statusCode).toBe(200);
  expect((await ask()).json().message).toMatch(/^Too many requests/);
});
