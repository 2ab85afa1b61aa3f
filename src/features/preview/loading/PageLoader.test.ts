import { AppError } from '@/domain/errors';

import { PageLoader } from './PageLoader';

const SOURCE_URL = 'https://news.example/';
const LINK_URL = 'https://news.example/next';
const HTTP_ERROR = new AppError('httpError', 'statusCode 403', { statusCode: 403 });

function startLoader() {
  const webView = {
    injectJavaScript: jest.fn(),
    reload: jest.fn(),
    goBack: jest.fn(),
    stopLoading: jest.fn(),
  };
  const onNavigationError = jest.fn();
  const loader = new PageLoader({
    sourceUri: SOURCE_URL,
    pageScript: 'pageScript',
    getWebView: () => webView,
    onNavigationError,
  });
  loader.startNavigation();
  const announceDocument = (documentId: string, url = SOURCE_URL, hasContent = true) =>
    loader.handleDocumentReady({ documentId, url, hasContent });
  return { loader, webView, onNavigationError, announceDocument, getState: loader.store.getState };
}

function followLink() {
  const context = startLoader();
  context.announceDocument('first');
  context.loader.startNavigation(LINK_URL);
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('the first load', () => {
  it('injects the page script although no load event arrives', () => {
    const { webView } = startLoader();
    jest.advanceTimersByTime(1000);
    expect(webView.injectJavaScript).toHaveBeenCalledWith('pageScript');
  });

  it('does not time out once the document is parsed', () => {
    const { announceDocument, getState } = startLoader();
    announceDocument('first');
    jest.advanceTimersByTime(60_000);
    expect(getState()).toMatchObject({ error: null, isNavigating: false });
  });

  it('times out after 30 seconds without a document', () => {
    const { getState } = startLoader();
    jest.advanceTimersByTime(29_900);
    expect(getState().error).toBeNull();
    jest.advanceTimersByTime(2000);
    expect(getState().error?.code).toBe('loadTimeout');
  });

  it('does not restart the deadline for a redirect', () => {
    const { loader, getState } = startLoader();
    jest.advanceTimersByTime(20_000);
    loader.startNavigation(LINK_URL);
    jest.advanceTimersByTime(12_000);
    expect(getState().error?.code).toBe('loadTimeout');
  });

  it('ignores the blank document that precedes the first commit', () => {
    const { announceDocument, getState } = startLoader();
    announceDocument('blank', 'about:blank');
    expect(getState().document).toBeNull();
  });

  it.each([
    [true, undefined],
    [false, 'loadTimeout'],
  ])('ends a hanging parser whose hasContent is %s with error %s', (hasContent, expectedCode) => {
    const { announceDocument, getState } = startLoader();
    jest.advanceTimersByTime(30_000);
    announceDocument('first', SOURCE_URL, hasContent);
    jest.runAllTimers();
    expect(getState().error?.code).toBe(expectedCode);
  });

  it('reports a load that ends without a document', () => {
    const { loader, getState } = startLoader();
    loader.handleLoadEnd();
    jest.runAllTimers();
    expect(getState().error?.code).toBe('unsupportedContent');
  });

  it('reports a refused redirect as the cause of a missing document', () => {
    const { loader, getState } = startLoader();
    loader.handleRefusedNavigation(
      new AppError('insecureUrl', 'url ftp://news.example/ is not HTTPS'),
    );
    jest.advanceTimersByTime(32_000);
    expect(getState().error?.code).toBe('insecureUrl');
  });

  it('keeps an HTTP error when its response has a document', () => {
    const { loader, announceDocument, getState } = startLoader();
    loader.handleLoadError(HTTP_ERROR);
    announceDocument('errorPage');
    loader.handleLoadEnd();
    expect(getState().error).toBe(HTTP_ERROR);
  });

  it('shows the document of an HTTP error on request', () => {
    const { loader, announceDocument, getState } = startLoader();
    loader.handleLoadError(HTTP_ERROR);
    loader.acceptErrorPage();
    announceDocument('errorPage');
    expect(getState().error).toBeNull();
  });
});

describe('following a link', () => {
  it('does not take the previous document for the new one', () => {
    const { announceDocument, getState } = followLink();
    announceDocument('first');
    expect(getState().isNavigating).toBe(true);
  });

  it('stays on the previous page if the link times out', () => {
    const { announceDocument, getState, onNavigationError } = followLink();
    jest.advanceTimersByTime(30_000);
    announceDocument('first');
    expect(getState()).toMatchObject({ url: SOURCE_URL, error: null, isNavigating: false });
    expect(onNavigationError).toHaveBeenCalledWith(
      expect.objectContaining({ code: 'loadTimeout' }),
    );
  });

  it('returns from a failure without a history step if the previous document answers', () => {
    const { loader, webView, announceDocument } = followLink();
    loader.handleLoadError(HTTP_ERROR);
    loader.goBack();
    announceDocument('first');
    jest.advanceTimersByTime(2000);
    expect(webView.goBack).not.toHaveBeenCalled();
  });

  it('returns from a failure with a history step if an error page replaced the document', () => {
    const { loader, webView, announceDocument } = followLink();
    loader.handleLoadError(HTTP_ERROR);
    loader.goBack();
    announceDocument('errorPage', LINK_URL);
    expect(webView.goBack).toHaveBeenCalledTimes(1);
  });

  it('gives the linked page its own key', () => {
    const { announceDocument, getState } = followLink();
    announceDocument('second', LINK_URL);
    expect(getState().document?.pageKey).toBe(LINK_URL);
  });
});

it('keeps the page key across a redirect and a reload', () => {
  const { loader, announceDocument, getState } = startLoader();
  announceDocument('first', LINK_URL);
  loader.reload();
  announceDocument('second', LINK_URL);
  expect(getState().document?.pageKey).toBe(SOURCE_URL);
});

describe('a local page', () => {
  const FILE_URI = 'file:///cache/page.html';

  function loadLocalPage() {
    const { loader, announceDocument } = startLoader();
    announceDocument('first', FILE_URI);
    return loader;
  }

  it('may not reload itself', () => {
    expect(loadLocalPage().handleNavigationRequest(FILE_URI)).toBe(false);
  });

  it('reloads when the user asks', () => {
    const loader = loadLocalPage();
    loader.reload();
    expect(loader.handleNavigationRequest(FILE_URI)).toBe(true);
  });

  it('may follow a link to its own fragment', () => {
    expect(loadLocalPage().handleNavigationRequest(`${FILE_URI}#totals`)).toBe(true);
  });
});
