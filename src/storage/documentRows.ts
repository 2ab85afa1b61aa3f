import type { LibraryDocument } from '@/domain/library';
import { createSearchKey, createSortKey } from '@/domain/textKeys';

import { JSON_LIST, type Transaction } from './Database';

export type DocumentRow = Omit<LibraryDocument, 'encrypted'> & { encrypted: number };

export const DOCUMENT_COLUMNS = `id, title, filePath, sourceType, sourceRef, pageCount, sizeBytes,
  encrypted, folderId, createdAt, updatedAt, parentId`;

export function toDocument(row: DocumentRow): LibraryDocument {
  return { ...row, encrypted: row.encrypted === 1 };
}

/** Returns the documents that exist, in the order of `ids`. */
export async function selectDocuments(
  reader: Pick<Transaction, 'selectRows'>,
  ids: string[],
): Promise<LibraryDocument[]> {
  const rows = await reader.selectRows<DocumentRow>(
    `SELECT ${DOCUMENT_COLUMNS} FROM documents WHERE id IN ${JSON_LIST}`,
    [JSON.stringify(ids)],
  );
  const documentsById = new Map(rows.map((row) => [row.id, toDocument(row)]));
  return ids.flatMap((id) => documentsById.get(id) ?? []);
}

function decodePercentEncoding(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    // A percent sign that starts no UTF-8 sequence is literal text.
    return text;
  }
}

export function createDocumentKeys(
  title: string,
  sourceRef: string | null,
): { searchKey: string; sortKey: string } {
  const source = sourceRef ?? '';
  const searchTexts = new Set([title, source, decodePercentEncoding(source)]);
  return { searchKey: createSearchKey([...searchTexts].join(' ')), sortKey: createSortKey(title) };
}
