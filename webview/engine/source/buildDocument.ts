import type { DocumentContext } from './DocumentContext';
import { findElements, updateAttribute } from './elements';
import { embedResources } from './embedResources';
import { normalizeDocument } from './normalizeDocument';
import { prependOfflinePolicy } from './offlinePolicy';
import { applyPrintStyles } from './printStyles';
import { resolveReference } from './references';
import type { SourceResources } from './SourceResources';
import type { TextResource } from '../html/resources/ResourceStore';

/** Also ends a cycle of frames. */
const MAX_FRAME_DEPTH = 3;

export function serializeDocument({ doctype, documentElement }: Document): string {
  return (
    (doctype ? new XMLSerializer().serializeToString(doctype) : '') + documentElement.outerHTML
  );
}

/** No frame keeps its `src`: Chromium connects to the host of a frame that the policy blocks. */
async function embedFrames(
  { document, baseUrl, resources }: DocumentContext,
  depth: number,
): Promise<void> {
  for (const frame of findElements(document, 'iframe')) {
    const inlineHtml = frame.getAttribute('srcdoc');
    const page = inlineHtml
      ? { text: inlineHtml, baseUrl }
      : await resources.readText(frame.getAttribute('src') || 'about:blank', baseUrl);
    const frameDocument =
      page && depth <= MAX_FRAME_DEPTH ? await buildDocument(page, resources, depth) : null;
    frame.removeAttribute('src');
    updateAttribute(frame, 'srcdoc', frameDocument && serializeDocument(frameDocument));
  }
}

/** Parses `page`, without running its scripts, into a document that references nothing outside. */
export async function buildDocument(
  page: TextResource,
  resources: SourceResources,
  depth = 0,
): Promise<Document> {
  const document = new DOMParser().parseFromString(page.text, 'text/html');
  const baseReference = document.querySelector('base[href]')?.getAttribute('href') ?? '';
  const baseUrl = resolveReference(baseReference, page.baseUrl)?.href ?? page.baseUrl;
  const context = { document, baseUrl, resources };

  normalizeDocument(context);
  await embedResources(context);
  await embedFrames(context, depth + 1);
  applyPrintStyles(document);
  prependOfflinePolicy(document);
  return document;
}
