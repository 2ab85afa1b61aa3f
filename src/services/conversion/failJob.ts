import { getUserMessage, toAppError } from '@/domain/errors';

import type { Services } from '../Services';

/** Records `error` on the job. A cancellation is not a failure, and changes nothing. */
export async function failJob(services: Services, jobId: string, error: unknown): Promise<void> {
  const { code } = toAppError(error);
  if (code === 'cancelled') return;
  await services.jobs.updateJob(jobId, {
    state: 'failed',
    error: getUserMessage(error),
    errorCode: code,
  });
}
