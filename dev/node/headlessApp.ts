import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Browser } from '@playwright/test';

import type { EngineClient } from '@/services/engine/EngineClient';
import { openServices, type Services } from '@/services/Services';

import { createChromiumPrinter } from './chromiumPrinter';
import { openChromiumWebView, type ChromiumWebView } from './chromiumWebView';
import { createNodeDeviceApis } from './nodeDeviceApis';

const ENGINE_URI = pathToFileURL(path.join(__dirname, '../../generated/engine.html')).href;

/** The app's services without its screens, with Chromium pages as web views and printer. */
export interface HeadlessApp {
  browser: Browser;
  services: Services;
  /** Stops the engine and deletes the app's files. The browser stays open. */
  close: () => Promise<void>;
}

async function startEngine(browser: Browser, engine: EngineClient): Promise<ChromiumWebView> {
  const webView = await openChromiumWebView(browser, (data) => engine.receiveMessage(data));
  webView.page.on('crash', () => engine.handleProcessTermination());
  webView.page.on('pageerror', (error) => console.error('Uncaught error in the engine:', error));
  await webView.page.goto(ENGINE_URI);
  engine.connectWebView(webView.injectJavaScript);
  return webView;
}

export async function openHeadlessApp(browser: Browser): Promise<HeadlessApp> {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'pagefold-'));
  const printer = await createChromiumPrinter(browser, path.join(rootDirectory, 'cache', 'Print'));
  const services = await openServices(await createNodeDeviceApis(rootDirectory, printer));

  let engineWebView = startEngine(browser, services.engine);
  services.engine.subscribeToRestarts(() => {
    engineWebView = engineWebView.then(async (previousWebView) => {
      await previousWebView.close();
      return startEngine(browser, services.engine);
    });
  });
  await engineWebView;

  return {
    browser,
    services,
    async close() {
      await (await engineWebView).close();
      await rm(rootDirectory, { recursive: true, force: true });
    },
  };
}
