import { interceptMethod, observeMethod } from './interceptMethod';

/** An older request is a long poll or a stream, which is not worth waiting for. */
const MAX_REQUEST_AGE_MS = 8000;

/** A longer timer is a slide show, a poll or a timeout rather than a step of rendering. */
const MAX_TIMER_DELAY_MS = 1000;

/** A timer with more timers than this as its ancestors is a loop. */
const MAX_TIMER_DEPTH = 3;

const pendingRequests = new Set<{ startTime: number }>();
const timerStartTimes = new Map<unknown, number>();
let timerDepth = 0;

/** Counts `completion` as a pending request until it settles. */
export function trackRequest(completion: unknown): void {
  const request = { startTime: performance.now() };
  pendingRequests.add(request);
  const removeRequest = (): boolean => pendingRequests.delete(request);
  Promise.resolve(completion).then(removeRequest, removeRequest);
}

function monitorRequests(): void {
  observeMethod(window, 'fetch', (_window, _parameters, response) => trackRequest(response));
  for (const name of ['json', 'text', 'blob', 'arrayBuffer'] as const) {
    observeMethod(Response.prototype, name, (_response, _parameters, body) => trackRequest(body));
  }
  observeMethod(XMLHttpRequest.prototype, 'send', (request) => {
    if (request.readyState === XMLHttpRequest.DONE) return;
    trackRequest(new Promise((resolve) => request.addEventListener('loadend', resolve)));
  });
}

function monitorTimers(): void {
  interceptMethod(window, 'setTimeout', ({ parameters, callOriginal }) => {
    const [callback, delayMs] = parameters;
    if (typeof callback !== 'function') return callOriginal();
    const depth = timerDepth + 1;
    parameters[0] = (...callbackParameters: unknown[]) => {
      timerStartTimes.delete(timerId);
      timerDepth = depth;
      try {
        Reflect.apply(callback, window, callbackParameters);
      } finally {
        timerDepth = 0;
      }
    };
    const timerId = callOriginal();
    const isLongTimer = Number(delayMs) > MAX_TIMER_DELAY_MS;
    if (depth <= MAX_TIMER_DEPTH && !isLongTimer) timerStartTimes.set(timerId, performance.now());
    return timerId;
  });
  for (const name of ['clearTimeout', 'clearInterval'] as const) {
    observeMethod(window, name, (_window, [timerId]) => timerStartTimes.delete(timerId));
  }
}

export function monitorPendingWork(): void {
  monitorRequests();
  monitorTimers();
}

/** Whether a request that started at or after `minStartTime` is still running. */
export function hasPendingRequest(minStartTime: number): boolean {
  const earliestTime = Math.max(minStartTime, performance.now() - MAX_REQUEST_AGE_MS);
  return [...pendingRequests].some(({ startTime }) => startTime >= earliestTime);
}

/** Whether a short timer that was set at or after `minStartTime` has yet to fire. */
export function hasPendingTimer(minStartTime: number): boolean {
  return [...timerStartTimes.values()].some((startTime) => startTime >= minStartTime);
}
