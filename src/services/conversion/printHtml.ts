import pLimit from 'p-limit';

import type { PrintRequest } from '@/adapters/deviceApis';
import { toAppError } from '@/domain/errors';
import { awaitWithDeadline, runWithDeadline, throwIfCancelled } from '@/domain/task';
import { translateWriteError } from '@/storage/freeSpace';

import type { Services } from '../Services';

const PRINT_TIMEOUT_MS = 3 * 60_000;

// Concurrent calls of expo-print hang on Android.
const runExclusively = pLimit(1);

type PrintServices = Pick<Services, 'printer' | 'fileSystem'>;

/** expo-print cannot be interrupted, so a result that arrives after `signal` aborts is deleted. */
async function printToUri(
  { printer, fileSystem }: PrintServices,
  request: PrintRequest,
  outputUri: string,
  signal: AbortSignal,
): Promise<void> {
  throwIfCancelled(signal);
  const printedUri = await translateWriteError(fileSystem, () => printer.printToFile(request));
  if (signal.aborted) await fileSystem.deleteFile(printedUri);
  else await fileSystem.moveFile(printedUri, outputUri);
}

export async function printHtml(
  services: PrintServices,
  { outputUri, ...request }: PrintRequest & { outputUri: string },
  signal?: AbortSignal,
): Promise<void> {
  const deadline = { timeoutMs: PRINT_TIMEOUT_MS, timeoutCode: 'printFailed' } as const;
  try {
    await runWithDeadline(
      // The inner deadline releases the queue when a print never ends.
      (printSignal) =>
        runExclusively(() =>
          awaitWithDeadline(printToUri(services, request, outputUri, printSignal), deadline),
        ),
      { ...deadline, signal },
    );
  } catch (error) {
    throw toAppError(error, 'printFailed');
  }
}
