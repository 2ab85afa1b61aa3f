import { list } from 'postcss';

import type { SnapshotImage, SnapshotImages } from './loadImages';
import { listCssUrls } from '../../../dom/cssUrls';
import { hasTagName } from '../../../dom/elements';
import { removeFragment } from '../../../dom/urls';
import { getRect, type Box } from '../layout/boxes';

/** These show an image at a size that depends on its pixel size, so it cannot be resampled. */
const UNSCALED_IMAGE_PROPERTIES = [
  ...['content', 'list-style-image', 'border-image-source'],
  ...['mask-image', '-webkit-mask-image', 'shape-outside'],
];

/**
 * The largest size at which each image is shown, in CSS pixels per image pixel, by object URL. It is
 * Infinity for an image that must keep its pixels, and absent for one that is not shown.
 */
export type DisplayScales = Map<string, number>;

/** A search of all computed styles takes longer than embedding this many bytes unchanged. */
const MAX_UNMEASURED_BYTES = 48 * 1024;

type ScaleRecorder = (url: string, getScale: (image: SnapshotImage) => number) => void;

function getFittedScale(fit: string, rect: DOMRect, image: SnapshotImage): number {
  const scales = [rect.width / image.width, rect.height / image.height];
  if (fit === 'none') return 1;
  return fit === 'contain' || fit === 'scale-down' ? Math.min(...scales) : Math.max(...scales);
}

function getBackgroundScale(size: string, rect: DOMRect, image: SnapshotImage): number {
  if (size === 'cover' || size === 'contain') return getFittedScale(size, rect, image) || Infinity;
  const scales = list.space(size).map((length, index) => {
    const side = index === 0 ? 'width' : 'height';
    const lengthPx = length.endsWith('%')
      ? (parseFloat(length) * rect[side]) / 100
      : parseFloat(length);
    return lengthPx / image[side] || 0;
  });
  return Math.max(0, ...scales) || Infinity;
}

function recordStyleImages(
  box: Box,
  pseudoElement: string | null,
  recordScale: ScaleRecorder,
): void {
  const style = pseudoElement ? getComputedStyle(box.element, pseudoElement) : box.style;
  if (pseudoElement && style.content === 'none') return;
  for (const property of UNSCALED_IMAGE_PROPERTIES) {
    listCssUrls(style.getPropertyValue(property)).forEach((url) =>
      recordScale(url, () => Infinity),
    );
  }
  if (style.backgroundImage === 'none') return;

  const rect = pseudoElement
    ? new DOMRect(0, 0, parseFloat(style.width), parseFloat(style.height))
    : getRect(box);
  const sizes = list.comma(style.backgroundSize);
  list.comma(style.backgroundImage).forEach((layer, index) => {
    const size = sizes[index % sizes.length] ?? 'auto';
    listCssUrls(layer).forEach((url) =>
      recordScale(url, (image) => getBackgroundScale(size, rect, image)),
    );
  });
}

function recordElementImages(box: Box, recordScale: ScaleRecorder): void {
  const { element, style } = box;
  if (hasTagName(element, 'img') || hasTagName(element, 'input')) {
    const [url = ''] = (element.getAttribute('srcset') ?? element.src).split(' ');
    recordScale(url, (image) => getFittedScale(style.objectFit, getRect(box), image));
  } else if (element.localName === 'svg') {
    for (const child of element.querySelectorAll<SVGImageElement>('image, feImage')) {
      // An image in a pattern or a symbol has no box of its own.
      const rect = child.getBoundingClientRect();
      recordScale(child.href.baseVal, (image) => getFittedScale('cover', rect, image) || Infinity);
    }
  }
}

export function measureImages(boxes: Box[], images: SnapshotImages): DisplayScales {
  const scales: DisplayScales = new Map();
  const recordScale: ScaleRecorder = (url, getScale) => {
    const objectUrl = removeFragment(url);
    const image = images.get(objectUrl);
    if (image) scales.set(objectUrl, Math.max(scales.get(objectUrl) ?? 0, getScale(image)));
  };
  boxes.forEach((box) => recordElementImages(box, recordScale));

  const cssImages = [...images].filter(([, image]) => image.isUsedInCss);
  if (cssImages.reduce((total, [, { blob }]) => total + blob.size, 0) <= MAX_UNMEASURED_BYTES) {
    cssImages.forEach(([objectUrl]) => scales.set(objectUrl, Infinity));
    return scales;
  }
  for (const pseudoElement of [null, '::before', '::after']) {
    boxes.forEach((box) => recordStyleImages(box, pseudoElement, recordScale));
  }
  return scales;
}
