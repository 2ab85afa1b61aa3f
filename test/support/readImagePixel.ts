import type { Page } from '@playwright/test';

export function readImagePixel(page: Page, source: { dataUri: string; x: number; y: number }) {
  return page.evaluate(async ({ dataUri, x, y }) => {
    const image = await createImageBitmap(await (await fetch(dataUri)).blob());
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context?.drawImage(image, -x, -y);
    const [red = 0, green = 0] = context?.getImageData(0, 0, 1, 1).data ?? [];
    return { red, green };
  }, source);
}
