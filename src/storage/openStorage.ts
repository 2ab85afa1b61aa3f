import type { DeviceApis } from '@/adapters/deviceApis';

import { AnnotationRepository } from './AnnotationRepository';
import { Database } from './Database';
import { DocumentRepository } from './DocumentRepository';
import { DraftRepository } from './DraftRepository';
import { FileStore } from './FileStore';
import { FolderRepository } from './FolderRepository';
import { translateWriteError } from './freeSpace';
import { JobRepository } from './JobRepository';
import { LabelRepository } from './LabelRepository';
import { migrateDatabase } from './migrations';
import { OrphanFileRepository } from './OrphanFileRepository';
import { openSettingsStore, type SettingsStore } from './SettingsStore';

export interface Storage {
  documents: DocumentRepository;
  folders: FolderRepository;
  labels: LabelRepository;
  jobs: JobRepository;
  annotations: AnnotationRepository;
  draft: DraftRepository;
  orphanFiles: OrphanFileRepository;
  settings: SettingsStore;
  files: FileStore;
  /** `listener` runs after every database or settings write. Returns the unsubscribe function. */
  subscribeToChanges: (listener: () => void) => () => void;
}

type StorageApis = Pick<DeviceApis, 'database' | 'fileSystem' | 'settingsStorage' | 'createId'>;

async function openDatabase(deviceApis: StorageApis, onChange: () => void): Promise<Database> {
  const connection = await deviceApis.database.openConnection();
  try {
    await connection.executeScript('PRAGMA foreign_keys = ON');
    const database = new Database(connection, deviceApis.fileSystem, onChange);
    await migrateDatabase(database);
    return database;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export async function openStorage(deviceApis: StorageApis): Promise<Storage> {
  const { fileSystem, createId } = deviceApis;
  const listeners = new Set<() => void>();
  const notifyListeners = (): void => listeners.forEach((listener) => listener());

  const files = new FileStore(fileSystem);
  await translateWriteError(fileSystem, () => files.createDirectories());
  const settings = await openSettingsStore(deviceApis, notifyListeners);
  const database = await openDatabase(deviceApis, notifyListeners);

  return {
    documents: new DocumentRepository(database),
    folders: new FolderRepository(database, createId),
    labels: new LabelRepository(database, createId),
    jobs: new JobRepository(database),
    annotations: new AnnotationRepository(database),
    draft: new DraftRepository(database, createId),
    orphanFiles: new OrphanFileRepository(database),
    settings,
    files,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
