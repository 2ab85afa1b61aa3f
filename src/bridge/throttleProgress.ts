const MIN_PROGRESS_STEP = 0.02;

/**
 * Returns a function that calls `sendProgress` only for an advance of at least MIN_PROGRESS_STEP, so
 * that a loop can report on every iteration. A step back is never sent.
 */
export function throttleProgress(
  sendProgress: (fraction: number) => void,
): (fraction: number) => void {
  let reportedFraction = 0;
  return (fraction) => {
    if (fraction - reportedFraction < MIN_PROGRESS_STEP) return;
    reportedFraction = fraction;
    sendProgress(fraction);
  };
}
