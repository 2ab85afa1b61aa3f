import { createTestDeviceApis } from '@test/support/nodeServices';

import { Database } from './Database';

const onChange = jest.fn();
let database: Database;

beforeEach(async () => {
  const deviceApis = await createTestDeviceApis();
  const connection = await deviceApis.database.openConnection();
  await connection.executeScript('CREATE TABLE items (name TEXT)');
  database = new Database(connection, deviceApis.fileSystem, onChange.mockClear());
});

function runFailingTransaction() {
  return database.runTransaction(async (transaction) => {
    await transaction.runStatement("INSERT INTO items VALUES ('uncommitted')");
    throw new Error('transaction failed');
  });
}

it('hides the rows of an open transaction from a concurrent query', async () => {
  const [, query] = await Promise.allSettled([
    runFailingTransaction(),
    database.selectRows('SELECT name FROM items'),
  ]);

  expect(query).toEqual({ status: 'fulfilled', value: [] });
});

it('keeps a concurrent write when a transaction rolls back', async () => {
  await Promise.allSettled([
    runFailingTransaction(),
    database.runStatement("INSERT INTO items VALUES ('committed')"),
  ]);

  expect(await database.selectRows('SELECT name FROM items')).toEqual([{ name: 'committed' }]);
});

it('reports a change only after a commit', async () => {
  await expect(runFailingTransaction()).rejects.toThrow('transaction failed');
  await database.runStatement("INSERT INTO items VALUES ('committed')");

  expect(onChange).toHaveBeenCalledTimes(1);
});
