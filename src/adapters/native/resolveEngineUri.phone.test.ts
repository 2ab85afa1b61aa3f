import { resolveEngineUri } from './resolveEngineUri';

const mockAsset = { downloadAsync: jest.fn() };

jest.mock('expo-asset', () => ({ Asset: { fromModule: () => mockAsset } }));

it('returns the local file, because a web view cannot open an Android resource name', async () => {
  mockAsset.downloadAsync.mockResolvedValue({
    uri: 'generated_engine',
    localUri: 'file:///cache/engine.html',
  });
  expect(await resolveEngineUri()).toBe('file:///cache/engine.html');
});
