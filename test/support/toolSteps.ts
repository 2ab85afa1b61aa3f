import { expect, type Locator, type Page } from '@playwright/test';

import { aesCipher } from '../../webview/engine/pdf/cipher/aesCipher';
import type { AppDriver } from './AppDriver';
import { readPdf } from './readPdf';
import { createSamplePdf } from './samplePdfs';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function createEncryptedPdf(name: string, pageCount: number, password: string) {
  return aesCipher.encrypt(await createSamplePdf(name, pageCount), { password, restrictions: [] });
}

/** Launches the app and opens the sheet in which the tool's inputs are chosen. */
export async function openChooser(app: AppDriver, toolTitle: string) {
  await app.launch();
  await app.page.getByRole('tab', { name: 'Tools' }).click();
  await getButton(app.page, toolTitle).click();
}

/** Launches the app and opens a tool that takes one document. */
export async function openTool(app: AppDriver, toolTitle: string, documentTitle: string) {
  await openChooser(app, toolTitle);
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: `${documentTitle},` })
    .click();
}

/** Ticks documents in the open sheet of a tool that takes several, and continues. */
export async function chooseDocuments(page: Page, titles: string[]) {
  for (const title of titles) {
    await page
      .getByRole('checkbox', { name: `${title},`, checked: false })
      .first()
      .click();
  }
  await page.getByRole('button', { name: /^Continue with/ }).click();
}

export async function submitPassword(page: Page, password: string) {
  await getTextbox(page, 'Password').fill(password);
  await getTextbox(page, 'Password').press('Enter');
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Waits for the Viewer to open the document called `title`, and reads its stored file. */
export async function readOpenedDocument(app: AppDriver, title: string, password?: string) {
  await expect(app.page.getByRole('heading', { name: title, exact: true })).toBeVisible();
  const document = (await app.readDocuments()).find((candidate) => candidate.title === title)!;
  const { pages } = await readPdf(document.bytes, password);
  return { ...document, pages, pageTexts: pages.map(({ text }) => text) };
}

export async function readTitles(app: AppDriver) {
  return (await app.readDocuments()).map(({ title }) => title).sort();
}
