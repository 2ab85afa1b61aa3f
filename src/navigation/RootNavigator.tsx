import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';

import { SheetHost } from '@/components/SheetHost';
import type { RootStackParamList } from '@/domain/routes';
import { AnnotateScreen } from '@/features/annotate/AnnotateScreen';
import { HistoryScreen } from '@/features/convert/HistoryScreen';
import { CodeEditorScreen } from '@/features/editor/CodeEditorScreen';
import { LayoutScreen } from '@/features/layout/LayoutScreen';
import { ProgressScreen } from '@/features/layout/ProgressScreen';
import { FoldersAndLabelsScreen } from '@/features/library/FoldersAndLabelsScreen';
import { PreviewScreen } from '@/features/preview/PreviewScreen';
import { DefaultLayoutScreen } from '@/features/settings/DefaultLayoutScreen';
import { ToolScreen } from '@/features/tools/ToolScreen';
import { ViewerScreen } from '@/features/viewer/ViewerScreen';
import type { Theme } from '@/theme/themes';
import { useTheme } from '@/theme/useTheme';

import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="MainTabs" component={MainTabs} />
          <Stack.Screen name="CodeEditor" component={CodeEditorScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="FoldersAndLabels" component={FoldersAndLabelsScreen} />
          {/* From iOS 26 a swipe anywhere goes back, which would take over sliders, panning and dragging. */}
          <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
            <Stack.Screen name="Preview" component={PreviewScreen} />
            <Stack.Screen name="Layout" component={LayoutScreen} />
            <Stack.Screen name="DefaultLayout" component={DefaultLayoutScreen} />
            <Stack.Screen name="Viewer" component={ViewerScreen} />
            <Stack.Screen name="Tool" component={ToolScreen} />
          </Stack.Group>
          <Stack.Group screenOptions={{ gestureEnabled: false, animation: 'fade' }}>
            <Stack.Screen name="Progress" component={ProgressScreen} />
            <Stack.Screen name="Annotate" component={AnnotateScreen} />
          </Stack.Group>
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}

function createNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
