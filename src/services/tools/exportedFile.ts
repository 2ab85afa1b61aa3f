import type { TaskOptions } from '@/domain/task';

import type { Services } from '../Services';
import { populateTemporaryDirectory } from '../temporaryFiles';
import { runToolOperation } from './runToolOperation';

/** A temporary file whose name on disk is `name`, so that it can be shared without a copy. */
export interface ExportedFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface ExportResult {
  /** Holds every file of the export. The caller deletes it. */
  directoryUri: string;
  file: ExportedFile;
}

export function getEntryUri(directoryUri: string, name: string): string {
  return directoryUri + encodeURIComponent(name);
}

/** Runs `writeFiles` with a new temporary directory, which is kept only if it succeeds. */
export function runExport<Result>(
  services: Services,
  writeFiles: (directoryUri: string) => Promise<Result>,
): Promise<Result & { directoryUri: string }> {
  return populateTemporaryDirectory(services, async (directoryUri) => ({
    ...(await writeFiles(directoryUri)),
    directoryUri,
  }));
}

interface ZipRequest {
  directoryUri: string;
  baseName: string;
  entries: { name: string; uri: string }[];
}

export async function writeZipFile(
  services: Services,
  { directoryUri, baseName, entries }: ZipRequest,
  task?: TaskOptions,
): Promise<ExportedFile> {
  const name = `${baseName}.zip`;
  const outputUri = getEntryUri(directoryUri, name);
  const zip = await runToolOperation(services, 'createZip', { entries, outputUri }, task);
  return { uri: outputUri, name, mimeType: 'application/zip', sizeBytes: zip.sizeBytes };
}
