import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { getButton, getTextbox } from './locators';
import { readPdf } from './readPdf';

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
