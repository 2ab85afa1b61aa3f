import type { ArchivePage, SourceFile } from '@/bridge/engine/importOperations';
import { findDefaultPagePath, normalizeArchivePath } from '@/domain/archivePaths';
import type { ConversionJob } from '@/domain/conversionJob';
import { AppError } from '@/domain/errors';
import { getFileNameFromUri, getImportDisplayName } from '@/domain/importedFile';
import type { LibraryDocument } from '@/domain/library';
import { throwIfCancelled, type TaskOptions } from '@/domain/task';
import { copyVerifiedFile } from '@/storage/verifiedFiles';

import { createJob } from '../conversion/createJob';
import { discardJob } from '../conversion/discardJob';
import { importPdf } from '../documents/importPdf';
import type { Services } from '../Services';

export interface ImportRequest {
  uri: string;
  /** Defaults to the last segment of `uri`. */
  name?: string;
  /** The ZIP member to open; defaults to the archive's index or its only HTML file. */
  entryPath?: string;
}

export type ImportResult =
  | { type: 'job'; job: ConversionJob }
  | { type: 'pdf'; document: LibraryDocument }
  | { type: 'entryChoice'; entries: ArchivePage[] };

/** Creates a job with its own copy of the file, so that it can be retried later. */
async function createFileJob(
  services: Services,
  { uri, name, entryPath }: SourceFile & { entryPath?: string },
  { signal }: TaskOptions,
): Promise<ImportResult> {
  const job = await createJob(services, { sourceType: 'file', source: name, entryPath });
  try {
    await copyVerifiedFile(services.fileSystem, uri, services.files.getSourceUri(job.id));
    throwIfCancelled(signal);
    return { type: 'job', job };
  } catch (error) {
    await discardJob(services, job.id);
    throw error;
  }
}

/** Validates a picked or shared file and starts its job. The file at `uri` is only read. */
export async function importFile(
  services: Services,
  request: ImportRequest,
  task: TaskOptions = {},
): Promise<ImportResult> {
  const { uri, name = getFileNameFromUri(uri) } = request;
  const { format, pages } = await services.engine.runOperation(
    'inspectSource',
    { uri, name },
    task,
  );

  const file = { uri, name: request.name ?? getImportDisplayName(name, format) };
  if (format === 'pdf') return { type: 'pdf', document: await importPdf(services, file, task) };
  if (format !== 'zip') return createFileJob(services, file, task);

  const pagePaths = pages.map((page) => page.path);
  const entryPath = request.entryPath
    ? normalizeArchivePath(request.entryPath)
    : findDefaultPagePath(pagePaths);
  if (entryPath === null) return { type: 'entryChoice', entries: pages };
  if (!pagePaths.includes(entryPath)) {
    throw new AppError('archiveEntryMissing', `entryPath ${entryPath} is not a page of ${name}`);
  }
  return createFileJob(services, { ...file, entryPath }, task);
}
