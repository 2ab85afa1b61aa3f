import { getUserMessage } from './errors';
import { validateNewPassword, validateRepeatedPassword } from './password';

it.each([4, 64])('accepts %i characters', (length) => {
  expect(validateNewPassword('a'.repeat(length))).toBeNull();
});

it.each([3, 65])('rejects %i characters', (length) => {
  expect(getUserMessage(validateNewPassword('a'.repeat(length)))).toBe('Use 4 to 64 characters.');
});

it('counts an emoji as one character', () => {
  expect(validateNewPassword('🔑🔑')?.code).toBe('invalidPasswordLength');
});

it('rejects a repeated password that differs', () => {
  expect(validateRepeatedPassword('abcd', 'abcD')?.code).toBe('passwordMismatch');
});
