import { collapseWhitespace, readText } from './elementText';

/** A heading that is a smaller part of the metadata title is the name of the site or section. */
const MIN_HEADING_FRACTION = 0.4;

const MAX_BYLINE_LENGTH = 100;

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

/** Removes the first block of `content` that repeats `text`, which the header already shows. */
export function removeRepeatedText(content: Element, text: string): void {
  const normalizedText = normalizeForComparison(text);
  if (normalizedText === '') return;
  [...content.querySelectorAll('h2, h3, p')]
    .find(
      (block) =>
        !block.querySelector('img') && normalizeForComparison(readText(block)) === normalizedText,
    )
    ?.remove();
}

/** Adds the spaces that the page's stylesheet put between an author, an agency and a date. */
export function separateBylineParts(page: Document): void {
  for (const byline of page.querySelectorAll('[class*="byline" i], [class*="author" i]')) {
    if (readText(byline).length > MAX_BYLINE_LENGTH) continue;
    byline.querySelectorAll('*').forEach((part) => part.before(' '));
  }
}

export function formatAuthor(byline: string): string {
  return collapseWhitespace(byline).replace(/ (?=,)|[\s,|·•-]+$|^by$/gi, '');
}

function formatPublicationDate(publishedTime: string, language: string): string {
  // The calendar date is the publisher's; the reader's time zone must not shift it.
  const date = new Date(/^[12]\d{3}-\d{2}-\d{2}/.exec(publishedTime)?.[0] ?? NaN);
  if (Number.isNaN(date.getTime())) return '';
  const locale = /^[a-z]{2,3}(-[a-z]{2})?\b/i.exec(language)?.[0] ?? 'en-GB';
  return date.toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' });
}

/** Joins the author and the publication date, unless the author's line states a year itself. */
export function formatByline(author: string, publishedTime: string, language: string): string {
  const date = /\b(19|20)\d\d\b/.test(author) ? '' : formatPublicationDate(publishedTime, language);
  return [author, date].filter(Boolean).join(' · ');
}
