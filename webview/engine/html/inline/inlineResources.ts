import type { StoredCapture } from '@/domain/capture';
import type { ConversionWarning } from '@/domain/warnings';

import { serializeDoctype } from '../../../dom/serializeHtml';
import { resolveMediaRules, type MediaEnvironment } from '../css/resolveMediaRules';
import { writeStylesheets } from '../css/writeStylesheets';
import { loadImages, type SnapshotImages } from '../images/loadImages';
import { parseCapture } from '../parseCapture';
import { addBaseStyles } from './addBaseStyles';
import { listImageReferences } from './imageReferences';
import { inlineFonts } from './inlineFonts';
import { inlineSprites } from './inlineSprites';

/** Returns the capture's HTML with its stylesheets, fonts and sprites, and its images as object URLs. */
export async function inlineResources(
  capture: StoredCapture,
  matchesQuery: MediaEnvironment['matchesQuery'],
  images: SnapshotImages,
): Promise<{ html: string; warnings: ConversionWarning[] }> {
  const parsedCapture = await parseCapture(capture);
  const { document, scopes, resources, stylesheets, missingStylesheetUrls } = parsedCapture;

  await inlineSprites(scopes, resources);
  for (const { root } of stylesheets) {
    resolveMediaRules(root, { colorScheme: capture.colorScheme, matchesQuery });
  }
  const [missingFontCount] = await Promise.all([
    inlineFonts(parsedCapture, stylesheets, capture.usedFontKeys),
    loadImages(parsedCapture, listImageReferences(scopes, stylesheets), images),
  ]);
  writeStylesheets(stylesheets);
  addBaseStyles(scopes);

  return {
    html: serializeDoctype(document) + document.documentElement.outerHTML,
    warnings: [
      { code: 'missingStylesheets', value: missingStylesheetUrls.length },
      { code: 'missingFonts', value: missingFontCount },
    ],
  };
}
