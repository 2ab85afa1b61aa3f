import { getVisibleErrors, isPasswordFormValid } from './passwordForm';

describe('getVisibleErrors', () => {
  it('accepts a short password while it is being typed', () => {
    expect(
      getVisibleErrors({ password: 'ab', repeatedPassword: '' }, 'password').password,
    ).toBeNull();
  });

  it('reports a short password once its field loses the focus', () => {
    const errors = getVisibleErrors({ password: 'ab', repeatedPassword: '' }, 'repeatedPassword');
    expect(errors.password?.code).toBe('invalidPasswordLength');
  });

  it('reports a long password at once', () => {
    const errors = getVisibleErrors({ password: 'a'.repeat(65), repeatedPassword: '' }, 'password');
    expect(errors.password?.code).toBe('invalidPasswordLength');
  });

  it('accepts a prefix of the password while the repetition is being typed', () => {
    const errors = getVisibleErrors(
      { password: 'abcd', repeatedPassword: 'ab' },
      'repeatedPassword',
    );
    expect(errors.repeatedPassword).toBeNull();
  });

  it('reports a repetition at its first differing character', () => {
    const errors = getVisibleErrors(
      { password: 'abcd', repeatedPassword: 'ax' },
      'repeatedPassword',
    );
    expect(errors.repeatedPassword?.code).toBe('passwordMismatch');
  });
});

describe('isPasswordFormValid', () => {
  it.each([
    ['abcd', 'abcd', true],
    ['abc', 'abc', false],
    ['abcd', '', false],
  ])('for "%s" and "%s" is %s', (password, repeatedPassword, expected) => {
    expect(isPasswordFormValid({ password, repeatedPassword })).toBe(expected);
  });
});
