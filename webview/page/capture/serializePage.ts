import type { CaptureContext, CaptureTransform } from './transforms/CaptureContext';
import {
  applyStyleOverrides,
  captureElementState,
  captureScriptedScroller,
  captureShadowRoot,
} from './transforms/captureElementState';
import { captureEmbed } from './transforms/captureEmbed';
import { captureFormControl } from './transforms/captureFormControl';
import { captureCanvas, captureImage } from './transforms/captureImage';
import { captureDocumentStyles, captureStylesheet } from './transforms/captureStylesheets';
import { finishSvgAnimations } from './transforms/finishSvgAnimations';
import { preserveNesting } from './transforms/preserveNesting';
import { resolveReferences } from './transforms/resolveReferences';
import { writeVirtualizedRows } from './transforms/writeVirtualizedRows';
import { omitActiveContent } from '../../dom/activeContent';
import { HIDDEN_ATTRIBUTE } from '../../dom/markers';
import {
  serializeChildren,
  type ElementMarkup,
  type SerializerOptions,
} from '../../dom/serializeHtml';

/** JSON-LD is inert, and Article mode reads the byline and date from it. */
function keepStructuredData(element: Element, markup: ElementMarkup): void {
  if (markup.tagName !== 'script' || markup.attributes.get('type') !== 'application/ld+json')
    return;
  markup.isOmitted = false;
  markup.innerHtml = element.textContent.replaceAll('<', '\\u003c');
}

/** The element stays, without content, so that `:nth-child` still counts it. */
function emptyElement(_element: Element, markup: ElementMarkup): void {
  markup.attributes = new Map([
    ['style', 'display:none!important'],
    [HIDDEN_ATTRIBUTE, ''],
  ]);
  markup.innerHtml = '';
}

const TRANSFORMS: CaptureTransform[] = [
  captureElementState,
  captureScriptedScroller,
  captureShadowRoot,
  captureStylesheet,
  captureDocumentStyles,
  captureFormControl,
  captureImage,
  captureCanvas,
  finishSvgAnimations,
  captureEmbed,
  writeVirtualizedRows,
  preserveNesting,
  resolveReferences,
  applyStyleOverrides,
  omitActiveContent,
  keepStructuredData,
];

const EXCLUDED_ELEMENT_TRANSFORMS: CaptureTransform[] = [
  emptyElement,
  preserveNesting,
  omitActiveContent,
];

type PageState = Pick<CaptureContext, 'excludedNodes' | 'styleOverrides' | 'virtualizedLists'>;

/** Returns the serializer options that write the live state of the page as script-free HTML. */
export function createPageSerializer({
  excludedNodes = new Set(),
  styleOverrides = [],
  virtualizedLists = new Map(),
}: Partial<PageState> = {}): SerializerOptions {
  const context: CaptureContext = {
    excludedNodes,
    styleOverrides,
    virtualizedLists,
    writtenSheets: new Set(),
    serializeChildren: (parent) => serializeChildren(parent, options),
  };
  const options: SerializerOptions = {
    omittedTextNodes: excludedNodes,
    transformElement(element, markup) {
      const transforms = excludedNodes.has(element) ? EXCLUDED_ELEMENT_TRANSFORMS : TRANSFORMS;
      for (const transform of transforms) transform(element, markup, context);
    },
  };
  return options;
}
