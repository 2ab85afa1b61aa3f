import { throwIfCancelled } from '@/domain/task';

import { waitForTimeout, waitUntilSettled } from '../../../dom/timers';
import { getLastChangeTime } from '../monitor/contentChanges';
import { isMonitoringComplete } from '../monitor/installMonitors';
import { hasPendingRequest, hasPendingTimer } from '../monitor/pendingWork';

/** A web view that is not on screen gets no animation frames. */
const FRAME_TIMEOUT_MS = 250;

/** Stands in for the timers and requests that incomplete monitoring cannot see. */
const UNMONITORED_QUIET_PERIOD_MS = 150;

/** An animation that started in the last frame may not have changed anything yet. */
const QUIET_PERIOD_MS = 40;

const REQUEST_TIMEOUT_MS = 8000;

/** Longer than the entry animations of common chart libraries. */
const DEFAULT_TIMEOUT_MS = 3000;

interface IdleOptions {
  /** Requests and timers that started before this time are ignored. */
  minStartTime: number;
  /** How long to wait for timers and changes, counted from the end of the last request. */
  timeoutMs?: number;
  signal: AbortSignal;
}

/** Resolves after the next frame's scroll and resize events and observer callbacks have run. */
export async function waitForFrame(): Promise<void> {
  // Intersection observers are notified last, some time after the animation frame callbacks.
  const notification = new Promise<void>((resolve) => {
    new IntersectionObserver((_entries, observer) => resolve(observer.disconnect())).observe(
      document.documentElement,
    );
  });
  await waitUntilSettled(notification, FRAME_TIMEOUT_MS);
  await waitForTimeout(0);
}

export async function waitUntil(
  isSatisfied: () => boolean,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!isSatisfied() && performance.now() < deadline) {
    await waitForFrame();
    throwIfCancelled(signal);
  }
}

/** Waits at least one frame, and then until requests, short timers and changes have ceased. */
export async function waitForIdle({
  minStartTime,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  signal,
}: IdleOptions): Promise<void> {
  const startTime = performance.now();
  let deadline = startTime + timeoutMs;
  let isIdle = false;
  while (!isIdle && performance.now() < deadline) {
    const frameStartTime = performance.now();
    const hadPendingWork = hasPendingRequest(minStartTime) || hasPendingTimer(minStartTime);
    await waitForFrame();
    throwIfCancelled(signal);

    const now = performance.now();
    const isLoading = hasPendingRequest(minStartTime);
    if (isLoading && now - startTime < REQUEST_TIMEOUT_MS) deadline = now + timeoutMs;
    const isQuiet = isMonitoringComplete()
      ? getLastChangeTime() < Math.min(frameStartTime, now - QUIET_PERIOD_MS)
      : Math.max(getLastChangeTime(), startTime) < now - UNMONITORED_QUIET_PERIOD_MS;
    isIdle = isQuiet && !hadPendingWork && !isLoading && !hasPendingTimer(minStartTime);
  }
}
