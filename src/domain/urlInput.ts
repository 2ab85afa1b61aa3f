import { toAppError, type AppError } from './errors';
import { extractUrl, parseHttpsUrl } from './url';

/** Returns the reason why `text` is not an HTTPS address, or null if it is one. */
export function validateUrl(text: string): AppError | null {
  try {
    parseHttpsUrl(text);
    return null;
  } catch (error) {
    return toAppError(error);
  }
}

/** Returns the link in pasted or shared text, which may also be one address without a scheme. */
export function findAddress(text: string): string | null {
  const trimmedText = text.trim();
  const isAddress = !/\s/.test(trimmedText) && validateUrl(trimmedText) === null;
  return isAddress ? trimmedText : extractUrl(text);
}
