import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';

import { playErrorHaptic } from '@/components/haptics';
import { showErrorToast } from '@/components/toasts';
import type { ConversionJob } from '@/domain/conversionJob';
import { toAppError, type AppError } from '@/domain/errors';
import { useServices } from '@/runtime/RuntimeProvider';
import { discardJob } from '@/services/conversion/discardJob';
import { failJob } from '@/services/conversion/failJob';
import { loadSource, type LoadedSource } from '@/services/conversion/loadSource';

import { useDirectoryCleanup } from '../useDirectoryCleanup';

interface JobSource {
  /** Undefined while loading, and after a failure. */
  source: LoadedSource | undefined;
  error: AppError | null;
  /** Undefined if the load reports no progress. */
  fraction: number | undefined;
  retryLoad: () => void;
}

/** Loads the job's source, and discards the job if the user leaves before it has ended. */
export function useJobSource(job: ConversionJob): JobSource {
  const services = useServices();
  const navigation = useNavigation();
  const [attemptCount, setAttemptCount] = useState(0);
  const [fraction, setFraction] = useState<number>();

  async function loadJobSource(signal: AbortSignal): Promise<LoadedSource> {
    try {
      return await loadSource(services, job, { signal, onProgress: setFraction });
    } catch (error) {
      if (!signal.aborted) playErrorHaptic();
      await failJob(services, job.id, error);
      throw error;
    }
  }

  const { data: source, error } = useQuery({
    queryKey: ['jobSource', useId(), attemptCount],
    queryFn: ({ signal }) => loadJobSource(signal),
  });
  useDirectoryCleanup(source?.type === 'page' ? source.directoryUri : null);

  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        () => void discardJob(services, job.id).catch(showErrorToast),
      ),
    [navigation, services, job.id],
  );

  function retryLoad(): void {
    setFraction(undefined);
    setAttemptCount((count) => count + 1);
  }

  return { source, error: error && toAppError(error), fraction, retryLoad };
}
