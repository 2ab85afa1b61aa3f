import type { StoredCapture } from '@/domain/capture';

import { ACTIVE_ELEMENT_SELECTOR } from '../../dom/activeContent';
import { readTextFile } from '../files';
import { loadStylesheets, type Stylesheet } from './css/loadStylesheets';
import { expandDetails } from './inline/expandDetails';
import { listScopes, selectInScopes, type Scope } from './inline/scopes';
import { ResourceStore } from './resources/ResourceStore';

/** A capture as an inert document, which loads and runs nothing. */
export interface ParsedCapture {
  resourceIndexUri: string;
  document: Document;
  scopes: Scope[];
  resources: ResourceStore;
  stylesheets: Stylesheet[];
  missingStylesheetUrls: string[];
}

/** A conversion lists its resources once or more, and then makes its snapshot. */
let cachedCapture: ParsedCapture | undefined;

async function parseHtml(htmlUri: string): Promise<Pick<ParsedCapture, 'document' | 'scopes'>> {
  const document = new DOMParser().parseFromString(await readTextFile(htmlUri), 'text/html');
  const scopes = listScopes(document);
  // The page script omits these too, but a page can tamper with its output.
  const activeSelector = `:is(${ACTIVE_ELEMENT_SELECTOR}):not(link[rel=stylesheet])`;
  selectInScopes(scopes, activeSelector).forEach((element) => element.remove());
  expandDetails(scopes);
  return { document, scopes };
}

/** Returns `capture` with the resources that are stored so far. The result belongs to the caller. */
export async function parseCapture({
  htmlUri,
  resourceIndexUri,
  url,
}: StoredCapture): Promise<ParsedCapture> {
  const previous = cachedCapture?.resourceIndexUri === resourceIndexUri ? cachedCapture : undefined;
  cachedCapture = undefined;
  const resources = previous?.resources ?? new ResourceStore();
  const [{ document, scopes }] = await Promise.all([
    previous ?? parseHtml(htmlUri),
    resources.loadIndex(resourceIndexUri),
  ]);
  if (previous?.missingStylesheetUrls.every((sheetUrl) => !resources.hasResource(sheetUrl)))
    return previous;

  const missingUrls = new Set<string>();
  const stylesheets = await loadStylesheets(scopes, url, async (sheetUrl) => {
    const source = await resources.readText(sheetUrl);
    if (!source) missingUrls.add(sheetUrl);
    return source;
  });
  return {
    resourceIndexUri,
    document,
    scopes,
    resources,
    stylesheets,
    missingStylesheetUrls: [...missingUrls],
  };
}

/** Hands back an unchanged result of parseCapture, so that the next call can reuse it. */
export function cacheCapture(parsedCapture: ParsedCapture): void {
  cachedCapture = parsedCapture;
}
