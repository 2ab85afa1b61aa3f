import { errors, type Browser, type Page } from '@playwright/test';

import { AppError, type ErrorCode } from '@/domain/errors';
import { isHttpsUrl } from '@/domain/url';
import { LOAD_TIMEOUT_MS, type PageSource } from '@/services/conversion/loadSource';
import { PageClient } from '@/services/conversion/PageClient';

import { openChromiumWebView } from './chromiumWebView';
import pageScript from '../../generated/page-script';

const NETWORK_ERROR_CODES: [RegExp, ErrorCode][] = [
  [/ERR_INTERNET_DISCONNECTED/, 'offline'],
  [/ERR_NAME_/, 'unknownHost'],
  [/ERR_(CERT|SSL)_/, 'invalidCertificate'],
];

/** The Preview's web view with the page script, without the screen around it. */
export interface ChromiumPreview {
  page: Page;
  pageClient: PageClient;
  /** Resolves once the document is parsed, which is when the Preview screen enables "Layout". */
  loadPage: (source: Pick<PageSource, 'uri' | 'contentType'>) => Promise<void>;
  close: () => Promise<void>;
}

function throwLoadError(error: unknown): never {
  const message = String(error);
  if (error instanceof errors.TimeoutError) throw new AppError('loadTimeout', message);
  const entry = NETWORK_ERROR_CODES.find(([pattern]) => pattern.test(message));
  throw new AppError(entry?.[1] ?? 'connectionFailed', message);
}

async function loadRemotePage(page: Page, url: string): Promise<void> {
  const response = await page
    .goto(url, { waitUntil: 'domcontentloaded', timeout: LOAD_TIMEOUT_MS })
    .catch(throwLoadError);
  if (!isHttpsUrl(page.url())) throw new AppError('insecureUrl', `redirected to ${page.url()}`);
  if (response && response.status() >= 400) {
    const statusCode = response.status();
    throw new AppError('httpError', `statusCode ${statusCode} from ${url}`, { statusCode });
  }
}

async function loadLocalPage(page: Page, fileUri: string): Promise<void> {
  // Stands in for onShouldStartLoad: status 204 leaves the current document in place.
  await page.route(/^https?:/, (route) =>
    route.request().isNavigationRequest() ? route.fulfill({ status: 204 }) : route.continue(),
  );
  await page
    .goto(fileUri, { waitUntil: 'domcontentloaded', timeout: LOAD_TIMEOUT_MS })
    .catch(throwLoadError);
}

export async function openChromiumPreview(browser: Browser): Promise<ChromiumPreview> {
  const webView = await openChromiumWebView(browser, (data) => pageClient.receiveMessage(data));
  const pageClient = new PageClient(webView.injectJavaScript);
  const { page, close } = webView;
  await page.addInitScript(`if (window === window.top) { ${pageScript} }`);
  return {
    page,
    pageClient,
    loadPage: ({ uri, contentType }) =>
      contentType === 'remotePage' ? loadRemotePage(page, uri) : loadLocalPage(page, uri),
    close,
  };
}
