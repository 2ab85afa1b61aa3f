import { parseSrcset, stringifySrcset, type SrcSetDefinition } from 'srcset';

import type { DocumentContext } from './DocumentContext';
import { findElements, replaceElement, updateAttribute } from './elements';
import { embedStyleAttribute, embedStylesheet } from './embedCss';
import { isSelfContained } from './references';

/** Pairs of a selector and an attribute that holds one resource URL. */
const URL_ATTRIBUTES = [
  ['img, script, input[type=image i]', 'src'],
  ['video', 'poster'],
  ['[background]', 'background'],
  ['image, feImage', 'href'],
  ['image, feImage', 'xlink:href'],
] as const;

async function embedStylesheets(context: DocumentContext): Promise<void> {
  const { document, baseUrl, resources } = context;
  for (const style of findElements(document, 'style')) {
    style.textContent = await embedStylesheet({ text: style.textContent, baseUrl }, context);
  }
  for (const link of findElements(document, 'link[rel~=stylesheet i]')) {
    const stylesheet = await resources.readText(link.getAttribute('href') ?? '', baseUrl);
    const style = replaceElement(link, 'style', ['href', 'rel']);
    if (stylesheet) style.textContent = await embedStylesheet(stylesheet, context);
  }
  for (const element of findElements(document, '[style*="url(" i]')) {
    const declarations = element.getAttribute('style') ?? '';
    element.setAttribute('style', embedStyleAttribute(declarations, baseUrl, resources));
  }
}

function getResolution({ width, density }: SrcSetDefinition): number {
  return width ?? density ?? 1;
}

/** Embeds only the largest available candidate of each `srcset`. */
function embedSourceSets({ document, baseUrl, resources }: DocumentContext): void {
  for (const element of findElements(document, '[srcset]')) {
    const candidate = parseSrcset(element.getAttribute('srcset') ?? '')
      .sort((first, second) => getResolution(second) - getResolution(first))
      .find(({ url }) => resources.isAvailable(url, baseUrl));
    const url = candidate && resources.embedReference(candidate.url, baseUrl);
    updateAttribute(element, 'srcset', url ? stringifySrcset([{ ...candidate, url }]) : null);
  }
}

/** A lazy-loading script would set `src` to a path that the prepared page cannot read. */
function resolveLazyImages({ document, baseUrl, resources }: DocumentContext): void {
  for (const image of findElements(document, 'img[data-src]:not([data-src=""])')) {
    const reference = image.getAttribute('data-src') ?? '';
    if (resources.isAvailable(reference, baseUrl) || !image.hasAttribute('src')) {
      image.setAttribute('src', reference);
    }
    image.removeAttribute('data-src');
    image.removeAttribute('data-srcset');
  }
}

function embedUrlAttributes({ document, baseUrl, resources }: DocumentContext): void {
  for (const [selector, name] of URL_ATTRIBUTES) {
    for (const element of findElements(document, selector)) {
      const reference = element.getAttribute(name);
      if (reference === null || isSelfContained(reference)) continue;
      updateAttribute(element, name, resources.embedReference(reference, baseUrl));
    }
  }
}

/** `<use>` cannot load a data URL, so each referenced sprite sheet is added to the document. */
async function embedSvgSprites({ document, baseUrl, resources }: DocumentContext): Promise<void> {
  const spriteReferences = new Set<string>();
  for (const element of findElements(document, 'use')) {
    const name = element.hasAttribute('href') ? 'href' : 'xlink:href';
    const [reference, id] = (element.getAttribute(name) ?? '').split('#');
    if (!reference || !id) continue;
    spriteReferences.add(reference);
    element.setAttribute(name, `#${id}`);
  }
  for (const reference of spriteReferences) {
    const sprite = await resources.readText(reference, baseUrl);
    const svg =
      sprite && new DOMParser().parseFromString(sprite.text, 'text/html').querySelector('svg');
    if (!svg) continue;
    svg.setAttribute('style', 'position:absolute;width:0;height:0');
    document.body.append(svg);
  }
}

/** Replaces each reference with its resource, and removes the references that are unavailable. */
export async function embedResources(context: DocumentContext): Promise<void> {
  await embedSvgSprites(context);
  await embedStylesheets(context);
  resolveLazyImages(context);
  embedSourceSets(context);
  embedUrlAttributes(context);
}
