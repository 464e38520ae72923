import { DrizzleQueryError } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { describeError, withoutValues } from './log';

it.each([
  ['invalid input syntax for type uuid: "Asha Rao"', 'invalid input syntax for type uuid: …'],
  ['No such user asha@test.example here', 'No such user … here'],
  ['Reply was already sent in /players/nearby?lat=8.5', 'Reply was already sent in …'],
  ['cannot dial +91 98765 43210 at 8.5', 'cannot dial … … … at …'],
  ['bad token kXwQpLmZaBcDeFgHiJkLmNoPqRsTuVwXyZ', 'bad token …'],
  ['Unexpected end of "a note\nthat was cut', 'Unexpected end of …'],
])('keeps the words of %j and drops its values', (message, logged) => {
  expect(withoutValues(message)).toBe(logged);
});

it("describes a failed query without the query's values or the row", () => {
  const cause = Object.assign(new Error('duplicate key "x"\n    at asha@test.example'), {
    code: '23505',
    constraint: 'users_email_unique',
    detail: 'Key (email)=(asha@test.example) already exists.',
  });
  const failure = new DrizzleQueryError('insert into users', ['asha@test.example'], cause);
  const described = describeError(new Error('Could not save', { cause: failure }));
  expect(described).toMatchObject({
    message: 'Could not save',
    stack: expect.arrayContaining([expect.stringContaining('log.test.ts')]),
    cause: { code: '23505', constraint: 'users_email_unique' },
  });
  expect(JSON.stringify(described)).not.toContain('asha');
});
