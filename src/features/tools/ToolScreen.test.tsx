import {
  createNavigationContainerRef,
  NavigationContainer,
  StackActions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import { SheetHost } from '@/components/SheetHost';
import type { RootStackParamList, ToolId } from '@/domain/routes';
import { RuntimeProvider } from '@/runtime/RuntimeProvider';
import type { Services } from '@/services/Services';
import { openTestServices } from '@test/support/nodeServices';
import { addDocument } from '@test/support/storageFixtures';

import { ToolScreen } from './ToolScreen';

jest.mock('./pages/usePageImage', () => ({
  usePageImage: () => ({ data: { dataUri: '', widthPt: 595, heightPt: 842 } }),
}));

const Stack = createNativeStackNavigator<RootStackParamList>();
const navigationRef = createNavigationContainerRef<RootStackParamList>();

let services: Services;

// The test renderer's scroll views have no native tag, which useScrollOffset warns about.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

beforeEach(async () => {
  services = await openTestServices();
});

// Rejects the operations that still wait for an engine, whose timeouts would keep Jest running.
afterEach(() => services.engine.handleProcessTermination());

/** No engine is connected, so a tool runs until it is cancelled. */
async function renderTool(toolId: ToolId) {
  const { id } = await addDocument(services, { pageCount: 3 });
  const routes = [{ name: 'MainTabs' }, { name: 'Tool', params: { toolId, documentIds: [id] } }];
  render(
    <GestureHandlerRootView>
      <RuntimeProvider services={services} adapters={{} as DeviceAdapters}>
        <NavigationContainer ref={navigationRef} initialState={{ routes }}>
          <SheetHost>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="MainTabs">{() => null}</Stack.Screen>
              <Stack.Screen name="Tool" component={ToolScreen} />
            </Stack.Navigator>
          </SheetHost>
        </NavigationContainer>
      </RuntimeProvider>
    </GestureHandlerRootView>,
  );
  await act(() => Promise.resolve());
}

/** Presses Android's back button, or dispatches the action that the iOS back swipe does. */
function triggerSystemBack() {
  return act(() => {
    if (Platform.OS === 'android') DeviceEventEmitter.emit('hardwareBackPress');
    else navigationRef.dispatch(StackActions.pop());
    return Promise.resolve();
  });
}

async function performAccessibilityAction(label: string, actionName: string) {
  const element = await screen.findByLabelText(label);
  await fireEventAsync(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

it('cancels a running tool on the system back action, and returns to its options', async () => {
  await renderTool('compress');
  fireEvent.press(await screen.findByRole('radio', { name: /^High/ }));
  fireEvent.press(screen.getByRole('button', { name: 'Compress' }));
  await screen.findByRole('button', { name: 'Cancel' });

  await triggerSystemBack();

  expect(await screen.findByRole('radio', { name: /^High/ })).toBeChecked();
});

it('asks before the system back action discards page edits', async () => {
  await renderTool('rotateCrop');
  fireEvent.press(await screen.findByRole('button', { name: 'Rotate left' }));

  await triggerSystemBack();

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  expect(navigationRef.getCurrentRoute()?.name).toBe('Tool');
});

it('moves a page with a screen reader action', async () => {
  await renderTool('reorder');

  await performAccessibilityAction('Page 1, position 1 of 3', 'moveLater');

  expect(screen.getByLabelText('Page 1, position 2 of 3')).toBeOnTheScreen();
});

it('does not delete the last page', async () => {
  await renderTool('reorder');

  for (const pageNumber of [1, 2, 3]) {
    fireEvent.press(await screen.findByLabelText(new RegExp(`^Page ${pageNumber},`)));
    fireEvent.press(screen.getByRole('button', { name: 'Delete page' }));
  }

  expect(screen.getByLabelText('Page 3, position 1 of 1')).toBeOnTheScreen();
  expect(screen.getByText('The last page can’t be deleted.')).toBeOnTheScreen();
});

it('moves a crop edge with a screen reader adjustment', async () => {
  await renderTool('rotateCrop');
  fireEvent(await screen.findByLabelText('Loading page'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 480 } },
  });

  await performAccessibilityAction('Crop right edge', 'increment');

  expect(await screen.findByText('206 × 297 mm')).toBeOnTheScreen();
});
