import {
  isReplaced,
  listAncestry,
  listBoxes,
  updateStyles,
  type Box,
  type Declarations,
} from './boxes';
import type { Overflow } from './findOverflows';

/** Shorter lines and words are figures, dates and line numbers, which must not break. */
const LONG_LINE_PATTERN = /[^\n]{24}/;
const LONG_WORD_PATTERN = /\S{24}/;

const WRAPPED_CODE_STYLE = {
  'white-space': 'pre-wrap',
  'overflow-wrap': 'anywhere',
  'min-width': '0',
  'max-width': '100%',
};

/** Returns the nearest box, from `box` outwards, that is not part of a line of text. */
export function getBlockBox(box: Box): Box {
  return (
    listAncestry(box).find(
      (candidate) => isReplaced(candidate) || !/^(inline|contents)$/.test(candidate.style.display),
    ) ?? box
  );
}

function getWrappedStyle({ element, style, ownText }: Box): Declarations | null {
  const { whiteSpace } = style;
  if (whiteSpace === 'pre')
    return LONG_LINE_PATTERN.test(element.textContent) ? WRAPPED_CODE_STYLE : null;
  if (!LONG_LINE_PATTERN.test(ownText) || style.textOverflow === 'ellipsis') return null;
  return {
    ...(whiteSpace === 'nowrap' && { 'white-space': 'normal' }),
    ...(LONG_WORD_PATTERN.test(ownText) && { 'overflow-wrap': 'anywhere' }),
  };
}

/** Lets long code lines, sentences and words break. */
export function wrapLongText(overflows: Overflow[]): void {
  const blocks = new Set(overflows.map(({ box }) => getBlockBox(box)));
  updateStyles(
    [...blocks].flatMap((block) => listBoxes(block)),
    getWrappedStyle,
  );
}

function getWrappedRowStyle({ element, style, children }: Box): Declarations | null {
  const [firstChild] = children;
  if (!firstChild || children.length < 2 || element.closest('[role=row], [role=grid], pre'))
    return null;
  if (style.display.includes('flex') && style.flexDirection.startsWith('row')) {
    return { 'flex-wrap': 'wrap', 'max-width': '100%', 'min-width': '0' };
  }
  if (style.display.includes('grid') && style.gridAutoFlow.startsWith('column')) {
    const columnWidth = `${firstChild.element.getBoundingClientRect().width}px`;
    return {
      'grid-auto-flow': 'row',
      'grid-template-columns': `repeat(auto-fill, ${columnWidth})`,
    };
  }
  const isInlineRow =
    style.overflowX !== 'visible' && firstChild.style.display.startsWith('inline');
  return isInlineRow && style.whiteSpace === 'nowrap' ? { 'white-space': 'normal' } : null;
}

/** Lets a sideways-scrolling row of cards or tabs continue on further lines. */
export function wrapScrollingRows(overflows: Overflow[]): void {
  const rows = new Set<Box>();
  for (const { container, isScrollable } of overflows) {
    let row = isScrollable ? container : null;
    while (row?.children.length === 1) row = row.children[0] ?? null;
    if (row) rows.add(row);
  }
  updateStyles([...rows], getWrappedRowStyle);
}
