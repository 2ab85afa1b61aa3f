import { AppError, type ErrorCode } from './errors';

/** Cancellation and progress of a long-running operation. */
export interface TaskOptions {
  signal?: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

interface Deadline {
  signal?: AbortSignal;
  timeoutMs: number;
  timeoutCode: ErrorCode;
}

function createCancellationError(): AppError {
  return new AppError('cancelled', 'signal was aborted');
}

// React Native's AbortSignal has neither throwIfAborted nor reason.
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw createCancellationError();
}

/** Settles as `promise` does, unless `signal` aborts or `timeoutMs` elapses first. */
export function awaitWithDeadline<Result>(
  promise: Promise<Result>,
  { signal, timeoutMs, timeoutCode }: Deadline,
): Promise<Result> {
  return new Promise<Result>((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new AppError(timeoutCode, `no result within timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    function handleAbort(): void {
      clearTimeout(timer);
      reject(createCancellationError());
    }
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    void promise.then(resolve, reject).finally(() => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
    });
  });
}

/** As awaitWithDeadline, for an operation that stops when the signal that it receives aborts. */
export async function runWithDeadline<Result>(
  operation: (signal: AbortSignal) => Promise<Result>,
  deadline: Deadline,
): Promise<Result> {
  const controller = new AbortController();
  try {
    return await awaitWithDeadline(operation(controller.signal), deadline);
  } catch (error) {
    controller.abort();
    throw error;
  }
}

/** Returns the options of a step that covers `startFraction` to `endFraction` of `task`. */
export function createSubtask(
  task: TaskOptions,
  startFraction: number,
  endFraction: number,
): TaskOptions {
  return {
    signal: task.signal,
    onProgress: (fraction) =>
      task.onProgress?.(startFraction + fraction * (endFraction - startFraction)),
  };
}
