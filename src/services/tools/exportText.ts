import type { TextSummary } from '@/bridge/engine/pdfOperations';
import { toSafeFileName } from '@/domain/fileName';
import { assertPageNumbers, listAllPageNumbers } from '@/domain/pageRanges';
import type { TaskOptions } from '@/domain/task';

import type { Services } from '../Services';
import { getEntryUri, runExport, type ExportResult } from './exportedFile';
import { runToolOperation } from './runToolOperation';
import { toPdfSource, type ToolInput } from './toolInput';

interface TextExportRequest {
  input: ToolInput;
  /** All pages by default. */
  pageNumbers?: number[];
}

/** `characterCount` is 0 for a scan without text. */
export type TextExport = ExportResult & TextSummary;

export async function exportText(
  services: Services,
  { input, pageNumbers = listAllPageNumbers(input.pageCount) }: TextExportRequest,
  task?: TaskOptions,
): Promise<TextExport> {
  assertPageNumbers(pageNumbers, input.pageCount);
  return runExport(services, async (directoryUri) => {
    const name = `${toSafeFileName(input.title)}.txt`;
    const uri = getEntryUri(directoryUri, name);
    const engineRequest = { ...toPdfSource(input), pageNumbers, outputUri: uri };
    const summary = await runToolOperation(services, 'extractText', engineRequest, task);
    const sizeBytes = (await services.fileSystem.getFileSize(uri)) ?? 0;
    return { ...summary, file: { uri, name, mimeType: 'text/plain', sizeBytes } };
  });
}
