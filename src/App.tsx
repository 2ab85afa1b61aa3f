import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/ToastHost';
import { RootNavigator } from '@/navigation/RootNavigator';
import { EngineHost } from '@/runtime/EngineHost';
import { RuntimeProvider } from '@/runtime/RuntimeProvider';
import { StartupErrorScreen } from '@/runtime/StartupErrorScreen';
import { useSettings } from '@/runtime/useSettings';
import { useStartup } from '@/runtime/useStartup';
import { SystemAppearance } from '@/theme/SystemAppearance';
import { ThemeProvider } from '@/theme/ThemeProvider';

void SplashScreen.preventAutoHideAsync();

export function App({ adapters }: { adapters: DeviceAdapters }): ReactNode {
  const { startup, retryStartup } = useStartup(adapters);

  useEffect(() => {
    if (startup.status !== 'loading') SplashScreen.hide();
  }, [startup.status]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {startup.status === 'failed' && (
            <ThemeProvider appearance="system">
              <SystemAppearance />
              <StartupErrorScreen
                error={startup.error}
                isRetrying={startup.isRetrying}
                onRetry={retryStartup}
              />
            </ThemeProvider>
          )}
          {startup.status === 'ready' && (
            <RuntimeProvider adapters={adapters} services={startup.services}>
              <ThemedContent />
              <EngineHost engineUri={startup.engineUri} />
            </RuntimeProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedContent(): ReactNode {
  const { appearance } = useSettings();
  return (
    <ThemeProvider appearance={appearance}>
      <SystemAppearance />
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}
