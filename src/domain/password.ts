import { AppError } from './errors';

export const MIN_PASSWORD_LENGTH = 4;
export const MAX_PASSWORD_LENGTH = 64;

/** Counts code points, so that an emoji is one character. */
export function validateNewPassword(password: string): AppError | null {
  const { length } = [...password];
  if (length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH) return null;
  return new AppError('invalidPasswordLength', `password has length ${length}`, {
    minLength: MIN_PASSWORD_LENGTH,
    maxLength: MAX_PASSWORD_LENGTH,
  });
}

export function validateRepeatedPassword(
  password: string,
  repeatedPassword: string,
): AppError | null {
  if (password === repeatedPassword) return null;
  return new AppError('passwordMismatch', 'repeatedPassword differs from password');
}
