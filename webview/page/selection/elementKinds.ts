export interface ElementKind {
  /** The name that the user sees. */
  name: string;
  selector: string;
  /** Matches one word of an id or a class name. */
  wordPattern?: RegExp;
  /** The first tap inside the element selects all of it. */
  isRegion?: boolean;
  /** The label does not quote the element's text. */
  omitsDetail?: boolean;
}

/** The first match wins. */
const ELEMENT_KINDS: ElementKind[] = [
  {
    name: 'Advert',
    selector: 'ins.adsbygoogle, [data-ad-slot], [data-ad-unit], [aria-label^="advert" i]',
    wordPattern: /^(ads?|adverts?|advertisement|advertising|sponsored)$/,
    isRegion: true,
    omitsDetail: true,
  },
  {
    name: 'Cookie notice',
    selector: '[aria-label*="cookie" i]:not(a, button)',
    wordPattern: /^(cookies?|consent|gdpr)$/,
    isRegion: true,
    omitsDetail: true,
  },
  {
    name: 'Pop-up',
    selector: 'dialog, [role$="dialog"]',
    wordPattern: /^(modal|popup)$/,
    isRegion: true,
  },
  {
    name: 'Navigation',
    selector: 'nav, [role="navigation"], [role="menubar"]',
    wordPattern: /^(nav|navbar|navigation|breadcrumbs?)$/,
    isRegion: true,
    omitsDetail: true,
  },
  {
    name: 'Sidebar',
    selector: 'aside, [role="complementary"]',
    wordPattern: /sidebar$/,
    isRegion: true,
  },
  {
    name: 'Header',
    selector: 'header, [role="banner"]',
    wordPattern: /^(header|masthead)$/,
    isRegion: true,
    omitsDetail: true,
  },
  {
    name: 'Footer',
    selector: 'footer, [role="contentinfo"]',
    wordPattern: /^footer$/,
    isRegion: true,
    omitsDetail: true,
  },
  { name: 'Comments', selector: '#comments, .comments', isRegion: true, omitsDetail: true },
  { name: 'Article', selector: 'article:only-of-type', omitsDetail: true },
  { name: 'Article', selector: 'article, [role="article"]' },
  { name: 'Main content', selector: 'main, [role="main"]', omitsDetail: true },
  { name: 'Form', selector: 'form, [role="search"]', isRegion: true },
  { name: 'Table', selector: 'table, [role="table"], [role="grid"]', isRegion: true },
  { name: 'Figure', selector: 'figure', isRegion: true },
  { name: 'Code', selector: 'pre', isRegion: true },
  { name: 'Quote', selector: 'blockquote', isRegion: true },
  { name: 'Heading', selector: 'h1, h2, h3, h4, h5, h6, [role="heading"]' },
  { name: 'Paragraph', selector: 'p' },
  { name: 'Image', selector: 'img, picture, svg, canvas, [role="img"]' },
  { name: 'Video', selector: 'video' },
  { name: 'Audio', selector: 'audio' },
  { name: 'Embedded page', selector: 'iframe, embed, object' },
  { name: 'Formula', selector: 'math', omitsDetail: true },
  { name: 'List', selector: 'ul, ol, dl' },
  { name: 'List item', selector: 'li, dt, dd' },
  { name: 'Table row', selector: 'tr' },
  { name: 'Table cell', selector: 'td, th' },
  { name: 'Caption', selector: 'figcaption, caption' },
  { name: 'Button', selector: 'button, [role="button"], [type="submit"]' },
  { name: 'Field', selector: 'input, select, textarea' },
  { name: 'Link', selector: 'a' },
];

const DEFAULT_KIND: ElementKind = { name: 'Section', selector: '*' };

/** A name such as "has-sidebar" describes the layout around the element, not the element. */
const MODIFIER_NAME_PATTERN = /(^|[-_])(has|with|without|no)[-_]/i;

function listNameWords(element: Element): string[] {
  return [element.getAttribute('id') ?? '', ...element.classList]
    .filter((name) => !MODIFIER_NAME_PATTERN.test(name))
    .flatMap((name) => name.split(/[-_]|(?<=[a-z])(?=[A-Z])/))
    .map((word) => word.toLowerCase());
}

export function getElementKind(element: Element): ElementKind {
  // An article's or a paragraph's class names often state its topic, so only containers are named by them.
  const words = element.matches('div, section, aside, ul') ? listNameWords(element) : [];
  const kind = ELEMENT_KINDS.find(
    ({ selector, wordPattern }) =>
      element.matches(selector) || words.some((word) => wordPattern?.test(word)),
  );
  return kind ?? DEFAULT_KIND;
}
