import { useRef, useState } from 'react';

import { showErrorToast } from './toasts';

interface AsyncAction<Parameters extends unknown[]> {
  run: (...parameters: Parameters) => void;
  isRunning: boolean;
}

/** Adapts `action` to an event handler that ignores calls while one is running and reports failures. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  onError: (error: unknown) => void = showErrorToast,
): AsyncAction<Parameters> {
  const [isRunning, setIsRunning] = useState(false);
  // A second tap can arrive before the state has rendered.
  const isRunningRef = useRef(false);

  async function runOnce(parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch (error) {
      onError(error);
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run: (...parameters) => void runOnce(parameters), isRunning };
}
