import { MAX_RESOURCE_COUNT, type ResourceReference, type StoredCapture } from '@/domain/capture';

import { isFontFaceNeeded, listFontFaceRules } from './css/fontFaces';
import { listImageReferences } from './inline/imageReferences';
import { listSpriteUrls } from './inline/inlineSprites';
import { cacheCapture, parseCapture } from './parseCapture';
import { isFetchableUrl, removeFragment } from '../../dom/urls';

/** Lists what the capture's HTML and its stored stylesheets use, the most important first. */
export async function listResources(capture: StoredCapture): Promise<ResourceReference[]> {
  const parsedCapture = await parseCapture(capture);
  const { scopes, stylesheets, missingStylesheetUrls } = parsedCapture;
  const references = new Map<string, ResourceReference>();
  function addReference(reference: string, type: ResourceReference['type']): void {
    if (!isFetchableUrl(reference)) return;
    const url = removeFragment(reference);
    if (!references.has(url)) references.set(url, { url, type });
  }

  missingStylesheetUrls.forEach((url) => addReference(url, 'stylesheet'));
  stylesheets
    .flatMap(({ root }) => listFontFaceRules(root))
    .filter((face) => isFontFaceNeeded(face, capture.usedFontKeys))
    .forEach(({ url }) => addReference(url, 'font'));
  const imageUrls = listImageReferences(scopes, stylesheets).flatMap(({ urls }) => urls);
  [...listSpriteUrls(scopes), ...imageUrls].forEach((url) => addReference(url, 'image'));
  cacheCapture(parsedCapture);
  return [...references.values()].slice(0, MAX_RESOURCE_COUNT);
}
