import type { StoredCapture } from '@/domain/capture';

import { ACTIVE_ELEMENT_SELECTOR } from '../../dom/activeContent';
import { readTextFile } from '../files';
import { expandDetails } from './inline/expandDetails';
import { listScopes, selectInScopes, type Scope } from './inline/scopes';
import { ResourceStore } from './resources/ResourceStore';

/** A capture as an inert document, which loads and runs nothing. */
export interface ParsedCapture {
  document: Document;
  scopes: Scope[];
  resources: ResourceStore;
}

/** A conversion lists its resources several times and then makes its snapshot. */
let cache: { resourceIndexUri: string; parsedCapture: ParsedCapture } | undefined;

async function parseHtml(htmlUri: string): Promise<ParsedCapture> {
  const document = new DOMParser().parseFromString(await readTextFile(htmlUri), 'text/html');
  const scopes = listScopes(document);
  // The page script omits these too, but a page can tamper with its output.
  const activeSelector = `:is(${ACTIVE_ELEMENT_SELECTOR}):not(link[rel=stylesheet])`;
  selectInScopes(scopes, activeSelector).forEach((element) => element.remove());
  expandDetails(scopes);
  return { document, scopes, resources: new ResourceStore() };
}

/** Returns the shared parsed copy of `capture`, which the caller must not change. */
export async function readCapture({
  htmlUri,
  resourceIndexUri,
}: StoredCapture): Promise<ParsedCapture> {
  const parsedCapture =
    cache?.resourceIndexUri === resourceIndexUri ? cache.parsedCapture : await parseHtml(htmlUri);
  cache = { resourceIndexUri, parsedCapture };
  await parsedCapture.resources.loadIndex(resourceIndexUri);
  return parsedCapture;
}

/** Returns a parsed copy of `capture` that belongs to the caller. */
export async function takeCapture({
  htmlUri,
  resourceIndexUri,
}: StoredCapture): Promise<ParsedCapture> {
  const cachedCapture =
    cache?.resourceIndexUri === resourceIndexUri ? cache.parsedCapture : undefined;
  cache = undefined;
  const parsedCapture = cachedCapture ?? (await parseHtml(htmlUri));
  await parsedCapture.resources.loadIndex(resourceIndexUri);
  return parsedCapture;
}
