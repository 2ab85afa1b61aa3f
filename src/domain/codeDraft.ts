export const MAX_DRAFT_BYTES = 2 * 1024 * 1024;

/** A native text input sends and lays out its whole text at every keystroke, so it cannot hold more. */
export const MAX_EDITABLE_LENGTH = 50_000;

export interface TextSelection {
  start: number;
  end: number;
}

export function getUtf8ByteCount(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Returns the 1-based number of the line that contains `offset`. */
export function getLineNumber(text: string, offset: number): number {
  let lineNumber = 1;
  for (
    let index = text.indexOf('\n');
    index !== -1 && index < offset;
    index = text.indexOf('\n', index + 1)
  ) {
    lineNumber += 1;
  }
  return lineNumber;
}

export function replaceSelection(
  text: string,
  { start, end }: TextSelection,
  replacement: string,
): string {
  return text.slice(0, start) + replacement + text.slice(end);
}
