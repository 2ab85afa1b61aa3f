import type { ResponseMetadata } from '@/adapters/deviceApis';
import type { ConversionJob } from '@/domain/conversionJob';
import { AppError, toAppError } from '@/domain/errors';
import type { LibraryDocument } from '@/domain/library';
import { MAX_PDF_SIZE_BYTES } from '@/domain/pdfLimits';
import { runWithDeadline, throwIfCancelled, type TaskOptions } from '@/domain/task';
import { getUrlFileName, isHttpsUrl, removeCredentials } from '@/domain/url';

import { importPdf } from '../documents/importPdf';
import type { Services } from '../Services';
import { runInTemporaryDirectory } from '../temporaryFiles';

const METADATA_TIMEOUT_MS = 4_000;
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

const PDF_NAME_PATTERN = /\.pdf\b/i;

function isPdfResponse(response: ResponseMetadata): boolean {
  if (response.statusCode >= 400) return false;
  const contentType = response.contentType ?? '';
  if (/^application\/(x-)?pdf/i.test(contentType)) return true;
  const fileName = response.contentDisposition ?? getUrlFileName(response.url);
  return !/html/i.test(contentType) && PDF_NAME_PATTERN.test(fileName);
}

/** Asks with HEAD, because a GET before the Preview's own would use up a one-time link. */
async function mayServePdf(services: Services, url: string, task: TaskOptions): Promise<boolean> {
  const response = await runWithDeadline((signal) => services.network.fetchMetadata(url, signal), {
    signal: task.signal,
    timeoutMs: METADATA_TIMEOUT_MS,
    timeoutCode: 'loadTimeout',
    // The Preview's own request reports a network failure with its cause.
  }).catch(() => null);
  throwIfCancelled(task.signal);
  if (response === null) return false;
  // Some servers refuse HEAD, as file stores do for a signed address.
  const isRefused = response.statusCode >= 400;
  return isRefused ? PDF_NAME_PATTERN.test(response.url) : isPdfResponse(response);
}

async function downloadPdf(
  services: Services,
  request: { url: string; destinationUri: string },
  task: TaskOptions,
): Promise<ResponseMetadata> {
  const options = { ...request, maxSizeBytes: MAX_PDF_SIZE_BYTES, shouldReadBody: isPdfResponse };
  try {
    return await runWithDeadline(
      (signal) => services.network.downloadFile({ ...options, signal }),
      { signal: task.signal, timeoutMs: DOWNLOAD_TIMEOUT_MS, timeoutCode: 'operationTimeout' },
    );
  } catch (error) {
    throw toAppError(error, error instanceof RangeError ? 'pdfTooLarge' : 'connectionFailed');
  }
}

/**
 * Stores the PDF at the job's address in the Library, or returns null if it serves anything else.
 * Android's web view would put such a file in the public Downloads directory without an event.
 */
export async function importRemotePdf(
  services: Services,
  job: ConversionJob,
  task: TaskOptions,
): Promise<LibraryDocument | null> {
  if (!(await mayServePdf(services, job.source, task))) return null;

  return runInTemporaryDirectory(services, async (directoryUri) => {
    const destinationUri = `${directoryUri}download.pdf`;
    const response = await downloadPdf(services, { url: job.source, destinationUri }, task);
    if (!isHttpsUrl(response.url)) {
      throw new AppError('insecureUrl', `source ${job.source} redirected to ${response.url}`);
    }
    if (!isPdfResponse(response)) return null;
    return importPdf(services, {
      uri: destinationUri,
      name: getUrlFileName(response.url),
      sourceRef: removeCredentials(job.source),
      jobId: job.id,
    });
  });
}
