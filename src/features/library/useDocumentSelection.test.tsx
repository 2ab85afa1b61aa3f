import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';

import type { MainTabParamList } from '@/domain/routes';

import { useDocumentSelection } from './useDocumentSelection';

const Tabs = createBottomTabNavigator<MainTabParamList>();
const navigationRef = createNavigationContainerRef<MainTabParamList>();

function LibraryTab({ children }: { children: ReactNode }) {
  return (
    <NavigationContainer ref={navigationRef}>
      <Tabs.Navigator initialRouteName="Library" tabBar={() => null}>
        <Tabs.Screen name="Convert">{() => null}</Tabs.Screen>
        <Tabs.Screen name="Library">{() => children}</Tabs.Screen>
      </Tabs.Navigator>
    </NavigationContainer>
  );
}

function startSelection() {
  const { result } = renderHook(useDocumentSelection, { wrapper: LibraryTab });
  act(() => result.current.addDocuments([]));
  expect(result.current.isActive).toBe(true);
  return result;
}

it('ends when the Library loses focus', () => {
  const selection = startSelection();

  act(() => navigationRef.navigate('Convert'));

  expect(selection.current.isActive).toBe(false);
});

if (Platform.OS === 'android') {
  it('ends on the back button, which does not leave the Library', () => {
    const selection = startSelection();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(selection.current.isActive).toBe(false);
    expect(navigationRef.getCurrentRoute()?.name).toBe('Library');
  });
}
