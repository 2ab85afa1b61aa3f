import { createCanvas } from '@napi-rs/canvas';

import type { PagePoint } from '@/domain/annotation';

import { openPdf } from './readPdf';

/** Renders a page with its annotations, and returns the colour at `point` as #RRGGBB. */
export async function readPixel(bytes: Uint8Array, [x, y]: PagePoint, pageNumber = 1) {
  const pdf = await openPdf(bytes);
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 2 });
  const canvas = createCanvas(viewport.width, viewport.height);
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  await pdf.destroy();
  const { data } = canvas.getContext('2d').getImageData(x * canvas.width, y * canvas.height, 1, 1);
  return `#${Buffer.from(data.subarray(0, 3)).toString('hex').toUpperCase()}`;
}
