import {inviteRedemptionSchema, passwordSchema} from './accountSchemas.ts';
import {listIssues} from '../testing/listIssues.ts';

describe('passwordSchema', () => {
  it('keeps leading and trailing spaces', () => {
    expect(passwordSchema.parse(' 123456 ')).toBe(' 123456 ');
  });

  it.each([
    ['7 characters', 'x'.repeat(7), 'too_small'],
    ['257 characters', 'x'.repeat(257), 'too_big'],
    ['NUL', '12345678\0', 'invalid_character'],
  ])('rejects %s', (_name, password, code) => {
    expect(listIssues(passwordSchema, password)).toEqual([code]);
  });
});

describe('inviteRedemptionSchema', () => {
  it.each(['abcd2345', ' ABCD 2345\n', 'abcd-2345'])('normalizes %j', code => {
    expect(inviteRedemptionSchema.parse({code})).toEqual({code: 'ABCD2345'});
  });
});
