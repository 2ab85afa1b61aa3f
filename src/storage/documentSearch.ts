import type { SqlValue } from '@/adapters/deviceApis';
import type { Label } from '@/domain/library';
import {
  DEFAULT_SORT_ORDER,
  type DocumentFilter,
  type DocumentListItem,
  type DocumentQuery,
} from '@/domain/libraryQuery';
import { createSearchKey } from '@/domain/textKeys';

import { JSON_LIST, type Database } from './Database';
import { DOCUMENT_COLUMNS, toDocument, type DocumentRow } from './documentRows';

export interface DocumentTotals {
  documentCount: number;
  sizeBytes: number;
  thumbnailBytes: number;
}

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

/** Keeps a pasted paragraph below SQLite's limit on expression depth. */
const MAX_SEARCH_TERM_COUNT = 32;
const NO_LIMIT = -1;

const SORT_COLUMNS = { date: 'createdAt', name: 'sortKey', size: 'sizeBytes' };
const SORT_DIRECTIONS = { ascending: 'ASC', descending: 'DESC' };

// Unlike LIKE and MATCH, instr has no special characters and no minimum term length.
const TERM_CONDITION = `(
  instr(searchKey, ?)
  OR folderId IN (SELECT id FROM folders WHERE instr(folders.searchKey, ?))
  OR id IN (
    SELECT documentId FROM documentLabels
    WHERE labelId IN (SELECT id FROM labels WHERE instr(labels.searchKey, ?))
  )
)`;
const LABEL_CONDITION = 'id IN (SELECT documentId FROM documentLabels WHERE labelId = ?)';

function createCondition(filter: DocumentFilter): Condition {
  const { documentId, text = '', folderId, labelIds = [] } = filter;
  const terms = createSearchKey(text).split(' ').filter(Boolean).slice(0, MAX_SEARCH_TERM_COUNT);
  const conditions: Condition[] = [
    ...terms.map((term) => ({ sql: TERM_CONDITION, parameters: [term, term, term] })),
    ...labelIds.map((labelId) => ({ sql: LABEL_CONDITION, parameters: [labelId] })),
  ];
  if (documentId !== undefined) conditions.push({ sql: 'id = ?', parameters: [documentId] });
  if (folderId !== undefined) conditions.push({ sql: 'folderId IS ?', parameters: [folderId] });
  return {
    sql: conditions.map(({ sql }) => sql).join(' AND ') || 'TRUE',
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

async function selectLabelsByDocumentId(
  database: Database,
  documentIds: string[],
): Promise<Map<string, Label[]>> {
  const rows = await database.selectRows<Label & { documentId: string }>(
    `SELECT documentId, id, name, color FROM documentLabels JOIN labels ON labels.id = labelId
     WHERE documentId IN ${JSON_LIST} ORDER BY sortKey`,
    [JSON.stringify(documentIds)],
  );
  const labelsByDocumentId = new Map<string, Label[]>();
  for (const { documentId, ...label } of rows) {
    labelsByDocumentId.set(documentId, [...(labelsByDocumentId.get(documentId) ?? []), label]);
  }
  return labelsByDocumentId;
}

export async function selectListItems(
  database: Database,
  { sortOrder = DEFAULT_SORT_ORDER, limit = NO_LIMIT, ...filter }: DocumentQuery,
): Promise<DocumentListItem[]> {
  const condition = createCondition(filter);
  const direction = SORT_DIRECTIONS[sortOrder.direction];
  const rows = await database.selectRows<DocumentRow & { folderName: string | null }>(
    `SELECT ${DOCUMENT_COLUMNS}, (SELECT name FROM folders WHERE id = folderId) AS folderName
     FROM documents WHERE ${condition.sql}
     ORDER BY ${SORT_COLUMNS[sortOrder.field]} ${direction}, rowid ${direction} LIMIT ?`,
    [...condition.parameters, limit],
  );
  const documentIds = rows.map(({ id }) => id);
  const labelsByDocumentId = await selectLabelsByDocumentId(database, documentIds);
  return rows.map((row) => ({
    ...toDocument(row),
    folderName: row.folderName,
    labels: labelsByDocumentId.get(row.id) ?? [],
  }));
}

export async function selectTotals(
  database: Database,
  filter: DocumentFilter,
): Promise<DocumentTotals> {
  const condition = createCondition(filter);
  const [totals] = await database.selectRows<DocumentTotals>(
    `SELECT count(*) AS documentCount, total(sizeBytes) AS sizeBytes,
       total(thumbnailBytes) AS thumbnailBytes
     FROM documents WHERE ${condition.sql}`,
    condition.parameters,
  );
  return { documentCount: 0, sizeBytes: 0, thumbnailBytes: 0, ...totals };
}
