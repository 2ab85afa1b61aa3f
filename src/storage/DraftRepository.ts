import type { Database } from './Database';
import { insertRow } from './rowStatements';

/** Stores the code editor's text as at most one row. */
export class DraftRepository {
  private readonly database: Database;
  private readonly createId: () => string;

  constructor(database: Database, createId: () => string) {
    this.database = database;
    this.createId = createId;
  }

  /** Returns an empty string if there is no draft. */
  async getDraft(): Promise<string> {
    const [row] = await this.database.selectRows<{ html: string }>('SELECT html FROM codeDrafts');
    return row?.html ?? '';
  }

  async hasDraft(): Promise<boolean> {
    const rows = await this.database.selectRows('SELECT id FROM codeDrafts');
    return rows.length > 0;
  }

  saveDraft(html: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      await transaction.runStatement('DELETE FROM codeDrafts');
      if (html === '') return;
      const updatedAt = new Date().toISOString();
      await insertRow(transaction, 'codeDrafts', { id: this.createId(), html, updatedAt });
    });
  }
}
