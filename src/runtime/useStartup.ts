import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import { openServices, type Services } from '@/services/Services';
import { fontSources } from '@/theme/fonts';

type StartupState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; isRetrying: boolean }
  | { status: 'ready'; services: Services; engineUri: string };

/** Loads the fonts, opens storage and locates the engine. A failure changes nothing on disk. */
export function useStartup(adapters: DeviceAdapters): {
  startup: StartupState;
  retryStartup: () => void;
} {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });

  useEffect(() => {
    void startApp(adapters).then(setStartup);
  }, [adapters]);

  function retryStartup(): void {
    if (startup.status !== 'failed' || startup.isRetrying) return;
    setStartup({ ...startup, isRetrying: true });
    void startApp(adapters).then(setStartup);
  }

  return { startup, retryStartup };
}

async function startApp(adapters: DeviceAdapters): Promise<StartupState> {
  const fontLoading = loadFonts(fontSources).catch((error: unknown) =>
    console.warn('Fonts failed to load; the system font is used', error),
  );
  try {
    const [services, engineUri] = await Promise.all([
      openServices(adapters),
      adapters.resolveEngineUri(),
    ]);
    return { status: 'ready', services, engineUri };
  } catch (error) {
    console.warn('Start-up failed', error);
    return { status: 'failed', error, isRetrying: false };
  } finally {
    await fontLoading;
  }
}
