import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { Browser, Page } from '@playwright/test';

import type { Printer, PrintRequest } from '@/adapters/deviceApis';

/** Android drops a larger HTML string. */
const MAX_HTML_BYTES = 14.8 * 1024 * 1024;

/**
 * A printer with the restrictions of expo-print on Android: an HTML string, no JavaScript, and
 * backgrounds always on. It has no network, and writes its PDFs to `outputDirectory`.
 */
export async function createChromiumPrinter(
  browser: Browser,
  outputDirectory: string,
): Promise<Printer> {
  const context = await browser.newContext({ javaScriptEnabled: false, offline: true });
  const idlePages: Page[] = [await context.newPage()];

  async function printToFile({ htmlUri, widthPx, heightPx }: PrintRequest): Promise<string> {
    const html = await readFile(fileURLToPath(htmlUri));
    if (html.length > MAX_HTML_BYTES) {
      throw new RangeError(`HTML of ${html.length} bytes exceeds MAX_HTML_BYTES`);
    }
    const outputPath = path.join(outputDirectory, `${randomUUID()}.pdf`);
    const page = idlePages.pop() ?? (await context.newPage());
    await page.setContent(html.toString(), { timeout: 0 });
    await page.pdf({ path: outputPath, width: widthPx, height: heightPx, printBackground: true });
    idlePages.push(page);
    return pathToFileURL(outputPath).href;
  }

  return {
    printToFile,
    openPrintDialog: (pdfUri) =>
      Promise.reject(new Error(`headless Chromium has no print dialog for pdfUri ${pdfUri}`)),
  };
}
