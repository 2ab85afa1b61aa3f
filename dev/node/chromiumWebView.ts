import type { Browser, Page } from '@playwright/test';

/** The browser context options that stand in for a phone's screen. */
export const PHONE_SCREEN = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  isMobile: true,
  hasTouch: true,
};

const BINDING_NAME = 'postWebViewMessage';

/** A Chromium page with its own cookies, which exchanges only strings, as a phone's web view does. */
export interface ChromiumWebView {
  page: Page;
  injectJavaScript: (script: string) => void;
  close: () => Promise<void>;
}

export async function openChromiumWebView(
  browser: Browser,
  onMessage: (data: string) => void,
): Promise<ChromiumWebView> {
  const context = await browser.newContext(PHONE_SCREEN);
  const page = await context.newPage();
  const session = await context.newCDPSession(page);
  let isOpen = true;

  session.on('Runtime.bindingCalled', ({ name, payload }) => {
    if (isOpen && name === BINDING_NAME) onMessage(payload);
  });
  await session.send('Runtime.enable');
  await session.send('Runtime.addBinding', { name: BINDING_NAME });
  await page.addInitScript(
    `window.ReactNativeWebView = { postMessage: (data) => ${BINDING_NAME}(data) };`,
  );

  return {
    page,
    injectJavaScript(expression) {
      session
        .send('Runtime.evaluate', { expression, allowUnsafeEvalBlockedByCSP: false })
        // As on a phone, a script sent to a closed or navigating web view is lost without an error.
        .catch(() => undefined);
    },
    close() {
      isOpen = false;
      return context.close();
    },
  };
}
