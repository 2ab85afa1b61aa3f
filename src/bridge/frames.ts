/** Messages cross the native bridge in frames, so that no single string blocks the app's thread. */
const MAX_FRAME_LENGTH = 768 * 1024;

/** The limit on the buffered frames of all incomplete messages together. */
const MAX_BUFFERED_LENGTH = 32 * 1024 * 1024;

const FRAME_HEADER_PATTERN = /^pagefold:(\w{1,32}):(more|last):/;

/** Splits `text` between code points: the native bridge corrupts a lone surrogate. */
export function splitText(text: string, maxLength: number): string[] {
  const chunks: string[] = [];
  let start = 0;
  do {
    let end = Math.min(start + maxLength, text.length);
    const splitsSurrogatePair = (text.codePointAt(end - 1) ?? 0) > 0xffff;
    if (splitsSurrogatePair) end -= 1;
    chunks.push(text.slice(start, end));
    start = end;
  } while (start < text.length);
  return chunks;
}

export function encodeFrames(message: string): string[] {
  const messageId = Math.floor(Math.random() * Number.MAX_SAFE_INTEGER).toString(36);
  const chunks = splitText(message, MAX_FRAME_LENGTH);
  return chunks.map((chunk, index) => {
    const position = index === chunks.length - 1 ? 'last' : 'more';
    return `pagefold:${messageId}:${position}:${chunk}`;
  });
}

/**
 * Returns a function that takes each frame and returns the message that it completes, or null.
 * Any script in a page can post a string, so anything that is not a valid frame is ignored.
 */
export function createFrameDecoder(): (frame: string) => string | null {
  const incompleteMessages = new Map<string, string>();
  let bufferedLength = 0;

  return function decodeFrame(frame) {
    const [header, messageId, position] = FRAME_HEADER_PATTERN.exec(frame) ?? [];
    if (!header || !messageId || frame.length - header.length > MAX_FRAME_LENGTH) return null;

    const prefix = incompleteMessages.get(messageId) ?? '';
    const chunk = frame.slice(header.length);
    if (position === 'last') {
      incompleteMessages.delete(messageId);
      bufferedLength -= prefix.length;
      return prefix + chunk;
    }

    incompleteMessages.set(messageId, prefix + chunk);
    bufferedLength += chunk.length;
    if (bufferedLength > MAX_BUFFERED_LENGTH) {
      incompleteMessages.clear();
      bufferedLength = 0;
    }
    return null;
  };
}
