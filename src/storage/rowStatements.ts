import type { SqlValue } from '@/adapters/deviceApis';

import type { Transaction } from './Database';

type StatementRunner = Pick<Transaction, 'runStatement'>;

export function insertRow(
  runner: StatementRunner,
  tableName: string,
  row: Record<string, SqlValue>,
): Promise<void> {
  const columnNames = Object.keys(row);
  const placeholders = columnNames.map(() => '?');
  return runner.runStatement(
    `INSERT INTO ${tableName} (${columnNames.join(', ')}) VALUES (${placeholders.join(', ')})`,
    Object.values(row),
  );
}

/** Sets the columns whose value in `changes` is not undefined. */
export async function updateRow(
  runner: StatementRunner,
  tableName: string,
  id: string,
  changes: Record<string, SqlValue | undefined>,
): Promise<void> {
  const entries = Object.entries(changes).filter(
    (entry): entry is [string, SqlValue] => entry[1] !== undefined,
  );
  if (entries.length === 0) return;
  const assignments = entries.map(([columnName]) => `${columnName} = ?`);
  await runner.runStatement(`UPDATE ${tableName} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...entries.map(([, value]) => value),
    id,
  ]);
}
