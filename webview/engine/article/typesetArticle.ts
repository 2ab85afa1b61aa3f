import type { ArticleOptions } from '@/domain/settings';

import articleCss from './article.inline.css';
import { createFontFaceCss } from './fonts/createFontFaceCss';
import type { Article } from './readArticle';

function appendElement(
  parent: Element,
  tagName: string,
  attributes: Record<string, string>,
  text = '',
): Element {
  const element = parent.ownerDocument.createElement(tagName);
  Object.entries(attributes).forEach(([name, value]) => element.setAttribute(name, value));
  element.textContent = text;
  return parent.appendChild(element);
}

/** Returns the article as an HTML document with its stylesheet and fonts embedded. */
export function typesetArticle(article: Article, { textSizePt, typeface }: ArticleOptions): string {
  const { documentElement, head, body } = document.implementation.createHTMLDocument(article.title);
  if (article.language) documentElement.lang = article.language;
  documentElement.setAttribute('style', `font-size:${textSizePt}pt`);
  body.dir = article.direction;

  const container = appendElement(body, 'article', { class: typeface });
  if (article.title) appendElement(container, 'h1', {}, article.title);
  if (article.byline) appendElement(container, 'p', { class: 'byline' }, article.byline);
  container.append(article.content);

  appendElement(head, 'meta', { charset: 'utf-8' });
  appendElement(head, 'meta', { name: 'viewport', content: 'width=device-width, initial-scale=1' });
  appendElement(head, 'style', {}, createFontFaceCss(body, typeface) + articleCss);
  return `<!doctype html>${documentElement.outerHTML}`;
}
