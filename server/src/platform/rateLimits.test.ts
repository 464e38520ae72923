import { describe, expect, it } from 'vitest';
import { JOIN_ROOM, LEAVE_ROOM } from '@squash/core/api/socket';
import { sharedTestServer, type TestServer } from '../testing/testServer';
import { MESSAGES_PER_SOCKET_MINUTE } from './rateLimits';

/** How many requests have been counted against whoever the server takes this caller for. */
async function counted(
  server: TestServer,
  remoteAddress: string,
  headers = {},
  url = '/tournaments',
) {
  const reply = await server.http.inject({ url, remoteAddress, headers });
  return (
    Number(reply.headers['x-ratelimit-limit']) - Number(reply.headers['x-ratelimit-remaining'])
  );
}
const forwardedFor = (addresses: string) => ({ 'x-forwarded-for': addresses });

describe('with no proxy', () => {
  const server = sharedTestServer({ settings: { RATE_LIMIT: 'on' } });

  it('ignores a forwarded address', async () => {
    expect(await counted(server, '192.0.2.1', forwardedFor('198.51.100.1'))).toBe(1);
    expect(await counted(server, '192.0.2.1', forwardedFor('198.51.100.2'))).toBe(2);
  });

  it('counts an IPv6 subscriber once, and IPv4 the same however it arrives', async () => {
    expect(await counted(server, '2001:db8:0:1::1')).toBe(1);
    expect(await counted(server, '2001:db8:0:1:aaaa::2')).toBe(2);
    expect(await counted(server, '2001:db8:0:2::1')).toBe(1);
    expect(await counted(server, '192.0.2.2')).toBe(1);
    expect(await counted(server, '::ffff:192.0.2.2')).toBe(2);
  });

  it('counts members on one Wi-Fi apart, and neither files nor health against them', async () => {
    const wifi = '192.0.2.3';
    for (const email of ['first@test.example', 'second@test.example']) {
      const { token } = await server.signIn(email);
      expect(await counted(server, wifi, { authorization: `Bearer ${token}` })).toBe(1);
    }
    for (const url of ['/app/index.html', '/media/photo.webp', '/health']) {
      await counted(server, wifi, {}, url);
    }
    expect(await counted(server, wifi)).toBe(1);
  });

  it('cuts off a socket that floods, and no other', async () => {
    const [flooding, busy] = [await server.connect(), await server.connect()];
    const cutOff = new Promise((resolve) => flooding.once('disconnect', resolve));
    for (let sent = 0; sent < MESSAGES_PER_SOCKET_MINUTE; sent++) {
      flooding.emit(LEAVE_ROOM, 'match:none');
      if (sent % 2 === 0) busy.emit(LEAVE_ROOM, 'match:none');
    }
    expect(await cutOff).toBe('transport close');
    expect(await busy.emitWithAck(JOIN_ROOM, 'match:none')).toBe(false);
  });
});

describe('behind a proxy', () => {
  const PROXY = '10.0.0.5';
  const server = sharedTestServer({
    settings: { RATE_LIMIT: 'on', TRUST_PROXY: '10.0.0.0/24, ::1, loopback' },
  });

  it('counts the address that the proxy saw, whatever the caller put before it', async () => {
    expect(await counted(server, PROXY, forwardedFor('192.0.2.1'))).toBe(1);
    expect(await counted(server, PROXY, forwardedFor('192.0.2.2'))).toBe(1);
    expect(await counted(server, PROXY, forwardedFor('198.51.100.9, 192.0.2.1'))).toBe(2);
  });

  it('takes no word from a caller that goes around the proxy', async () => {
    expect(await counted(server, '192.0.2.7', forwardedFor('198.51.100.1'))).toBe(1);
    expect(await counted(server, '192.0.2.7', forwardedFor('198.51.100.2'))).toBe(2);
  });
});
