// The entry point of the browser build: the same app, with a stand-in for every device adapter.
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { registerRootComponent } from 'expo';
import { TextInput } from 'react-native';

import { standInAdapters } from './standIns/standInAdapters';

// @gorhom/bottom-sheet calls this function, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

async function startApp(): Promise<void> {
  // Skia's modules read the CanvasKit global while they are imported.
  await LoadSkiaWeb({ locateFile: (fileName) => `/canvaskit/${fileName}` });
  const { App } = await import('@/App');
  registerRootComponent(() => <App adapters={standInAdapters} />);
}

void startApp();
