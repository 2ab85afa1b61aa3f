import type { Database } from '@sqlite.org/sqlite-wasm';

import type { SqlConnection, SqlValue } from '@/adapters/deviceApis';

/** Reports the outcome of a synchronous call through a promise, as expo-sqlite does. */
function runAsynchronously<Result>(operation: () => Result): Promise<Result> {
  return Promise.resolve().then(operation);
}

/** Adapts an open sqlite-wasm database, which stays open after `close`. It also runs in a browser. */
export function createSqliteConnection(database: Database): SqlConnection {
  function selectRows<Row>(sql: string, parameters: SqlValue[] = []): Promise<Row[]> {
    const bindings = parameters.length > 0 ? parameters : undefined;
    return runAsynchronously(() =>
      database.selectObjects(sql, bindings).map((row) => ({ ...row }) as Row),
    );
  }

  return {
    executeScript: (sql) => runAsynchronously(() => void database.exec(sql)),
    runStatement: async (sql, parameters) => void (await selectRows(sql, parameters)),
    selectRows,
    close: () => Promise.resolve(),
  };
}
