import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { getButton } from './locators';
import { readPdf } from './readPdf';

/** Starts on the Convert tab. */
export async function previewUrl(page: Page, url: string) {
  await page.getByRole('textbox', { name: 'Web page URL' }).fill(url);
  await getButton(page, 'Preview').click();
}

/** Waits for the page first, so that a tap that follows reaches it in the new mode. */
export async function chooseMode(page: Page, name: 'Original' | 'Article' | 'Select') {
  await expect(getButton(page, 'Layout')).toBeEnabled();
  await page.getByRole('radio', { name }).click();
}

/** Converts the open Preview with its current layout, and reads the stored PDF. */
export async function convertPreview(app: AppDriver) {
  await getButton(app.page, 'Layout').click();
  await getButton(app.page, 'Convert').click();
  await expect(getButton(app.page, 'Share')).toBeVisible();
  const [document] = await app.readDocuments();
  return readPdf(document!.bytes);
}
