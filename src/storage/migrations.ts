import { AppError } from '@/domain/errors';

import type { Database } from './Database';

const CREATE_INITIAL_SCHEMA = `
  CREATE TABLE folders (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL UNIQUE,
    searchKey TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    createdAt TEXT NOT NULL
  );

  CREATE TABLE labels (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    nameKey TEXT NOT NULL UNIQUE,
    searchKey TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    color TEXT NOT NULL
  );

  CREATE TABLE documents (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    searchKey TEXT NOT NULL,
    sortKey TEXT NOT NULL,
    filePath TEXT NOT NULL,
    sourceType TEXT NOT NULL,
    sourceRef TEXT,
    pageCount INTEGER NOT NULL,
    sizeBytes INTEGER NOT NULL,
    thumbnailBytes INTEGER NOT NULL DEFAULT 0,
    encrypted INTEGER NOT NULL,
    folderId TEXT REFERENCES folders (id) ON DELETE SET NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    parentId TEXT REFERENCES documents (id) ON DELETE SET NULL
  );
  CREATE INDEX documentsByDate ON documents (createdAt);
  CREATE INDEX documentsByName ON documents (sortKey);
  CREATE INDEX documentsBySize ON documents (sizeBytes);
  CREATE INDEX documentsByFolder ON documents (folderId);
  CREATE INDEX documentsByParent ON documents (parentId);

  CREATE TABLE documentLabels (
    documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    labelId TEXT NOT NULL REFERENCES labels (id) ON DELETE CASCADE,
    PRIMARY KEY (documentId, labelId)
  ) WITHOUT ROWID;
  CREATE INDEX documentLabelsByLabel ON documentLabels (labelId);

  CREATE TABLE annotations (
    id TEXT NOT NULL,
    documentId TEXT NOT NULL REFERENCES documents (id) ON DELETE CASCADE,
    page INTEGER NOT NULL,
    kind TEXT NOT NULL,
    points TEXT NOT NULL,
    color TEXT NOT NULL,
    text TEXT,
    strokeWidth REAL,
    PRIMARY KEY (documentId, id)
  );

  CREATE TABLE conversionJobs (
    id TEXT PRIMARY KEY NOT NULL,
    sourceType TEXT NOT NULL,
    source TEXT NOT NULL,
    entryPath TEXT,
    mode TEXT NOT NULL,
    selectionRules TEXT NOT NULL,
    layout TEXT NOT NULL,
    state TEXT NOT NULL,
    error TEXT,
    errorCode TEXT,
    documentId TEXT REFERENCES documents (id) ON DELETE SET NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX conversionJobsByDate ON conversionJobs (createdAt);
  CREATE INDEX conversionJobsByState ON conversionJobs (state);
  CREATE INDEX conversionJobsByDocument ON conversionJobs (documentId);

  CREATE TABLE codeDrafts (
    id TEXT PRIMARY KEY NOT NULL,
    updatedAt TEXT NOT NULL,
    html TEXT NOT NULL
  );

  CREATE TABLE orphanFiles (
    id TEXT PRIMARY KEY NOT NULL,
    filePath TEXT NOT NULL
  );
`;

/** The script at index n upgrades schema version n. A released script is never edited. */
const MIGRATIONS = [CREATE_INITIAL_SCHEMA];

export async function migrateDatabase(database: Database): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new AppError('databaseTooNew', `user_version ${version} exceeds ${MIGRATIONS.length}`);
  }
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await database.runTransaction((transaction) =>
      transaction.executeScript(`${script} PRAGMA user_version = ${index + 1};`),
    );
  }
}
