import { collapseWhitespace, readText } from './elementText';

/** A heading that is a smaller part of the metadata title is the name of the site or section. */
const MIN_HEADING_FRACTION = 0.4;

function normalizeForComparison(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]+/gu, '');
}

/** Returns the page's visible headline if `metadataTitle` only adds to it, such as a site name. */
export function chooseTitle(metadataTitle: string, headings: string[]): string {
  const normalizedTitle = normalizeForComparison(metadataTitle);
  const [headline] = headings
    .filter((heading) => {
      const normalizedHeading = normalizeForComparison(heading);
      if (normalizedHeading === '' || !normalizedTitle.includes(normalizedHeading)) return false;
      return normalizedHeading.length >= normalizedTitle.length * MIN_HEADING_FRACTION;
    })
    .sort((first, second) => second.length - first.length);
  return headline ?? collapseWhitespace(metadataTitle);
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

function formatPublicationDate(publishedTime: string, language: string): string {
  // The calendar date is the publisher's; the reader's time zone must not shift it.
  const date = new Date(/^\d{4}-\d{2}-\d{2}/.exec(publishedTime)?.[0] ?? NaN);
  if (Number.isNaN(date.getTime())) return '';
  const locale = /^[a-z]{2,3}(-[a-z]{2})?\b/i.exec(language)?.[0] ?? 'en-GB';
  return date.toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' });
}

/** Joins the author and the publication date, unless the author's line states a year itself. */
export function formatByline(author: string, publishedTime: string, language: string): string {
  const date = /\b(19|20)\d\d\b/.test(author) ? '' : formatPublicationDate(publishedTime, language);
  return [author, date].filter(Boolean).join(' · ');
}
