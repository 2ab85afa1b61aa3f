import { useEffect, useRef, useState } from 'react';

import { hasErrorCode } from '@/domain/errors';
import type { TaskOptions } from '@/domain/task';

/** Progress is rounded to this many steps, which limits the number of renders. */
const PROGRESS_STEP_COUNT = 50;

export type TaskState =
  | { status: 'idle' }
  | { status: 'running'; fraction?: number }
  | { status: 'failed'; error: unknown; retry: () => void };

interface CancellableTask {
  state: TaskState;
  /** Does nothing while an operation is running. */
  start: (operation: (task: TaskOptions) => Promise<void>) => void;
  /** Aborts the running operation, or clears a failure. */
  cancel: () => void;
}

export function useCancellableTask(): CancellableTask {
  const [state, setState] = useState<TaskState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function reportProgress(exactFraction: number): void {
    const fraction = Math.ceil(exactFraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT;
    setState((previous) =>
      previous.status === 'running' && previous.fraction !== fraction
        ? { status: 'running', fraction }
        : previous,
    );
  }

  async function runOperation(operation: (task: TaskOptions) => Promise<void>): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    setState({ status: 'running' });
    try {
      await operation({ signal: controllerRef.current.signal, onProgress: reportProgress });
      setState({ status: 'idle' });
    } catch (error) {
      if (hasErrorCode(error, 'cancelled')) setState({ status: 'idle' });
      else setState({ status: 'failed', error, retry: () => void runOperation(operation) });
    } finally {
      controllerRef.current = null;
    }
  }

  function cancelOperation(): void {
    if (controllerRef.current) controllerRef.current.abort();
    else setState({ status: 'idle' });
  }

  return { state, start: (operation) => void runOperation(operation), cancel: cancelOperation };
}
