import { randomUUID } from 'node:crypto';

import type initializeSqlite from '@sqlite.org/sqlite-wasm';

import type { DatabaseDriver, DeviceApis, Printer, SettingsStorage } from '@/adapters/deviceApis';

import { createNodeFileSystem } from './nodeFileSystem';
import { nodeNetwork } from './nodeNetwork';
import { requireEsModule } from './requireEsModule';
import { createSqliteConnection } from './sqliteConnection';

let sqliteModule: ReturnType<typeof initializeSqlite> | undefined;

/** Every connection of the returned driver is to the same in-memory database. */
async function createMemoryDatabase(): Promise<DatabaseDriver> {
  sqliteModule ??= requireEsModule<{ default: typeof initializeSqlite }>(
    '@sqlite.org/sqlite-wasm',
  ).default();
  const sqlite = await sqliteModule;
  // sqlite-wasm logs every SQL error that it also throws.
  sqlite.config.warn = () => undefined;
  const database = new sqlite.oo1.DB();
  return { openConnection: () => Promise.resolve(createSqliteConnection(database)) };
}

function createMemorySettingsStorage(): SettingsStorage {
  const values = new Map<string, string>();
  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    setItem: (key, value) => Promise.resolve(void values.set(key, value)),
  };
}

/** Files are kept in `rootDirectory`; the database and settings last as long as the result. */
export async function createNodeDeviceApis(
  rootDirectory: string,
  printer: Printer,
): Promise<DeviceApis> {
  return {
    fileSystem: createNodeFileSystem(rootDirectory),
    database: await createMemoryDatabase(),
    settingsStorage: createMemorySettingsStorage(),
    printer,
    network: nodeNetwork,
    createId: () => randomUUID(),
  };
}
