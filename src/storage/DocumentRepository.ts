import { AppError } from '@/domain/errors';
import { MAX_TITLE_LENGTH } from '@/domain/fileName';
import type { LibraryDocument } from '@/domain/library';
import { parseName } from '@/domain/libraryNames';
import type { DocumentFilter, DocumentListItem, DocumentQuery } from '@/domain/libraryQuery';

import { JSON_LIST, type Database } from './Database';
import { createDocumentKeys, selectDocuments } from './documentRows';
import { selectListItems, selectTotals, type DocumentTotals } from './documentSearch';
import { insertDocument, type NewDocument } from './insertDocument';
import { updateRow } from './rowStatements';

export class DocumentRepository {
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  async getDocument(id: string): Promise<LibraryDocument | null> {
    const [document] = await this.getDocuments([id]);
    return document ?? null;
  }

  /** Returns the documents that exist, in the order of `ids`. */
  getDocuments(ids: string[]): Promise<LibraryDocument[]> {
    return selectDocuments(this.database, ids);
  }

  searchDocuments(query: DocumentQuery = {}): Promise<DocumentListItem[]> {
    return selectListItems(this.database, query);
  }

  getTotals(filter: DocumentFilter = {}): Promise<DocumentTotals> {
    return selectTotals(this.database, filter);
  }

  /** Inserts all of `newDocuments` or none, and removes their files from the orphan files. */
  insertDocuments(newDocuments: NewDocument[]): Promise<LibraryDocument[]> {
    return this.database.runTransaction(async (transaction) => {
      const documents: LibraryDocument[] = [];
      for (const newDocument of newDocuments) {
        documents.push(await insertDocument(transaction, newDocument));
      }
      return documents;
    });
  }

  async renameDocument(id: string, text: string): Promise<void> {
    const title = parseName(text, MAX_TITLE_LENGTH);
    const document = await this.getDocument(id);
    if (!document) throw new AppError('documentNotFound', `no document has id ${id}`);
    await updateRow(this.database, 'documents', id, {
      title,
      ...createDocumentKeys(title, document.sourceRef),
      updatedAt: new Date().toISOString(),
    });
  }

  moveDocuments(ids: string[], folderId: string | null): Promise<void> {
    return this.database.runStatement(
      `UPDATE documents SET folderId = ?, updatedAt = ? WHERE id IN ${JSON_LIST}`,
      [folderId, new Date().toISOString(), JSON.stringify(ids)],
    );
  }

  setPageCount(id: string, pageCount: number): Promise<void> {
    return updateRow(this.database, 'documents', id, { pageCount });
  }

  setThumbnailSize(id: string, thumbnailBytes: number): Promise<void> {
    return updateRow(this.database, 'documents', id, { thumbnailBytes });
  }

  /** Deletes the rows, records their files as orphan files, and returns the deleted documents. */
  deleteDocumentRows(ids: string[]): Promise<LibraryDocument[]> {
    const parameters = [JSON.stringify(ids)];
    return this.database.runTransaction(async (transaction) => {
      const documents = await selectDocuments(transaction, ids);
      await transaction.runStatement(
        `INSERT INTO orphanFiles (id, filePath)
         SELECT id, filePath FROM documents WHERE id IN ${JSON_LIST}`,
        parameters,
      );
      await transaction.runStatement(`DELETE FROM documents WHERE id IN ${JSON_LIST}`, parameters);
      return documents;
    });
  }
}
