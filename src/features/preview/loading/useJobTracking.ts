import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import { playErrorHaptic } from '@/components/haptics';
import { showErrorToast } from '@/components/toasts';
import type { ConversionJob } from '@/domain/conversionJob';
import type { AppError } from '@/domain/errors';
import { useServices } from '@/runtime/RuntimeProvider';
import { failJob } from '@/services/conversion/failJob';

/** Keeps the stored job equal to what the Preview shows, so that Retry reopens the same state. */
export function useJobTracking(job: ConversionJob, error: AppError | null): void {
  const { source, mode, selectionRules } = job;
  const services = useServices();
  // A covered web view can still navigate or die, which must not affect the job's capture.
  const isFocused = useIsFocused();
  const hasRecordedErrorRef = useRef(false);

  const storeJob = useEffectEvent(async () => {
    const hasRecovered = hasRecordedErrorRef.current && error === null;
    hasRecordedErrorRef.current = error !== null;
    await Promise.all([
      services.jobs.updateJob(job.id, { source, mode, selectionRules }),
      error && failJob(services, job.id, error),
      hasRecovered &&
        services.jobs.updateJob(job.id, { state: 'loading', error: null, errorCode: null }),
    ]);
  });

  useEffect(() => {
    if (isFocused) storeJob().catch(showErrorToast);
  }, [isFocused, source, error, mode, selectionRules]);

  const showsError = isFocused && error !== null;
  useEffect(() => {
    if (showsError) playErrorHaptic();
  }, [showsError]);
}
