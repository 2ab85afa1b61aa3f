import { AppError } from '@/domain/errors';
import { MAX_FOLDER_NAME_LENGTH, MAX_LABEL_NAME_LENGTH, parseName } from '@/domain/libraryNames';
import { createNameKey, createSearchKey, createSortKey } from '@/domain/textKeys';

import type { Transaction } from './Database';

const NAME_RULES = {
  folders: { maxLength: MAX_FOLDER_NAME_LENGTH, duplicateCode: 'duplicateFolderName' },
  labels: { maxLength: MAX_LABEL_NAME_LENGTH, duplicateCode: 'duplicateLabelName' },
} as const;

/** Validates `text` as the unique name of the row `id`, and returns the columns derived from it. */
export async function createNameColumns(
  transaction: Transaction,
  tableName: keyof typeof NAME_RULES,
  id: string,
  text: string,
): Promise<Record<'name' | 'nameKey' | 'searchKey' | 'sortKey', string>> {
  const { maxLength, duplicateCode } = NAME_RULES[tableName];
  const name = parseName(text, maxLength);
  const nameKey = createNameKey(name);
  const duplicates = await transaction.selectRows(
    `SELECT id FROM ${tableName} WHERE nameKey = ? AND id != ?`,
    [nameKey, id],
  );
  if (duplicates.length > 0) {
    throw new AppError(duplicateCode, `${tableName} already has nameKey ${nameKey}`);
  }
  return { name, nameKey, searchKey: createSearchKey(name), sortKey: createSortKey(name) };
}
