import type { Annotation } from '@/domain/annotation';
import type { LibraryDocument } from '@/domain/library';

import type { Transaction } from './Database';
import { createDocumentKeys, selectDocuments } from './documentRows';
import { insertRow, updateRow } from './rowStatements';

export interface NewDocument extends Omit<
  LibraryDocument,
  'folderId' | 'parentId' | 'createdAt' | 'updatedAt'
> {
  /** The new document receives the labels of its parent. */
  parentId?: string | null;
  /** Defaults to the folder of the parent. */
  folderId?: string | null;
  annotations?: Annotation[];
  /** The conversion job that the document completes. */
  jobId?: string;
}

async function findFolderId(transaction: Transaction, id: string | null): Promise<string | null> {
  const [folder] = await transaction.selectRows<{ id: string }>(
    'SELECT id FROM folders WHERE id = ?',
    [id],
  );
  return folder?.id ?? null;
}

async function insertAnnotations(
  transaction: Transaction,
  document: LibraryDocument,
  annotations: Annotation[],
): Promise<void> {
  for (const { id, page, kind, points, color, text, strokeWidth } of annotations) {
    await insertRow(transaction, 'annotations', {
      id,
      documentId: document.id,
      page,
      kind,
      points: JSON.stringify(points),
      color,
      // The database is not encrypted.
      text: document.encrypted ? null : text,
      strokeWidth,
    });
  }
}

/** Inserts a document with its related rows. A parent or folder that no longer exists is omitted. */
export async function insertDocument(
  transaction: Transaction,
  newDocument: NewDocument,
): Promise<LibraryDocument> {
  const { id, title, sourceRef, parentId, folderId, annotations = [], jobId } = newDocument;
  const [parent] = parentId ? await selectDocuments(transaction, [parentId]) : [];
  const createdAt = new Date().toISOString();
  const document: LibraryDocument = {
    id,
    title,
    filePath: newDocument.filePath,
    sourceType: newDocument.sourceType,
    sourceRef,
    pageCount: newDocument.pageCount,
    sizeBytes: newDocument.sizeBytes,
    encrypted: newDocument.encrypted,
    folderId:
      folderId === undefined
        ? (parent?.folderId ?? null)
        : await findFolderId(transaction, folderId),
    createdAt,
    updatedAt: createdAt,
    parentId: parent?.id ?? null,
  };

  await insertRow(transaction, 'documents', {
    ...document,
    ...createDocumentKeys(title, sourceRef),
    encrypted: Number(document.encrypted),
  });
  await transaction.runStatement('DELETE FROM orphanFiles WHERE id = ?', [id]);
  await transaction.runStatement(
    `INSERT INTO documentLabels (documentId, labelId)
     SELECT ?, labelId FROM documentLabels WHERE documentId = ?`,
    [id, document.parentId],
  );
  await insertAnnotations(transaction, document, annotations);
  if (jobId) {
    const jobChanges = { state: 'done', documentId: id, error: null, errorCode: null };
    await updateRow(transaction, 'conversionJobs', jobId, jobChanges);
  }
  return document;
}
