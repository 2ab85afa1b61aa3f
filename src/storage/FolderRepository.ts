import type { Folder } from '@/domain/library';

import type { Database } from './Database';
import { createNameColumns } from './nameColumns';
import { insertRow, updateRow } from './rowStatements';

export interface FolderListItem extends Folder {
  documentCount: number;
}

export class FolderRepository {
  private readonly database: Database;
  private readonly createId: () => string;

  constructor(database: Database, createId: () => string) {
    this.database = database;
    this.createId = createId;
  }

  listFolders(): Promise<FolderListItem[]> {
    return this.database.selectRows(
      `SELECT id, name, createdAt,
         (SELECT count(*) FROM documents WHERE folderId = folders.id) AS documentCount
       FROM folders ORDER BY sortKey`,
    );
  }

  createFolder(name: string): Promise<Folder> {
    const id = this.createId();
    const createdAt = new Date().toISOString();
    return this.database.runTransaction(async (transaction) => {
      const nameColumns = await createNameColumns(transaction, 'folders', id, name);
      await insertRow(transaction, 'folders', { id, createdAt, ...nameColumns });
      return { id, name: nameColumns.name, createdAt };
    });
  }

  renameFolder(id: string, name: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const nameColumns = await createNameColumns(transaction, 'folders', id, name);
      await updateRow(transaction, 'folders', id, nameColumns);
    });
  }

  /** The folder's documents remain, with a null `folderId`. */
  deleteFolder(id: string): Promise<void> {
    return this.database.runStatement('DELETE FROM folders WHERE id = ?', [id]);
  }
}
