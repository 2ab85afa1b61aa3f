import type { Label } from '@/domain/library';

import type { Database } from './Database';
import { createNameColumns } from './nameColumns';
import { insertRow, updateRow } from './rowStatements';

export interface LabelListItem extends Label {
  documentCount: number;
}

export class LabelRepository {
  private readonly database: Database;
  private readonly createId: () => string;

  constructor(database: Database, createId: () => string) {
    this.database = database;
    this.createId = createId;
  }

  listLabels(): Promise<LabelListItem[]> {
    return this.database.selectRows(
      `SELECT id, name, color,
         (SELECT count(*) FROM documentLabels WHERE labelId = labels.id) AS documentCount
       FROM labels ORDER BY sortKey`,
    );
  }

  listDocumentLabels(documentId: string): Promise<Label[]> {
    return this.database.selectRows(
      `SELECT id, name, color FROM labels JOIN documentLabels ON labelId = id
       WHERE documentId = ? ORDER BY sortKey`,
      [documentId],
    );
  }

  createLabel({ name, color }: Omit<Label, 'id'>): Promise<Label> {
    const id = this.createId();
    return this.database.runTransaction(async (transaction) => {
      const nameColumns = await createNameColumns(transaction, 'labels', id, name);
      await insertRow(transaction, 'labels', { id, color, ...nameColumns });
      return { id, name: nameColumns.name, color };
    });
  }

  updateLabel({ id, name, color }: Label): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const nameColumns = await createNameColumns(transaction, 'labels', id, name);
      await updateRow(transaction, 'labels', id, { color, ...nameColumns });
    });
  }

  deleteLabel(id: string): Promise<void> {
    return this.database.runStatement('DELETE FROM labels WHERE id = ?', [id]);
  }

  addDocumentLabel(documentId: string, labelId: string): Promise<void> {
    return this.database.runStatement(
      'INSERT OR IGNORE INTO documentLabels (documentId, labelId) VALUES (?, ?)',
      [documentId, labelId],
    );
  }

  removeDocumentLabel(documentId: string, labelId: string): Promise<void> {
    return this.database.runStatement(
      'DELETE FROM documentLabels WHERE documentId = ? AND labelId = ?',
      [documentId, labelId],
    );
  }
}
