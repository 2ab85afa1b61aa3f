import type { AppError } from '@/domain/errors';
import {
  MAX_PASSWORD_LENGTH,
  validateNewPassword,
  validateRepeatedPassword,
} from '@/domain/password';

export type PasswordFieldName = 'password' | 'repeatedPassword';

type PasswordFormValues = Record<PasswordFieldName, string>;

/** Returns the errors to show, which exclude those that further typing could still correct. */
export function getVisibleErrors(
  { password, repeatedPassword }: PasswordFormValues,
  focusedField: PasswordFieldName | null,
): Record<PasswordFieldName, AppError | null> {
  const isPasswordIncomplete =
    password === '' || (focusedField === 'password' && password.length <= MAX_PASSWORD_LENGTH);
  const isRepetitionIncomplete =
    repeatedPassword === '' ||
    (focusedField === 'repeatedPassword' && password.startsWith(repeatedPassword));
  return {
    password: isPasswordIncomplete ? null : validateNewPassword(password),
    repeatedPassword: isRepetitionIncomplete
      ? null
      : validateRepeatedPassword(password, repeatedPassword),
  };
}

export function isPasswordFormValid({ password, repeatedPassword }: PasswordFormValues): boolean {
  return !validateNewPassword(password) && !validateRepeatedPassword(password, repeatedPassword);
}
