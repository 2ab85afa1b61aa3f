import type { ColorScheme } from '@/domain/capture';

import {
  getRect,
  listAncestry,
  listBoxes,
  setStyle,
  updateStyles,
  type Box,
  type Declarations,
} from './boxes';
import { getContrastOnWhite, isTransparent, parseColor, type Color } from './colors';

/** The WCAG minimum for body text. */
const MIN_CONTRAST = 4.5;

/** The contrast that darkened text gets. It is low enough to keep a recognizable hue. */
const DARKENED_CONTRAST = 8;
const DARKENING_FACTOR = 0.85;

/** A box without text that is at most this large is an icon, a swatch or a control's state. */
const MAX_ICON_SIZE_PX = 48;

/** The canvas colour that browsers use for `color-scheme: dark`. */
const DARK_CANVAS_COLOR = '#121212';

const CLEARED_ATTRIBUTE = 'data-pagefold-cleared';

function darkenColor(value: string): string | null {
  const [red, green, blue, alpha] = parseColor(value);
  if (alpha === 0 || getContrastOnWhite([red, green, blue, alpha]) >= MIN_CONTRAST) return null;
  let color: Color = [red, green, blue, 255];
  while (getContrastOnWhite(color) < DARKENED_CONTRAST) {
    color = [
      color[0] * DARKENING_FACTOR,
      color[1] * DARKENING_FACTOR,
      color[2] * DARKENING_FACTOR,
      255,
    ];
  }
  return `rgb(${color.slice(0, 3).map(Math.round).join()})`;
}

export function hasBackground(style: CSSStyleDeclaration): boolean {
  return style.backgroundImage !== 'none' || !isTransparent(style.backgroundColor);
}

export function clearPseudoBackgrounds({ element }: Box): void {
  element.setAttribute(CLEARED_ATTRIBUTE, '');
}

function isIcon(box: Box): boolean {
  const { width, height } = getRect(box);
  return (
    box.textLength === 0 && box.children.length === 0 && Math.max(width, height) <= MAX_ICON_SIZE_PX
  );
}

function hasPseudoBackground({ element, style }: Box): boolean {
  if (style.position === 'static') return false;
  return ['::before', '::after'].some((name) => {
    const pseudoStyle = getComputedStyle(element, name);
    return (
      pseudoStyle.content !== 'none' &&
      hasBackground(pseudoStyle) &&
      parseFloat(pseudoStyle.width) > MAX_ICON_SIZE_PX
    );
  });
}

function isOverImage(box: Box, imageRects: DOMRect[]): boolean {
  if (imageRects.length === 0) return false;
  const { left, top, right, bottom } = getRect(box);
  return imageRects.some(
    (image) =>
      image.left <= left + 1 &&
      image.right >= right - 1 &&
      image.top <= top + 1 &&
      image.bottom >= bottom - 1,
  );
}

function getPlainStyle(box: Box, imageRects: DOMRect[]): Declarations {
  const { style } = box;
  const removesBackground = hasBackground(style) && !isIcon(box);
  if (removesBackground && style.backgroundClip === 'text') {
    return { background: 'none', '-webkit-text-fill-color': '#222' };
  }
  const darkenedColor = darkenColor(style.color);
  // A caption over a photo stays as it is, because the photo stays.
  if (darkenedColor && isOverImage(box, imageRects)) return { color: style.color };
  return {
    ...(removesBackground && { background: 'none', 'box-shadow': 'none' }),
    ...(darkenedColor && { color: darkenedColor, 'text-shadow': 'none' }),
  };
}

/** Darkens the labels of a chart that was drawn for a dark background. */
function darkenSvgText(box: Box): void {
  const backdrop = listAncestry(box).find(({ style }) => !isTransparent(style.backgroundColor));
  if (!backdrop || getContrastOnWhite(parseColor(backdrop.style.backgroundColor)) < MIN_CONTRAST)
    return;
  const labels = [...box.element.querySelectorAll<SVGElement>('text, tspan')].map((element) => ({
    element,
    fill: darkenColor(getComputedStyle(element).fill),
  }));
  labels.forEach(({ element, fill }) => fill && setStyle({ element }, { fill }));
}

/** Removes backgrounds, which Android always prints, and darkens text that needed them. */
export function removeBackgrounds(root: Box): void {
  const boxes = listBoxes(root);
  const imageRects = boxes.filter(({ element }) => element.localName === 'img').map(getRect);
  boxes.filter(({ element }) => element.localName === 'svg').forEach(darkenSvgText);
  boxes.filter(hasPseudoBackground).forEach(clearPseudoBackgrounds);
  setStyle(root, { 'color-scheme': 'light' });
  updateStyles(boxes, (box) => getPlainStyle(box, imageRects));
}

/** Printing forces the light colour scheme, so a dark page's default colours are made explicit. */
export function preserveDarkCanvas(root: Box, preferredScheme: ColorScheme): void {
  const { body, head } = root.element.ownerDocument;
  const metaSchemes = head.querySelector('meta[name=color-scheme]')?.getAttribute('content') ?? '';
  const schemes = root.style.colorScheme === 'normal' ? metaSchemes : root.style.colorScheme;
  const isDark =
    schemes.includes('dark') && (preferredScheme === 'dark' || !schemes.includes('light'));
  if (!isDark) return;
  setStyle(root, { 'color-scheme': 'only dark' });
  const hasCanvasColor = [root.style, getComputedStyle(body)].some(hasBackground);
  setStyle(root, {
    color: root.style.color,
    ...(!hasCanvasColor && { background: DARK_CANVAS_COLOR }),
  });
}
