import { measureParagraphText, readText } from './elementText';
import { renameElement } from './renameElement';
import { EMBED_LINK_ATTRIBUTE, HIDDEN_ATTRIBUTE, ORIGINAL_TAG_ATTRIBUTE } from '../../dom/markers';

const BOILERPLATE_SELECTOR = [
  'nav, aside, footer, header:not(article header, main header, section header), dialog',
  `[${ORIGINAL_TAG_ATTRIBUTE}$="frame"], [${EMBED_LINK_ATTRIBUTE}]`,
  '[role="navigation"], [role="banner"], [role="contentinfo"], [role="complementary"]',
  '.ad, .ads, .advert, .advertisement, .adsbygoogle, [data-ad-slot], [aria-label="advertisement" i]',
  '.sr-only, .visually-hidden, .screen-reader-text',
].join(', ');

/** An element with more of the page's paragraph text than this is taken to hold the article. */
const MAX_BOILERPLATE_TEXT_FRACTION = 0.5;

/** A hidden element with more paragraph text than this may be a collapsed part of the article. */
const MAX_HIDDEN_TEXT_LENGTH = 200;

/** Removes navigation, page headers and footers, asides, frames and adverts. */
export function removeBoilerplate(page: Document): void {
  const maxTextLength = measureParagraphText(page.body) * MAX_BOILERPLATE_TEXT_FRACTION;
  for (const element of page.body.querySelectorAll(BOILERPLATE_SELECTOR)) {
    if (measureParagraphText(element) <= maxTextLength) element.remove();
    // Readability deletes these two elements whatever they hold.
    else if (element.matches('aside, footer') && element.querySelector('h1'))
      renameElement(element, 'div');
  }
}

/** Removes the link symbols that documentation sites put beside each heading. */
export function removePermalinks(page: Document): void {
  for (const link of page.querySelectorAll(':is(h1, h2, h3, h4, h5, h6, dt, figcaption) a')) {
    if (/^[#¶§🔗]$/u.test(readText(link))) link.remove();
  }
}

/** Removes what the page's stylesheets hid; Readability sees only inline styles. */
export function removeHiddenElements(page: Document): void {
  for (const element of page.body.querySelectorAll(
    `[${HIDDEN_ATTRIBUTE}]:not(p, math *, svg *, script, meta)`,
  )) {
    if (measureParagraphText(element) <= MAX_HIDDEN_TEXT_LENGTH) element.remove();
  }
}
