import { database } from './database';

const mockConnection = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: () => Promise.resolve(mockConnection) }));

it('runs a script with execAsync, which alone accepts several statements', async () => {
  await (await database.openConnection()).executeScript('BEGIN; COMMIT');
  expect(mockConnection.execAsync).toHaveBeenCalledWith('BEGIN; COMMIT');
});

it('binds the parameters of a statement', async () => {
  await (await database.openConnection()).runStatement('DELETE FROM labels WHERE id = ?', ['a']);
  expect(mockConnection.runAsync).toHaveBeenCalledWith('DELETE FROM labels WHERE id = ?', ['a']);
});

it('passes an empty array for omitted parameters, because undefined would be bound as a value', async () => {
  await (await database.openConnection()).selectRows('SELECT 1');
  expect(mockConnection.getAllAsync).toHaveBeenCalledWith('SELECT 1', []);
});
