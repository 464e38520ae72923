import { expect, it } from 'vitest';
import { readConfig } from './config';

it('defaults to a local demo on loopback', () => {
  expect(readConfig({ PORT: '' })).toMatchObject({
    production: false,
    host: '127.0.0.1',
    port: 4000,
    seedDemo: true,
  });
});

it.each([
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://db'],
  ['SEED', 'yes'],
  ['ADMIN_EMAILS', 'a@test.example,b'],
  ['PUBLIC_URL', 'ftp://squash.example'],
  ['NODE_ENV', 'prod'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '2'],
  ['TRUST_PROXY', 'loopback, 0.0.0.0/0'],
])('names a bad %s', (name, value) => {
  expect(() => readConfig({ [name]: value })).toThrow(`${name}:`);
});

it('needs mail in production, where it seeds nothing', () => {
  expect(() => readConfig({ NODE_ENV: 'production' })).toThrow('SMTP_URL');
  const mail = { SMTP_URL: 'smtp://127.0.0.1', MAIL_FROM: 'squash@test.example' };
  expect(readConfig({ NODE_ENV: 'production', ...mail }).seedDemo).toBe(false);
});
