import { z } from 'zod';

import type { SqlValue } from '@/adapters/deviceApis';
import {
  DEFAULT_SORT_ORDER,
  type DocumentFilter,
  type DocumentListItem,
  type DocumentQuery,
} from '@/domain/libraryQuery';
import { createSearchKey } from '@/domain/textKeys';

import type { Database } from './Database';
import { DOCUMENT_COLUMNS, toDocument, type DocumentRow } from './documentRows';

export interface DocumentTotals {
  documentCount: number;
  sizeBytes: number;
  thumbnailBytes: number;
}

type ListItemRow = DocumentRow & { folderName: string | null; labelsJson: string };

interface Condition {
  sql: string;
  parameters: SqlValue[];
}

/** Keeps a pasted paragraph below SQLite's limit on expression depth. */
const MAX_SEARCH_TERM_COUNT = 32;
const NO_LIMIT = -1;

const SORT_COLUMNS = { date: 'createdAt', name: 'sortKey', size: 'sizeBytes' };
const SORT_DIRECTIONS = { ascending: 'ASC', descending: 'DESC' };

const LIST_ITEM_COLUMNS = `${DOCUMENT_COLUMNS},
  (SELECT name FROM folders WHERE folders.id = folderId) AS folderName,
  (
    SELECT json_group_array(
      json_object('id', labels.id, 'name', name, 'color', color) ORDER BY labels.sortKey
    )
    FROM documentLabels JOIN labels ON labels.id = labelId WHERE documentId = documents.id
  ) AS labelsJson`;

const labelsSchema = z.array(z.object({ id: z.string(), name: z.string(), color: z.string() }));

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

function toListItem({ folderName, labelsJson, ...row }: ListItemRow): DocumentListItem {
  return { ...toDocument(row), folderName, labels: labelsSchema.parse(JSON.parse(labelsJson)) };
}

export async function selectListItems(
  database: Database,
  { sortOrder = DEFAULT_SORT_ORDER, limit = NO_LIMIT, ...filter }: DocumentQuery,
): Promise<DocumentListItem[]> {
  const condition = createCondition(filter);
  const direction = SORT_DIRECTIONS[sortOrder.direction];
  const orderClause = `ORDER BY ${SORT_COLUMNS[sortOrder.field]} ${direction}, rowid ${direction}`;
  // The inner query applies the limit, so folders and labels are read only for the returned rows.
  const rows = await database.selectRows<ListItemRow>(
    `SELECT ${LIST_ITEM_COLUMNS} FROM documents
     WHERE rowid IN (SELECT rowid FROM documents WHERE ${condition.sql} ${orderClause} LIMIT ?)
     ${orderClause}`,
    [...condition.parameters, limit],
  );
  return rows.map(toListItem);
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
