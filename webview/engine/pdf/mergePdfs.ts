import type { EngineRequest, ProgressReporter } from '@/bridge/engine/engineApi';
import type { PdfSummary } from '@/bridge/engine/pdfOperations';

import { writeFile } from '../files';
import { aesCipher } from './cipher/aesCipher';
import { loadPdf } from './editablePdf';
import { appendDocument } from './merge/appendDocument';
import { requiresPassword, serializePdf, type PdfFormat } from './serializePdf';
import { flattenPageTree, getPageRefs } from './structure/pageTree';

/** The first password applies, with the restrictions of both. */
function mergeFormats(first: PdfFormat, second: PdfFormat): PdfFormat {
  const encryptions = [first.encryption, second.encryption].filter((encryption) => !!encryption);
  const password = encryptions.find((encryption) => encryption.password)?.password ?? '';
  const restrictions = encryptions.flatMap((encryption) => encryption.restrictions);
  return {
    encryption: encryptions.length > 0 ? { password, restrictions } : null,
    usesObjectStreams: first.usesObjectStreams || second.usesObjectStreams,
  };
}

export async function mergePdfs(
  { sources, outputUri }: EngineRequest<'mergePdfs'>,
  reportProgress: ProgressReporter,
): Promise<PdfSummary> {
  const [firstSource, ...otherSources] = sources;
  if (!firstSource) throw new RangeError('sources is empty');
  const firstPdf = await loadPdf(firstSource);
  const catalog = flattenPageTree(firstPdf.document);
  let format: PdfFormat = firstPdf;

  for (const [index, source] of otherSources.entries()) {
    // Saving counts as one step.
    reportProgress((index + 1) / (sources.length + 1));
    const pdf = await loadPdf(source);
    appendDocument(catalog, flattenPageTree(pdf.document));
    format = mergeFormats(format, pdf);
  }

  reportProgress(sources.length / (sources.length + 1));
  await writeFile(outputUri, await serializePdf(catalog.context, format, aesCipher));
  return { pageCount: getPageRefs(catalog).length, isEncrypted: requiresPassword(format) };
}
