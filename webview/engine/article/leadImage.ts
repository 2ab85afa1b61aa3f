import { readText } from './elementText';

/** A shorter paragraph below the headline is a standfirst or a byline, not yet the body. */
const MIN_BODY_PARAGRAPH_LENGTH = 250;

const MIN_LEAD_IMAGE_WIDTH_PX = 400;

function isLeadImage(image: Element): boolean {
  const width = image.getAttribute('width');
  return width ? Number(width) >= MIN_LEAD_IMAGE_WIDTH_PX : image.closest('figure') !== null;
}

function createFigure(image: Element): Element {
  const figure = image.ownerDocument.createElement('figure');
  const caption = image.closest('figure')?.querySelector('figcaption');
  figure.append(image.cloneNode(), ...(caption ? [caption.cloneNode(true)] : []));
  return figure;
}

/** Returns a copy of the picture between the headline and the body text, with its caption. */
export function copyLeadFigure(page: Document): Element | null {
  const headline = page.querySelector('article h1, main h1') ?? page.querySelector('h1');
  const container = headline?.closest('article, main');
  if (!headline || !container) return null;

  for (const element of container.querySelectorAll('img[src], p:not(figure p)')) {
    if (element.matches('img') && isLeadImage(element)) return createFigure(element);
    if (readText(element).length >= MIN_BODY_PARAGRAPH_LENGTH || element.matches('p + p + p'))
      break;
  }
  return null;
}

/** Readability keeps only the body's container, and a lead picture often lies outside it. */
export function restoreLeadFigure(content: Element, leadFigure: Element | null): void {
  const source = leadFigure?.querySelector('img')?.getAttribute('src');
  const isPresent = [...content.querySelectorAll('img')].some(
    (image) => image.getAttribute('src') === source,
  );
  if (leadFigure && !isPresent) content.prepend(leadFigure);
}
