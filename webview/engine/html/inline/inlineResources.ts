import type { StoredCapture } from '@/domain/capture';
import type { ConversionWarning } from '@/domain/warnings';

import { serializeDoctype } from '../../../dom/serializeHtml';
import { loadStylesheets } from '../css/loadStylesheets';
import { resolveMediaRules, type MediaEnvironment } from '../css/resolveMediaRules';
import { writeStylesheets } from '../css/writeStylesheets';
import { loadImages, type SnapshotImages } from '../images/loadImages';
import { takeCapture } from '../parseCapture';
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
  const parsedCapture = await takeCapture(capture);
  const { document, scopes, resources } = parsedCapture;
  const missingStylesheetUrls = new Set<string>();

  await inlineSprites(scopes, resources);
  const stylesheets = await loadStylesheets(scopes, capture.url, async (url) => {
    const source = await resources.readText(url);
    if (!source) missingStylesheetUrls.add(url);
    return source;
  });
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
      { code: 'missingStylesheets', value: missingStylesheetUrls.size },
      { code: 'missingFonts', value: missingFontCount },
    ],
  };
}
