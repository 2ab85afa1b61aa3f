import {
  MAX_RESOURCE_COUNT,
  MAX_RESOURCE_URL_LENGTH,
  type ResourceReference,
  type StoredCapture,
} from '@/domain/capture';

import { removeFragment } from '../../dom/urls';
import { isFontFaceNeeded, listFontFaceRules } from './css/fontFaces';
import { loadStylesheets } from './css/loadStylesheets';
import { listImageReferences } from './inline/imageReferences';
import { listSpriteUrls } from './inline/inlineSprites';
import { readCapture } from './parseCapture';

function isFetchable(url: string): boolean {
  return url.length <= MAX_RESOURCE_URL_LENGTH && /^(https?|blob):/.test(url);
}

/** Lists what the capture's HTML and its stored stylesheets use, the most important first. */
export async function listResources(capture: StoredCapture): Promise<ResourceReference[]> {
  const { scopes, resources } = await readCapture(capture);
  const references = new Map<string, ResourceReference>();
  function addReference(reference: string, type: ResourceReference['type']): void {
    if (!isFetchable(reference)) return;
    const url = removeFragment(reference);
    if (!references.has(url)) references.set(url, { url, type });
  }

  const stylesheets = await loadStylesheets(scopes, capture.url, (url) => {
    addReference(url, 'stylesheet');
    return resources.readText(url);
  });
  stylesheets
    .flatMap(({ root }) => listFontFaceRules(root))
    .filter((face) => isFontFaceNeeded(face, capture.usedFontKeys))
    .forEach(({ url }) => addReference(url, 'font'));
  const imageUrls = listImageReferences(scopes, stylesheets).flatMap(({ urls }) => urls);
  [...listSpriteUrls(scopes), ...imageUrls].forEach((url) => addReference(url, 'image'));
  return [...references.values()].slice(0, MAX_RESOURCE_COUNT);
}
