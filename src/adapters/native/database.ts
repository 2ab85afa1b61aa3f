import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseDriver } from '../deviceApis';

const DATABASE_NAME = 'pagefold.db';

export const database: DatabaseDriver = {
  async openConnection() {
    const connection = await openDatabaseAsync(DATABASE_NAME);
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
