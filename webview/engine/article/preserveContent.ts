// Rewrites markup that Readability would discard or that is unreadable without the page's styles.
import { readText } from './elementText';
import { renameElement } from './renameElement';
import { DISPLAYED_WIDTH_ATTRIBUTE } from '../../dom/markers';

/** KaTeX, MathJax and MediaWiki draw a formula with CSS or an image, and supply hidden MathML. */
const FORMULA_SELECTOR =
  '.katex, mjx-container, .MathJax, .MathJax_CHTML, .MathJax_SVG, .mwe-math-element';

const LINE_NUMBER_SELECTOR = '.lineno, .linenos, .line-numbers-rows, .gutter, .rouge-gutter';
const FOOTNOTE_SELECTOR =
  ':is(aside, footer):is([role^="doc-"][role*="note"], [class*="footnote"])';

/** An image that the page shows at up to this width is an icon, an emoji or a portrait. */
const MAX_ICON_WIDTH_PX = 160;

/** Returns the outermost wrapper of `element` that adds no text or image to it. */
function findOutermostWrapper(element: Element): Element {
  const parent = element.parentElement;
  const isWrapper =
    parent?.matches('div, span') &&
    [...parent.childNodes].every(
      (node) =>
        node === element ||
        (readText(node) === '' &&
          !(node instanceof Element && (node.matches('img') || node.querySelector('img')))),
    );
  return parent && isWrapper ? findOutermostWrapper(parent) : element;
}

/** Readability judges a wrapper by its class name, and deletes one named "media" or "scroll". */
function removeWrappers(element: Element): void {
  const wrapper = findOutermostWrapper(element);
  if (wrapper !== element) wrapper.replaceWith(element);
}

export function preserveFormulas(page: Document): void {
  for (const formula of page.querySelectorAll(FORMULA_SELECTOR)) {
    const math = formula.querySelector('math');
    if (math) formula.replaceWith(math);
  }
  // Readability does not recognize `math` as phrasing content, and would end a paragraph at it.
  for (const math of page.querySelectorAll('math')) {
    const wrapper = page.createElement('span');
    math.replaceWith(wrapper);
    wrapper.append(math);
  }
  page.querySelectorAll('annotation, annotation-xml').forEach((annotation) => annotation.remove());
}

/** Reduces each code block to plain text: a highlighter's "comment" class reads as page comments. */
export function preserveCodeBlocks(page: Document): void {
  for (const block of page.querySelectorAll('pre')) {
    const numberCell = block.closest(`td:is(${LINE_NUMBER_SELECTOR})`);
    numberCell?.remove();
    block
      .querySelectorAll(`button, ${LINE_NUMBER_SELECTOR}`)
      .forEach((element) => element.remove());
    block.querySelectorAll('br').forEach((lineBreak) => lineBreak.replaceWith('\n'));
    for (const line of [...block.querySelectorAll('div, li, tr')].reverse()) {
      const hasLineBreak =
        line.textContent.endsWith('\n') || line.nextSibling?.nodeValue?.startsWith('\n');
      if (!hasLineBreak) line.append('\n');
    }
    const plainBlock = renameElement(block, 'pre');
    plainBlock.textContent = plainBlock.textContent.trimEnd();
    removeWrappers(plainBlock);
  }
}

export function preserveFootnotes(page: Document): void {
  page
    .querySelectorAll(FOOTNOTE_SELECTOR)
    .forEach((footnote) => renameElement(footnote, 'section'));
  page
    .querySelectorAll('blockquote > footer')
    .forEach((attribution) => renameElement(attribution, 'p'));
}

export function preserveFigures(page: Document): void {
  for (const button of page.querySelectorAll('figure button')) {
    button.replaceWith(...button.querySelectorAll('img'));
  }
  for (const figure of page.querySelectorAll('figure, blockquote')) {
    const { previousElementSibling, nextElementSibling } = findOutermostWrapper(figure);
    if (previousElementSibling?.matches('p') || nextElementSibling?.matches('p'))
      removeWrappers(figure);
    figure.querySelectorAll('img, picture').forEach(removeWrappers);
  }
}

export function preserveIconSizes(page: Document): void {
  for (const image of page.querySelectorAll(`img[${DISPLAYED_WIDTH_ATTRIBUTE}]`)) {
    const widthPx = Number(image.getAttribute(DISPLAYED_WIDTH_ATTRIBUTE));
    if (widthPx === 0 || widthPx > MAX_ICON_WIDTH_PX) continue;
    image.setAttribute('width', String(widthPx));
    image.removeAttribute('height');
  }
}

/** The capture has resolved each `src`; Readability would guess another from other attributes. */
export function preserveImageSources(page: Document): void {
  page.querySelectorAll('img:not([src])').forEach((image) => image.remove());
  page.querySelectorAll('img[class*="lazy" i]').forEach((image) => image.removeAttribute('class'));
}
