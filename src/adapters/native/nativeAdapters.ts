import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { DeviceAdapters } from '../DeviceAdapters';
import { database } from './database';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import { incomingShares } from './incomingShares';
import { network } from './network';
import { PdfView } from './PdfView';
import { printer } from './printer';
import { resolveEngineUri } from './resolveEngineUri';
import { sharing } from './sharing';
import { WebView } from './WebView';

export const nativeAdapters: DeviceAdapters = {
  WebView,
  PdfView,
  fileSystem,
  database,
  settingsStorage: AsyncStorage,
  printer,
  network,
  documentPicker,
  sharing,
  incomingShares,
  createId: randomUUID,
  resolveEngineUri,
};
