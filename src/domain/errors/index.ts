import { CONVERSION_ERROR_MESSAGES } from './conversionErrors';
import { IMPORT_ERROR_MESSAGES } from './importErrors';
import { PDF_ERROR_MESSAGES } from './pdfErrors';
import { STORAGE_ERROR_MESSAGES } from './storageErrors';

/** The user-facing text of each error code. `{name}` is replaced with `parameters[name]`. */
const ERROR_MESSAGES = {
  ...CONVERSION_ERROR_MESSAGES,
  ...IMPORT_ERROR_MESSAGES,
  ...PDF_ERROR_MESSAGES,
  ...STORAGE_ERROR_MESSAGES,
  cancelled: 'Cancelled.',
  operationTimeout: 'This took too long and was stopped. Try a smaller page or file.',
  engineCrashed: 'This device ran out of memory. Try a smaller page or file.',
  unexpected: 'Something went wrong. Try again.',
} as const;

export type ErrorCode = keyof typeof ERROR_MESSAGES;
export type ErrorParameters = Record<string, string | number>;

/** An error whose `code` selects the user-facing text; `message` is technical and never shown. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly parameters: ErrorParameters;

  constructor(code: ErrorCode, message: string, parameters: ErrorParameters = {}) {
    super(message);
    this.name = 'AppError';
    this.code = code;
    this.parameters = parameters;
  }
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(ERROR_MESSAGES, value);
}

/** Returns `error` if it is an AppError, and otherwise wraps it with `defaultCode`. */
export function toAppError(error: unknown, defaultCode: ErrorCode = 'unexpected'): AppError {
  if (error instanceof AppError) return error;
  const message = error instanceof Error ? `${error.name}: ${error.message}` : String(error);
  return new AppError(defaultCode, message);
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof AppError && error.code === code;
}

export function getUserMessage(error: unknown): string {
  const { code, parameters } = toAppError(error);
  return ERROR_MESSAGES[code].replace(/\{(\w+)\}/g, (_, name: string) => String(parameters[name]));
}
