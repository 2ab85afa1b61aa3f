import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

export async function launchLibrary(app: AppDriver) {
  await app.launch();
  await app.page.getByRole('tab', { name: 'Library' }).click();
}

export function getDocumentRow(page: Page, title: string) {
  return page.getByLabel(new RegExp(`^${title}, `));
}

/** Waits until the Library lists exactly `titles`, from top to bottom. */
export async function expectListedTitles(page: Page, titles: string[]) {
  // FlashList recycles rows, so their order in the DOM is not their order on screen.
  const readTitles = () =>
    page
      .getByRole('button', { name: /^Actions for / })
      .evaluateAll((buttons) =>
        buttons
          .sort(
            (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
          )
          .map((button) => button.ariaLabel?.replace('Actions for ', '')),
      );
  await expect.poll(readTitles).toEqual(titles);
}

export function pressSheetButton(page: Page, sheetName: string, buttonName: string) {
  const sheet = page.getByRole('dialog', { name: sheetName });
  return sheet.getByRole('button', { name: buttonName }).click();
}

export async function submitSheetText(page: Page, sheetName: string, text: string) {
  const field = page.getByRole('dialog', { name: sheetName }).getByRole('textbox');
  await field.fill(text);
  await field.press('Enter');
}

/** Selects the first document with a long press, and taps the others. */
export async function selectDocuments(page: Page, firstTitle: string, ...otherTitles: string[]) {
  await getDocumentRow(page, firstTitle).hover();
  await page.mouse.down();
  await page.getByRole('heading', { name: '1 selected' }).waitFor();
  await page.mouse.up();
  for (const title of otherTitles) await getDocumentRow(page, title).click();
}
