import type { EngineRequest, ProgressReporter } from '@/bridge/engine/engineApi';
import type { PdfSummary } from '@/bridge/engine/pdfOperations';
import { COMPRESSION_LEVELS } from '@/domain/compression';

import { getFileSize, writeFile } from '../files';
import { aesCipher } from './cipher/aesCipher';
import { compressImages } from './compression/compressImages';
import { parsePdf } from './editablePdf';
import { readDecryptedPdf } from './readDecryptedPdf';
import { requiresPassword, serializePdf } from './serializePdf';

/** A reduction below one file system block frees no space. */
const MIN_REDUCTION_BYTES = 4096;

export async function compressPdf(
  { level, outputUri, ...source }: EngineRequest<'compressPdf'>,
  reportProgress: ProgressReporter,
): Promise<PdfSummary | null> {
  const { bytes, encryption } = await readDecryptedPdf(source);
  const { document } = await parsePdf({ bytes, encryption }, source.expectedPageCount);
  const pageCount = document.getPageCount();
  await compressImages({ document, bytes }, COMPRESSION_LEVELS[level], reportProgress);

  const format = { encryption, usesObjectStreams: true };
  const output = await serializePdf(document.context, format, aesCipher);
  if (output.length > (await getFileSize(source.uri)) - MIN_REDUCTION_BYTES) return null;
  await writeFile(outputUri, output);
  return { pageCount, isEncrypted: requiresPassword(format) };
}
