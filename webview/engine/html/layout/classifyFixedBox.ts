import type { SizePx } from '@/domain/pageGeometry';

import {
  getRect,
  getTextShare,
  isInvisible,
  isRootOrBody,
  listBoxes,
  TOLERANCE_PX,
  type Box,
} from './boxes';

const CONSENT_SELECTOR = '[id*=cookie i], [class*=cookie i], [id*=consent i], [class*=consent i]';
const DIALOG_SELECTOR = `dialog[open], [role=dialog], [role=alertdialog], [aria-modal=true], ${CONSENT_SELECTOR}`;

/** A header keeps a placeholder too, but is not this large. */
const PINNED_SECTION_AREA_SHARE = 0.25;

/** A box with this share of the text is the page, whatever its size and role. */
const SOLE_CONTENT_TEXT_SHARE = 0.95;

/** A pane that covers this share of the viewport is the page if it holds a share of the text. */
const PANE_AREA_SHARE = 0.45;
const PANE_TEXT_SHARE = 0.4;

const BACKDROP_AREA_SHARE = 0.8;

export type FixedBoxRole =
  /** The page itself, such as an application shell or a scroll-locked body. */
  | 'content'
  /** A picture or colour behind the content. */
  | 'background'
  /** A backdrop, or a panel that is closed or off screen. */
  | 'obstruction'
  | 'dialog'
  /** A header, side panel, banner or floating button. */
  | 'bar';

function getAreaShare(
  { left, top, right, bottom }: DOMRect,
  { widthPx, heightPx }: SizePx,
): number {
  const width = Math.min(right, widthPx) - Math.max(left, 0);
  const height = Math.min(bottom, heightPx) - Math.max(top, 0);
  return Math.min(width, height) > TOLERANCE_PX ? (width * height) / (widthPx * heightPx) : 0;
}

/** Whether the page's own text is painted over `box`. */
function isBehindText(box: Box, root: Box): boolean {
  if (Number(box.style.zIndex) < 0) return true;
  const textBox = listBoxes(root).find(
    (candidate) => candidate.ownText !== '' && isInFlowOfPage(candidate),
  );
  return (
    textBox !== undefined && getStackLevel(textBox) >= getStackLevel(box) && isBefore(box, textBox)
  );
}

function isInFlowOfPage(box: Box | null): boolean {
  return !box || (!/fixed|sticky|absolute/.test(box.style.position) && isInFlowOfPage(box.parent));
}

/** Returns the z-index of the outermost positioned ancestor, or -1 if there is none. */
function getStackLevel(box: Box): number {
  const outerLevel = box.parent && !isRootOrBody(box.parent) ? getStackLevel(box.parent) : -1;
  return Math.max(outerLevel, box.style.position === 'static' ? -1 : Number(box.style.zIndex) || 0);
}

function isBefore(first: Box, second: Box): boolean {
  return (
    (first.element.compareDocumentPosition(second.element) & Node.DOCUMENT_POSITION_FOLLOWING) !== 0
  );
}

/** A scroll animation pins a section inside an otherwise empty parent that keeps its place. */
function hasPlaceholder(box: Box): boolean {
  const { parent } = box;
  if (!parent || isRootOrBody(parent) || parent.children.length > 1 || box.textLength === 0)
    return false;
  return isInFlowOfPage(parent) && getRect(parent).height >= getRect(box).height;
}

export function classifyFixedBox(box: Box, root: Box, pageSize: SizePx): FixedBoxRole {
  if (isRootOrBody(box)) return 'content';
  // A fixed wrapper can be empty or hidden while its descendants are visible.
  const isShown = (part: Box): boolean =>
    getAreaShare(getRect(part), pageSize) > 0 && !isInvisible(part);
  const parts = listBoxes(box);
  if (!parts.some(isShown)) return 'obstruction';

  const areaShare = getAreaShare(getRect(box), pageSize);
  const textShare = getTextShare(box);
  const consistsOf = (selector: string): boolean =>
    parts.some((part) => part.textLength > box.textLength / 2 && part.element.matches(selector));
  if (root.textLength === 0) return 'content';
  const isBanner = areaShare < PANE_AREA_SHARE && consistsOf(CONSENT_SELECTOR);
  if (textShare >= SOLE_CONTENT_TEXT_SHARE && !isBanner) return 'content';
  if (consistsOf(DIALOG_SELECTOR)) return 'dialog';
  if (areaShare >= PINNED_SECTION_AREA_SHARE && hasPlaceholder(box)) return 'content';
  if (areaShare >= PANE_AREA_SHARE && textShare >= PANE_TEXT_SHARE) return 'content';
  if (areaShare < BACKDROP_AREA_SHARE) return 'bar';
  if (isBehindText(box, root)) return 'background';
  return parts.some((part) => part.ownText !== '' && isShown(part)) ? 'dialog' : 'obstruction';
}
