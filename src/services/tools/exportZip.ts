import { toSafeFileName } from '@/domain/fileName';
import type { TaskOptions } from '@/domain/task';
import { createNameAllocator } from '@/domain/uniqueName';

import type { Services } from '../Services';
import { runExport, writeZipFile, type ExportResult } from './exportedFile';
import type { ToolInput } from './toolInput';

export interface ZipExport extends ExportResult {
  /** In the order of the inputs. */
  entries: { name: string; uri: string; sizeBytes: number }[];
}

function formatZipName([firstInput, ...otherInputs]: ToolInput[]): string {
  const firstName = toSafeFileName(firstInput?.title ?? '');
  return otherInputs.length === 0 ? firstName : `${firstName} and ${otherInputs.length} more`;
}

/** Stores the PDFs unchanged, so an encrypted input needs no password and stays encrypted. */
export function exportZip(
  services: Services,
  { inputs }: { inputs: ToolInput[] },
  task?: TaskOptions,
): Promise<ZipExport> {
  const allocateName = createNameAllocator();
  const entries = inputs.map(({ title, uri, sizeBytes }) => ({
    name: `${allocateName(toSafeFileName(title))}.pdf`,
    uri,
    sizeBytes,
  }));
  return runExport(services, async (directoryUri) => {
    const zipRequest = { directoryUri, baseName: formatZipName(inputs), entries };
    return { entries, file: await writeZipFile(services, zipRequest, task) };
  });
}
