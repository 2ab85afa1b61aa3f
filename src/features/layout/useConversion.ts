import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { playErrorHaptic, playSuccessHaptic } from '@/components/haptics';
import { hasErrorCode, toAppError, type AppError } from '@/domain/errors';
import type { RootStackParamList } from '@/domain/routes';
import { useServices } from '@/runtime/RuntimeProvider';
import {
  renderCapture,
  type ConversionResult,
  type RenderStage,
} from '@/services/conversion/renderCapture';

type ConversionState =
  { status: 'running'; stage: RenderStage } | { status: 'failed'; error: AppError };

interface ConversionHandlers {
  onSuccess: (result: ConversionResult) => void;
  onCancelled: () => void;
}

interface Conversion {
  state: ConversionState;
  /** A conversion that is already saving cannot be cancelled, and ends with `onSuccess`. */
  cancelConversion: () => void;
  retryConversion: () => void;
}

const INITIAL_STATE: ConversionState = { status: 'running', stage: 'layout' };

/** Renders the capture when the component mounts, and cancels when it unmounts. */
export function useConversion(
  { jobId, capture }: RootStackParamList['Progress'],
  { onSuccess, onCancelled }: ConversionHandlers,
): Conversion {
  const services = useServices();
  const [state, setState] = useState<ConversionState>(INITIAL_STATE);
  const [attemptCount, setAttemptCount] = useState(1);
  const abortControllerRef = useRef<AbortController>(null);

  const handleSuccess = useEffectEvent((result: ConversionResult) => {
    playSuccessHaptic();
    onSuccess(result);
  });
  const handleFailure = useEffectEvent((error: unknown) => {
    if (hasErrorCode(error, 'cancelled')) return onCancelled();
    playErrorHaptic();
    setState({ status: 'failed', error: toAppError(error) });
  });

  useEffect(() => {
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    let isCurrentAttempt = true;
    renderCapture(
      services,
      { jobId, capture },
      {
        signal: abortController.signal,
        onStage: (stage) => setState({ status: 'running', stage }),
      },
    ).then(
      (result) => isCurrentAttempt && handleSuccess(result),
      (error: unknown) => isCurrentAttempt && handleFailure(error),
    );
    return () => {
      isCurrentAttempt = false;
      abortController.abort();
    };
  }, [services, jobId, capture, attemptCount]);

  function retryConversion(): void {
    setState(INITIAL_STATE);
    setAttemptCount(attemptCount + 1);
  }

  return { state, cancelConversion: () => abortControllerRef.current?.abort(), retryConversion };
}
