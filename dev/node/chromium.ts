import { chromium, type Browser } from '@playwright/test';
import which from 'which';

/** The headless shell comes first, because it opens a page with far less work. */
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
];

const DISABLED_FEATURES = [
  // Each of these starts a renderer for the address bar in every browser context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The argument replaces Playwright's own list, of which these matter here.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'HttpsFirstBalancedModeAutoEnable',
  'MediaRouter',
  'PaintHolding',
  'OptimizationHints',
  'NetworkTimeServiceQuerying',
  'PreconnectToSearch',
];

export const CHROMIUM_ARGUMENTS = [
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  // Accepts a self-signed certificate from localhost and 127.0.0.1 only.
  '--allow-insecure-localhost',
  // WebGL on a machine without a GPU.
  '--enable-unsafe-swiftshader',
  // Phones lay text out with unhinted, fractional glyph widths.
  '--font-render-hinting=none',
];

/** Returns the executable named by CHROMIUM_PATH, or else the first one found on PATH. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH as string | undefined;
  for (const name of configuredPath ? [configuredPath] : EXECUTABLE_NAMES) {
    const executablePath = which.sync(name, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    'Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its executable.',
  );
}

export function launchChromium(extraArguments: string[] = []): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [...CHROMIUM_ARGUMENTS, ...extraArguments],
  });
}
