import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { DeviceEventEmitter, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { DeviceAdapters } from '@/adapters/DeviceAdapters';
import type { WebViewProps } from '@/adapters/views';
import type { PageHostApi } from '@/bridge/page/pageApi';
import type { ConversionJob } from '@/domain/conversionJob';
import { DEFAULT_LAYOUT } from '@/domain/layout';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { RuntimeProvider } from '@/runtime/RuntimeProvider';
import type { PageSource } from '@/services/conversion/loadSource';
import type { Services } from '@/services/Services';
import { createFakeWebView } from '@test/support/fakeWebView';

import { PagePreview } from './PagePreview';

const SOURCE_URL = 'https://news.example/';
const LINK_URL = 'https://news.example/next';
const SOURCE = {
  uri: SOURCE_URL,
  contentType: 'remotePage',
  blockedResourceCount: 0,
} as PageSource;
const JOB = {
  id: 'job',
  sourceType: 'url',
  source: SOURCE_URL,
  selectionRules: [],
  layout: DEFAULT_LAYOUT,
} as unknown as ConversionJob;

const Stack = createNativeStackNavigator();

function renderPreview({ isOnline = true } = {}) {
  const updateJob = jest.fn();
  const services = {
    jobs: { updateJob },
    settings: { getSettings: () => DEFAULT_SETTINGS },
    network: { isOnline: () => Promise.resolve(isOnline) },
    fileSystem: { createDirectory: jest.fn(), deleteDirectory: jest.fn() },
    createId: jest.fn(),
    subscribeToChanges: () => jest.fn(),
  } as unknown as Services;

  const getProps = () => screen.UNSAFE_getByType(WebView).props as WebViewProps;
  const { channel, injectJavaScript } = createFakeWebView<PageHostApi>(
    {
      runOperation: (name: string) =>
        name === 'captureDocument' ? new Promise(jest.fn()) : undefined,
    },
    (data) => getProps().onMessage?.(data),
  );
  const handle = { injectJavaScript, reload: jest.fn(), goBack: jest.fn(), stopLoading: jest.fn() };
  function WebView({ ref }: WebViewProps) {
    useImperativeHandle(ref, () => handle);
    return null;
  }

  const callbacks = { onModeChange: jest.fn(), onRetry: jest.fn(), onClose: jest.fn() };
  render(
    <RuntimeProvider adapters={{ WebView } as unknown as DeviceAdapters} services={services}>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Preview">
            {() => <PagePreview job={JOB} source={SOURCE} mode="original" {...callbacks} />}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </RuntimeProvider>,
  );

  const announceDocument = (url: string) =>
    act(() =>
      channel.notifyRemote('emitEvent', 'documentReady', {
        documentId: url,
        url,
        hasContent: true,
      }),
    );
  const commitUrl = (url: string) =>
    act(() => getProps().onNavigationStateChange?.({ url, title: '', canGoBack: true }));
  return { getProps, handle, updateJob, announceDocument, commitUrl };
}

jest.mock('../../../generated/page-script', () => 'true;');

it('fails the job when the content process dies', async () => {
  const { getProps, updateJob } = renderPreview();

  act(() => getProps().onProcessTerminated?.());

  expect(await screen.findByText(/^The page stopped working/)).toBeOnTheScreen();
  expect(updateJob).toHaveBeenCalledWith(JOB.id, expect.objectContaining({ state: 'failed' }));
});

it('reports an unknown host as offline when the phone has no connection', async () => {
  const { getProps } = renderPreview({ isOnline: false });

  act(() => getProps().onLoadError?.({ code: 'unknownHost' }));

  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});

it.each(['http://news.example/', 'blob:https://news.example/id'])(
  'stops %s if it loaded without the app’s permission',
  (url) => {
    const { commitUrl, handle } = renderPreview();

    commitUrl(url);

    expect(screen.getByText('Only secure HTTPS links are supported.')).toBeOnTheScreen();
    expect(handle.stopLoading).toHaveBeenCalled();
  },
);

it('ignores a document that claims the address of another site', async () => {
  const { announceDocument } = renderPreview();

  await announceDocument('https://bank.example/');

  expect(screen.getByRole('button', { name: 'Layout' })).toBeDisabled();
});

it('hides the footer while the keyboard is open', () => {
  const keyboardHeight = 300;

  jest.mocked(useKeyboardState).withImplementation(
    () => keyboardHeight,
    () => void renderPreview(),
  );

  expect(screen.queryByRole('button', { name: 'Layout' })).not.toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  it('returns to the previous page on the back button', async () => {
    const { commitUrl, announceDocument, handle } = renderPreview();
    commitUrl(LINK_URL);
    await announceDocument(LINK_URL);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(handle.goBack).toHaveBeenCalledTimes(1);
  });

  it('cancels a capture on the back button', async () => {
    const { announceDocument } = renderPreview();
    await announceDocument(SOURCE_URL);
    fireEvent.press(screen.getByRole('button', { name: 'Layout' }));
    await screen.findByText('Preparing the page');

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    await waitFor(() => expect(screen.getByRole('button', { name: 'Layout' })).toBeEnabled());
  });
}
