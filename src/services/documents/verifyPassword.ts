import type { LibraryDocument } from '@/domain/library';

import type { Services } from '../Services';
import { runBestEffort } from './cleanup';

/** Rejects with `incorrectPassword`, or returns the document with its actual page count. */
export async function verifyPassword(
  { engine, files, documents }: Services,
  document: LibraryDocument,
  password: string,
): Promise<LibraryDocument> {
  const uri = files.getDocumentUri(document);
  const { pageCount } = await engine.runOperation('inspectPdf', { uri, password });
  if (pageCount !== document.pageCount) {
    await runBestEffort(() => documents.setPageCount(document.id, pageCount));
  }
  return { ...document, pageCount };
}
