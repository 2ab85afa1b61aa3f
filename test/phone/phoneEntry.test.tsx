import type initializeSqlite from '@sqlite.org/sqlite-wasm';
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { openDatabaseAsync } from 'expo-sqlite';

import { requireEsModule } from '../../dev/node/requireEsModule';
import { createSqliteConnection } from '../../dev/node/sqliteConnection';
import '../../index';

jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-file-system', () => jest.requireActual<object>('./expoFileSystemMock'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('react-native-pdf', () => 'NativePdf');
jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual<object>('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const STARTUP_TIMEOUT_MS = 50_000;

beforeAll(async () => {
  const sqlite = await requireEsModule<{ default: typeof initializeSqlite }>(
    '@sqlite.org/sqlite-wasm',
  ).default();
  const connection = createSqliteConnection(new sqlite.oo1.DB());
  (openDatabaseAsync as jest.Mock).mockResolvedValue({
    execAsync: connection.executeScript,
    runAsync: connection.runStatement,
    getAllAsync: connection.selectRows,
    closeAsync: connection.close,
  });
});

it('starts with the native adapters and shows the empty Convert screen', async () => {
  const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall!;
  render(<RootComponent />);
  expect(
    await screen.findByText('Nothing converted yet', {}, { timeout: STARTUP_TIMEOUT_MS }),
  ).toBeOnTheScreen();
});
