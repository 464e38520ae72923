import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { accountsApi } from '@squash/core/accounts/api';
import { seedDemoOnce } from '../platform/demo';
import { openMailbox } from '../testing/mailbox';
import { sharedTestServer, startTestServer } from '../testing/testServer';
import { accountsArea } from './area';
import { sampleStaff, seedAccounts } from './demo';
import { openSession, randomToken, standInToken } from './sessions';
import { sessions, signInCodes, users } from './tables';

describe('local mode', () => {
  const server = sharedTestServer();

  it('gives one fixed token per address, however the address is typed', async () => {
    const first = await server.signIn('parent@test.example');
    const again = await server.signIn(' Parent@Test.example ');
    expect([again.id, again.token]).toEqual([first.id, first.token]);
    expect((await server.signIn('other@test.example')).token).not.toBe(first.token);
  });

  it('answers a wrong code and a bad address in plain words', async () => {
    const wrong = await server.attempt(accountsApi.verify, {
      body: { email: 'a@test.example', code: '123456' },
    });
    expect(wrong).toEqual({
      status: 400,
      body: { message: 'That code is wrong. Check it and try again.' },
    });
    const typo = await server.attempt(accountsApi.requestCode, { body: { email: 'nobody' } });
    expect(typo.body.message).toBe('Enter an e-mail address such as name@example.com');
  });

  it('revokes the token and its socket on sign-out', async () => {
    const player = await server.newPlayer('Leaving Player');
    const socket = await server.connect(player);
    const dropped = new Promise((resolve) => socket.once('disconnect', resolve));
    await player.call(accountsApi.signOut);
    await dropped;
    expect((await player.attempt(accountsApi.me)).status).toBe(401);
    await expect(server.connect(player)).rejects.toThrow('Your session has ended');
  });
});

describe('production, with a real SMTP server', () => {
  let mailbox, server;

  beforeAll(async () => {
    mailbox = await openMailbox();
    server = await startTestServer({ settings: { ...mailbox.settings, LOG_LEVEL: 'silent' } });
  });
  afterAll(async () => {
    await server.close();
    mailbox.close();
  });

  const askForCode = async (email) => {
    await server.call(accountsApi.requestCode, { body: { email } });
    return mailbox.lastCodeFor(email);
  };
  const verify = (email, code) => server.attempt(accountsApi.verify, { body: { email, code } });
  const waitMinutes = (minutes) =>
    server.context.clock.set(new Date(+server.context.clock.now() + minutes * 60_000));

  it('takes a mailed code once, and stores neither code nor token', async () => {
    const code = await askForCode('once@test.example');
    expect((await server.context.db.select().from(signInCodes))[0].codeHash).toMatch(
      /^[\da-f]{64}$/,
    );
    const tries = await Promise.all([
      verify('once@test.example', code),
      verify('once@test.example', code),
    ]);
    expect(tries.map(({ status }) => status).sort()).toEqual([200, 400]);
    const { token } = tries.find(({ status }) => status === 200).body;
    expect(JSON.stringify(await server.context.db.select().from(sessions))).not.toContain(token);
  });

  it('lets a code lapse after 10 minutes', async () => {
    const code = await askForCode('slow@test.example');
    waitMinutes(10);
    expect((await verify('slow@test.example', code)).body.message).toMatch(/expired/);
  });

  it('allows 5 tries', async () => {
    const code = await askForCode('guess@test.example');
    for (let tried = 0; tried < 5; tried++) {
      expect((await verify('guess@test.example', '000000')).status).toBe(400);
    }
    expect((await verify('guess@test.example', code)).status).toBe(429);
  });

  it('sends an address 5 codes an hour', async () => {
    for (let sent = 0; sent < 5; sent++) await askForCode('eager@test.example');
    await expect(askForCode('eager@test.example')).rejects.toThrow('429');
    waitMinutes(60);
    expect(await askForCode('eager@test.example')).toHaveLength(6);
  });

  it('says so when the mail is not accepted', async () => {
    await expect(askForCode('bounce@test.example')).rejects.toThrow('The code could not be sent');
  });

  it('takes no demo later, and lets in no sample account left by an earlier one', async () => {
    const { context } = server;
    await seedDemoOnce(context, [accountsArea]);
    expect(await context.db.$count(users, users.sample)).toBe(0);

    await seedAccounts(context);
    const token = randomToken();
    await openSession(context, sampleStaff.id, token);
    await expect(server.connect({ token })).rejects.toThrow('Your session has ended');
    expect(await verify(sampleStaff.email, await askForCode(sampleStaff.email))).toEqual({
      status: 403,
      body: { message: 'Sample accounts work only in the demo.' },
    });
  });

  it('has no stand-in token and no clock route', async () => {
    const email = 'carried@test.example';
    const { body } = await verify(email, await askForCode(email));
    await openSession(server.context, body.user.id, standInToken(email));
    const me = (token) =>
      server.http.inject({ url: '/me', headers: { authorization: `Bearer ${token}` } });
    expect((await me(body.token)).statusCode).toBe(200);
    expect((await me(standInToken(email))).statusCode).toBe(401);
    expect((await server.http.inject({ method: 'POST', url: '/dev/clock' })).statusCode).toBe(404);
    expect(await server.call(accountsApi.signInOptions)).toEqual({
      demo: false,
      sampleAccounts: [],
    });
  });
});
