import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function getCenter(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}
