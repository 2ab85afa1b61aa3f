import { chromium, type Browser } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

export const CHROMIUM_ARGUMENTS = [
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
  const { CHROMIUM_PATH } = process.env;
  for (const name of CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES) {
    const executablePath = which.sync(name, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(
    'Chromium was not found: put it on PATH, or set CHROMIUM_PATH to its executable.',
  );
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium(), args: CHROMIUM_ARGUMENTS });
}
