import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from '../deviceApis';

const DATABASE_NAME = 'pagefold.db';

export const database: DatabaseDriver = {
  async openConnection() {
    // A recreated Android activity opens the database again. By default both handles share one native
    // connection, which is destroyed when the first handle is garbage-collected.
    const connection = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
    return {
      executeScript: (sql) => connection.execAsync(sql),
      async runStatement(sql, parameters = []) {
        await connection.runAsync(sql, parameters);
      },
      selectRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
      close: () => connection.closeAsync(),
    };
  },
};
