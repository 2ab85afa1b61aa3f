import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { WebViewProps } from '../views';
import { WebView } from './WebView';

jest.mock('react-native-webview', () => ({ WebView: 'NativeWebView' }));

const PAGE_URL = 'https://a.example/';
const SSL_ERROR = { code: 3, description: 'SSL error: The certificate authority is not trusted' };

function renderWebView(props: Partial<WebViewProps> = {}) {
  const onLoadError = jest.fn();
  render(<WebView contentType="remotePage" uri={PAGE_URL} onLoadError={onLoadError} {...props} />);
  return { onLoadError };
}

function emitNativeEvent(name: string, nativeEvent: object) {
  const event = { nativeEvent, preventDefault: jest.fn() };
  fireEvent(screen.root, name, event);
  return event;
}

it('sends every navigation to the app instead of the system browser or a hidden window', () => {
  renderWebView();
  expect(screen.root.props).toMatchObject({
    originWhitelist: ['*'],
    setSupportMultipleWindows: false,
  });
});

it('turns off the lookups that contact other servers', () => {
  renderWebView();
  expect(screen.root.props).toMatchObject({
    fraudulentWebsiteWarningEnabled: false,
    allowsLinkPreview: false,
  });
});

it('ignores the system font scale', () => {
  renderWebView();
  expect(screen.root).toHaveProp('textZoom', 100);
});

it.each([
  ['remotePage', { javaScriptEnabled: true, allowFileAccess: false, incognito: true }],
  ['localPage', { javaScriptEnabled: true, allowFileAccess: true }],
  ['engine', { javaScriptEnabled: true, allowFileAccess: true }],
  ['article', { javaScriptEnabled: false, allowFileAccess: true }],
] as const)('gives %s content the permissions %j', (contentType, expectedProps) => {
  renderWebView({ contentType });
  expect(screen.root.props).toMatchObject(expectedProps);
});

it('gives a local page no access to other files', () => {
  renderWebView({ contentType: 'localPage' });
  expect(screen.root).not.toHaveProp('allowFileAccessFromFileURLs');
  expect(screen.root).not.toHaveProp('allowUniversalAccessFromFileURLs');
  expect(screen.root).not.toHaveProp('allowingReadAccessToURL');
});

it('does not delete the cookies of an open Preview when an article mounts on Android', () => {
  renderWebView({ contentType: 'article' });
  expect(screen.root).toHaveProp('incognito', Platform.OS === 'ios');
});

it('leaves the status bar style to the theme', () => {
  renderWebView({ contentType: 'engine' });
  expect(screen.root).toHaveProp('autoManageStatusBarEnabled', false);
});

it('sets the normal deceleration rate as a number', () => {
  renderWebView();
  expect(screen.root).toHaveProp('decelerationRate', 0.998);
});

it.each(['data:text/html,frame', 'blob:https://a.example/id'])(
  'treats a request for %s without isTopFrame as one of a subframe',
  (url) => {
    renderWebView({ onShouldStartLoad: ({ isTopFrame }) => !isTopFrame });
    expect(fireEvent(screen.root, 'shouldStartLoadWithRequest', { url })).toBe(true);
  },
);

it('treats an HTTPS request without isTopFrame as one of the top frame', () => {
  renderWebView({ onShouldStartLoad: ({ isTopFrame }) => !isTopFrame });
  expect(fireEvent(screen.root, 'shouldStartLoadWithRequest', { url: PAGE_URL })).toBe(false);
});

it('delivers the data of a message', () => {
  const onMessage = jest.fn();
  renderWebView({ onMessage });
  emitNativeEvent('message', { data: 'frame' });
  expect(onMessage).toHaveBeenCalledWith('frame');
});

it.each([
  [-2, 'net::ERR_NAME_NOT_RESOLVED', 'unknownHost'],
  [-6, 'net::ERR_CONNECTION_REFUSED', 'connectionFailed'],
  [-8, 'net::ERR_TIMED_OUT', 'loadTimeout'],
  [-1, 'net::ERR_CLEARTEXT_NOT_PERMITTED', 'insecureUrl'],
  [SSL_ERROR.code, SSL_ERROR.description, 'invalidCertificate'],
  [-1009, '', 'offline'],
  [-1003, '', 'unknownHost'],
  [-1001, '', 'loadTimeout'],
  [-1202, '', 'invalidCertificate'],
  [-1022, '', 'insecureUrl'],
])('maps the native error %d "%s" to %s', (code, description, expectedCode) => {
  const { onLoadError } = renderWebView();
  emitNativeEvent('error', { code, description });
  expect(onLoadError).toHaveBeenCalledWith({ code: expectedCode });
});

it('suppresses the error view of the library', () => {
  renderWebView();
  expect(emitNativeEvent('error', SSL_ERROR).preventDefault).toHaveBeenCalled();
});

it('reports an HTTP error with its status code', () => {
  const { onLoadError } = renderWebView();
  emitNativeEvent('httpError', { statusCode: 404 });
  expect(onLoadError).toHaveBeenCalledWith({ code: 'httpError', statusCode: 404 });
});

it('reports the certificate error of a followed link', () => {
  const { onLoadError } = renderWebView();
  fireEvent(screen.root, 'shouldStartLoadWithRequest', { url: 'https://b.example/' });
  emitNativeEvent('loadSubResourceError', { ...SSL_ERROR, url: 'https://b.example/' });
  expect(onLoadError).toHaveBeenCalledWith({ code: 'invalidCertificate' });
});

it('ignores the certificate error of an image', () => {
  const { onLoadError } = renderWebView();
  emitNativeEvent('loadSubResourceError', { ...SSL_ERROR, url: 'https://b.example/a.png' });
  expect(onLoadError).not.toHaveBeenCalled();
});

it.each(['renderProcessGone', 'contentProcessDidTerminate'])(
  'reports %s as a termination',
  (eventName) => {
    const onProcessTerminated = jest.fn();
    renderWebView({ onProcessTerminated });
    emitNativeEvent(eventName, {});
    expect(onProcessTerminated).toHaveBeenCalled();
  },
);
