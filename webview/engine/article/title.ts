import { readText } from './elementText';
import { collapseWhitespace } from '../../dom/collapseWhitespace';

/** A heading that is a smaller part of the metadata title is the name of the site or section. */
const MIN_HEADING_FRACTION = 0.4;

function normalizeForComparison(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '');
}

function decodeEntity(entity: string): string {
  return new DOMParser().parseFromString(entity, 'text/html').body.textContent;
}

function removeSiteName(title: string, siteName: string): string {
  const [, headline, suffix] = /^(.+) [-–—|·] (.+)$/.exec(title) ?? [];
  return headline && suffix === siteName ? headline : title;
}

/** Returns the page's visible headline if `metadataTitle` only adds to it, such as a site name. */
export function chooseTitle(metadataTitle: string, headings: string[], siteName: string): string {
  // Readability decodes only the five XML entities in structured data.
  const title = collapseWhitespace(metadataTitle.replace(/&\w+;/g, decodeEntity));
  const normalizedTitle = normalizeForComparison(title);
  const [headline] = headings
    .filter((heading) => {
      const normalizedHeading = normalizeForComparison(heading);
      if (normalizedHeading === '' || !normalizedTitle.includes(normalizedHeading)) return false;
      return normalizedHeading.length >= normalizedTitle.length * MIN_HEADING_FRACTION;
    })
    .sort((first, second) => second.length - first.length);
  return headline ?? removeSiteName(title, siteName);
}

/** Readability recognizes a repeated title only in a heading that is written in Latin letters. */
export function removeRepeatedTitle(content: Element, title: string): void {
  const normalizedTitle = normalizeForComparison(title);
  if (normalizedTitle === '') return;
  [...content.querySelectorAll('h2, h3, p')]
    .filter((block) => !block.querySelector('img'))
    .find((block) => normalizeForComparison(readText(block)) === normalizedTitle)
    ?.remove();
}
