import { Asset } from 'expo-asset';

import engineAssetId from '../../../generated/engine.html';

/**
 * In a release build nothing is downloaded: iOS returns the file in the app bundle, and Android
 * copies the raw resource to the cache directory. A development build fetches it from Metro.
 */
export async function resolveEngineUri(): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(engineAssetId).downloadAsync();
  if (localUri === null) throw new Error(`engine asset ${uri} has no localUri`);
  return localUri;
}
