import { openDatabaseAsync } from 'expo-sqlite';

import { database } from './database';

const mockConnection = { execAsync: jest.fn(), runAsync: jest.fn(), getAllAsync: jest.fn() };

jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(() => Promise.resolve(mockConnection)),
}));

it('does not share the native connection of an earlier activity', async () => {
  await database.openConnection();
  expect(openDatabaseAsync).toHaveBeenCalledWith('pagefold.db', { useNewConnection: true });
});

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
