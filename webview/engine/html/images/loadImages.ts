import createLimiter from 'p-limit';

import { INTRINSIC_WIDTH_ATTRIBUTE } from '../../../dom/markers';
import { EMPTY_URL, getFragment, isDataUrl } from '../../../dom/urls';
import type { ImageReference } from '../inline/imageReferences';
import { selectInScopes } from '../inline/scopes';
import type { ParsedCapture } from '../parseCapture';
import { encodeDataUrl } from '../resources/encodeDataUrl';
import type { BinaryResource } from '../resources/ResourceStore';

const MAX_CONCURRENT_READS = 6;

/** A shorter data URL is an icon, which stays as it is. */
const MIN_RESAMPLED_URL_LENGTH = 1024;

/** A larger SVG file is embedded only if the layout shows it. */
const MAX_ICON_BYTES = 16 * 1024;

export interface SnapshotImage {
  blob: Blob;
  /** In pixels. */
  width: number;
  height: number;
  isUsedInCss: boolean;
}

/** Images by the object URL that stands for them until the layout has been measured. */
export type SnapshotImages = Map<string, SnapshotImage>;

export function isVectorImage({ blob }: SnapshotImage): boolean {
  return blob.type.startsWith('image/svg');
}

function isFinalUrl(url: string): boolean {
  if (!isDataUrl(url)) return url.startsWith('#');
  return url.length < MIN_RESAMPLED_URL_LENGTH || url.startsWith('data:image/svg');
}

/** Resolves with null if the browser cannot decode the image. */
export function loadImageElement(url: string): Promise<HTMLImageElement | null> {
  return new Promise((resolve) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => resolve(null);
    image.src = url;
  });
}

/** Returns the URL under which the measuring frame shows `file`. */
async function addImage(
  images: SnapshotImages,
  file: BinaryResource,
  isUsedInCss: boolean,
): Promise<string> {
  const isSmallImage = file.contentType.startsWith('image/') && file.bytes.length <= MAX_ICON_BYTES;
  const dataUrl = isSmallImage ? encodeDataUrl(file) : null;
  if (dataUrl && isFinalUrl(dataUrl)) return dataUrl;

  const blob = new Blob([file.bytes], { type: file.contentType });
  const objectUrl = URL.createObjectURL(blob);
  const element = await loadImageElement(objectUrl);
  if (!element) {
    URL.revokeObjectURL(objectUrl);
    return EMPTY_URL;
  }
  images.set(objectUrl, {
    blob,
    width: element.naturalWidth,
    height: element.naturalHeight,
    isUsedInCss,
  });
  return objectUrl;
}

/** `sizes` fixes the intrinsic size, so that resampling the image does not change the layout. */
function pinIntrinsicSize(element: Element, images: SnapshotImages): void {
  const objectUrl = element.getAttribute('src') ?? '';
  const image = images.get(objectUrl);
  element.removeAttribute('loading');
  element.removeAttribute('srcset');
  if (!image || isVectorImage(image)) return;
  element.setAttribute('src', EMPTY_URL);
  element.setAttribute('srcset', `${objectUrl} ${image.width}w`);
  element.setAttribute(
    'sizes',
    `${element.getAttribute(INTRINSIC_WIDTH_ATTRIBUTE) ?? image.width}px`,
  );
}

/** Points each reference at an object URL, which it adds to `images` for the caller to revoke. */
export async function loadImages(
  { scopes, resources }: ParsedCapture,
  references: ImageReference[],
  images: SnapshotImages,
): Promise<void> {
  const urls = new Set(
    references.flatMap((reference) => reference.urls).filter((url) => !isFinalUrl(url)),
  );
  const cssUrls = new Set(
    references.flatMap((reference) => (reference.isCss ? reference.urls : [])),
  );
  const replacements = new Map<string, string>();
  await createLimiter(MAX_CONCURRENT_READS).map(urls, async (url) => {
    const file = await resources.readBytes(url);
    // A fragment selects a view of an SVG image.
    const fragment = file?.contentType.includes('svg') ? getFragment(url) : '';
    replacements.set(
      url,
      file ? (await addImage(images, file, cssUrls.has(url))) + fragment : EMPTY_URL,
    );
  });
  references.forEach((reference) => reference.replaceUrls((url) => replacements.get(url) ?? url));
  selectInScopes(scopes, 'img').forEach((element) => pinIntrinsicSize(element, images));
}
