import { readText } from './elementText';
import { collapseWhitespace } from '../../dom/collapseWhitespace';

const MAX_BYLINE_LENGTH = 100;

/** A byline or a date further down than this belongs to the text. */
const OPENING_PARAGRAPH_COUNT = 3;

interface BylineMetadata {
  author: string;
  publishedTime: string;
  language: string;
}

/** Adds the spaces that the page's stylesheet put between an author, an agency and a date. */
export function separateBylineParts(page: Document): void {
  for (const byline of page.querySelectorAll('[class*="byline" i], [class*="author" i]')) {
    if (readText(byline).length > MAX_BYLINE_LENGTH) continue;
    byline.querySelectorAll('*').forEach((part) => part.before(' '));
  }
}

/** Removes the first short opening paragraph that satisfies `isMatch`, and returns its text. */
function extractOpeningLine(
  content: Element,
  isMatch: (text: string) => boolean,
): string | undefined {
  const paragraph = [...content.querySelectorAll('p:not(figure p, blockquote p)')]
    .slice(0, OPENING_PARAGRAPH_COUNT)
    .find((candidate) => {
      const text = readText(candidate);
      const isShortLine = text.length <= MAX_BYLINE_LENGTH && !/[.!?:。]$/.test(text);
      return isShortLine && !candidate.querySelector('img') && isMatch(text);
    });
  paragraph?.remove();
  return paragraph && readText(paragraph);
}

function extractAuthor(content: Element, author: string): string {
  const name = collapseWhitespace(author).replace(/[\s,|·•-]+$|^by$/i, '');
  if (name === '') return '';
  return (
    extractOpeningLine(content, (text) => text.toLowerCase().includes(name.toLowerCase())) ?? name
  );
}

function extractDate(content: Element, { publishedTime, language }: BylineMetadata): string {
  // The calendar date is the publisher's; the reader's time zone must not shift it.
  const date = new Date(/^[12]\d{3}-\d{2}-\d{2}/.exec(publishedTime)?.[0] ?? NaN);
  if (Number.isNaN(date.getTime())) return '';

  const dateline = extractOpeningLine(content, (text) => {
    const numbers = text.match(/\d+/g)?.map(Number) ?? [];
    return numbers.includes(date.getUTCFullYear()) && numbers.length > 1;
  });
  const locale = /^[a-z]{2,3}(-[a-z]{2})?\b/i.exec(language)?.[0] ?? 'en-GB';
  return dateline ?? date.toLocaleDateString(locale, { dateStyle: 'long', timeZone: 'UTC' });
}

/** Returns the author and the date as one line. Where `content` opens with either, it moves here. */
export function extractByline(content: Element, metadata: BylineMetadata): string {
  const author = extractAuthor(content, metadata.author).replaceAll(' ,', ',');
  const date = /\b(19|20)\d\d\b/.test(author) ? '' : extractDate(content, metadata);
  return [author, date].filter(Boolean).join(' · ');
}
