import { AtRule, type Root } from 'postcss';

import { parseStylesheet, type StylesheetReader } from './parseStylesheet';
import { rewriteSelectors } from './rewriteSelectors';
import { ORIGINAL_TAG_ATTRIBUTE, SHARED_SHEET_ATTRIBUTE } from '../../../dom/markers';
import { selectInScopes, type Scope } from '../inline/scopes';

/** The rules of all `style` and `link` elements that have the same content. */
export interface Stylesheet {
  root: Root;
  owners: { element: Element; scope: Scope }[];
}

interface StylesheetSource extends Pick<Stylesheet, 'owners'> {
  url: string | null;
  text: string;
  mediaQuery: string;
}

function listSources(scopes: Scope[]): StylesheetSource[] {
  const sourcesByKey = new Map<string, StylesheetSource>();
  for (const scope of scopes) {
    for (const element of scope.querySelectorAll('style, link')) {
      const url = element.localName === 'link' ? element.getAttribute('href') : null;
      const text = element.textContent;
      const mediaQuery = element.getAttribute('media') ?? '';
      const key = `${mediaQuery}\n${element.getAttribute(SHARED_SHEET_ATTRIBUTE) ?? url ?? text}`;
      const source = sourcesByKey.get(key) ?? { url, text, mediaQuery, owners: [] };
      source.text ||= text;
      source.owners.push({ element, scope });
      sourcesByKey.set(key, source);
    }
  }
  return [...sourcesByKey.values()];
}

function listRenamedTags(scopes: Scope[]): Set<string> {
  const tagNames = selectInScopes(scopes, `[${ORIGINAL_TAG_ATTRIBUTE}]`).flatMap((element) => [
    element.localName,
    element.getAttribute(ORIGINAL_TAG_ATTRIBUTE) ?? '',
  ]);
  return new Set(tagNames.filter((tagName) => /^\w+$/.test(tagName)));
}

export function listOwnerScopes({ owners }: Stylesheet): Scope[] {
  return owners.map(({ scope }) => scope);
}

/** Parses every stylesheet of a capture. One that cannot be read has no rules. */
export function loadStylesheets(
  scopes: Scope[],
  baseUrl: string,
  readStylesheet: StylesheetReader,
): Promise<Stylesheet[]> {
  const renamedTags = listRenamedTags(scopes);
  return Promise.all(
    listSources(scopes).map(async ({ url, text, mediaQuery, owners }) => {
      const source = url === null ? null : await readStylesheet(url);
      const root = await parseStylesheet(source ?? { text, baseUrl }, readStylesheet);
      rewriteSelectors(root, renamedTags);
      if (mediaQuery) {
        const { nodes } = root;
        root
          .removeAll()
          .append(new AtRule({ name: 'media', params: mediaQuery, nodes: [] }).append(nodes));
      }
      return { root, owners };
    }),
  );
}
