import { JSON_LIST, type Database } from './Database';
import type { DocumentFile } from './FileStore';
import { insertRow } from './rowStatements';

/**
 * Records the files that may exist without a document row: those being saved or deleted. The
 * transaction that inserts or deletes a document also removes or adds its record, so launch
 * recovery deletes exactly these files and never has to infer that a file is unused.
 */
export class OrphanFileRepository {
  private readonly database: Database;

  constructor(database: Database) {
    this.database = database;
  }

  listOrphanFiles(): Promise<DocumentFile[]> {
    return this.database.selectRows('SELECT id, filePath FROM orphanFiles');
  }

  addRecords(files: DocumentFile[]): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      for (const { id, filePath } of files) {
        await insertRow(transaction, 'orphanFiles', { id, filePath });
      }
    });
  }

  removeRecords(files: DocumentFile[]): Promise<void> {
    return this.database.runStatement(`DELETE FROM orphanFiles WHERE id IN ${JSON_LIST}`, [
      JSON.stringify(files.map(({ id }) => id)),
    ]);
  }
}
