// Taken before the page script instruments setTimeout, so that these timers are not page activity.
const setNativeTimeout = globalThis.setTimeout.bind(globalThis);

export function waitForTimeout(timeoutMs: number): Promise<void> {
  return new Promise((resolve) => setNativeTimeout(resolve, timeoutMs));
}

/** Resolves when `promise` settles or `timeoutMs` elapses, whichever is first. */
export async function waitUntilSettled(
  promise: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  await Promise.race([Promise.allSettled([promise]), waitForTimeout(timeoutMs)]);
}
