export const PLACEHOLDERS = ['{title}', '{site}', '{date}', '{time}'];

export const MAX_PATTERN_LENGTH = 100;

/** Returns a user-facing error message, or null if `pattern` is valid. */
export function validatePattern(pattern: string): string | null {
  const unknownPlaceholder = pattern
    .match(/\{[^{}]*\}/g)
    ?.find((placeholder) => !PLACEHOLDERS.includes(placeholder.toLowerCase()));
  return unknownPlaceholder
    ? `${unknownPlaceholder} can’t be filled in. Use one of the four below.`
    : null;
}

export function appendPlaceholder(pattern: string, placeholder: string): string {
  const separator = /(^|[\s_([-])$/.test(pattern) ? '' : ' ';
  const extendedPattern = pattern + separator + placeholder;
  return extendedPattern.length > MAX_PATTERN_LENGTH ? pattern : extendedPattern;
}
