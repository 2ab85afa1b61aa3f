import { listUnusedFontStyles } from './inline/inlineFonts';
import { omitActiveContent } from '../../dom/activeContent';
import {
  serializeChildren,
  serializeDocument,
  type SerializerOptions,
} from '../../dom/serializeHtml';

/** iOS prints with JavaScript and the network on. */
const SNAPSHOT_POLICY =
  "default-src 'none'; style-src 'unsafe-inline'; img-src data:; font-src data:";

const HEAD_PREFIX = `<meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${SNAPSHOT_POLICY}">`;

/** Serializes the measured document with its shadow roots and the snapshot's policy. */
export function serializeSnapshot(document: Document): string {
  const unusedFontStyles = new Set(listUnusedFontStyles(document));
  const options: SerializerOptions = {
    transformElement(element, markup) {
      omitActiveContent(element, markup);
      if (unusedFontStyles.has(element)) markup.isOmitted = true;
      if (element.shadowRoot) markup.shadowHtml = serializeChildren(element.shadowRoot, options);
      if (markup.tagName === 'head')
        markup.innerHtml = HEAD_PREFIX + serializeChildren(element, options);
    },
  };
  return serializeDocument(document, options);
}
