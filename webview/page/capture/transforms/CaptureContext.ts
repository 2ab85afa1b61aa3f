import { GENERIC_TAG_NAME, ORIGINAL_TAG_ATTRIBUTE } from '../../../dom/markers';
import type { ElementMarkup } from '../../../dom/serializeHtml';
import type { VirtualizedLists } from '../loading/RowRecorder';

/** What the transforms of one serialization share. */
export interface CaptureContext {
  excludedNodes: Set<Node>;
  /** Maps of declarations to append to style attributes; a later map takes precedence. */
  styleOverrides: Map<Element, string>[];
  virtualizedLists: VirtualizedLists;
  /** The adopted stylesheets whose text has been written. */
  writtenSheets: Set<CSSStyleSheet>;
  serializeChildren: (parent: Node) => string;
}

/** Changes how `element` is serialized. It never changes the page. */
export type CaptureTransform = (
  element: Element,
  markup: ElementMarkup,
  context: CaptureContext,
) => void;

/** Changes the tag name. The engine rewrites type selectors so that they still match. */
export function renameElement(markup: ElementMarkup, tagName = GENERIC_TAG_NAME): void {
  if (!markup.attributes.has(ORIGINAL_TAG_ATTRIBUTE)) {
    markup.attributes.set(ORIGINAL_TAG_ATTRIBUTE, markup.tagName);
  }
  markup.tagName = tagName;
}
