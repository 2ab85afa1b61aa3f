import pLimit from 'p-limit';

import type { FileSystem, SqlConnection, SqlValue } from '@/adapters/deviceApis';
import { AppError } from '@/domain/errors';

import { assertFreeSpace } from './freeSpace';

export type Transaction = Omit<SqlConnection, 'close'>;

/** A list parameter of any length, bound as JSON text: `WHERE id IN ${JSON_LIST}`. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';

/**
 * Runs one operation at a time on one connection, so that no query joins another's transaction.
 * expo-sqlite's own wrappers either allow that, or open a connection without foreign keys.
 */
export class Database {
  private readonly connection: SqlConnection;
  private readonly fileSystem: FileSystem;
  private readonly onChange: () => void;
  private readonly enqueue = pLimit(1);

  constructor(connection: SqlConnection, fileSystem: FileSystem, onChange: () => void) {
    this.connection = connection;
    this.fileSystem = fileSystem;
    this.onChange = onChange;
  }

  selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    return this.enqueue(() => this.connection.selectRows<Row>(sql, parameters));
  }

  runStatement(sql: string, parameters: SqlValue[] = []): Promise<void> {
    return this.runTransaction((transaction) => transaction.runStatement(sql, parameters));
  }

  /** `writeRows` must use only `transaction`; a call to this Database would wait for itself. */
  async runTransaction<Result>(
    writeRows: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const result = await this.enqueue(async () => {
      try {
        await this.connection.executeScript('BEGIN IMMEDIATE');
        const writeResult = await writeRows(this.connection);
        await this.connection.executeScript('COMMIT');
        return writeResult;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and ROLLBACK itself fails.
        await Promise.allSettled([this.connection.executeScript('ROLLBACK')]);
        await this.throwIfStorageFull(error);
        throw error;
      }
    });
    this.onChange();
    return result;
  }

  private async throwIfStorageFull(error: unknown): Promise<void> {
    const message = String(error);
    if (message.includes('database or disk is full')) throw new AppError('storageFull', message);
    // A journal that cannot be created or extended is reported as an I/O error instead.
    if (!(error instanceof AppError)) await assertFreeSpace(this.fileSystem, 0);
  }
}
