import { Readability } from '@mozilla/readability';

import { AppError } from '@/domain/errors';

import { extractByline, separateBylineParts } from './byline';
import { groupCaptions, markCaptions } from './captions';
import { readText } from './elementText';
import { flattenShadowRoots } from './flattenShadowRoots';
import { copyLeadFigure, restoreLeadFigure } from './leadImage';
import {
  preserveCodeBlocks,
  preserveFigures,
  preserveFootnotes,
  preserveFormulas,
  preserveIconSizes,
  preserveImageSources,
} from './preserveContent';
import { removeBoilerplate, removeHiddenElements, removePermalinks } from './removeBoilerplate';
import { sanitizeContent } from './sanitizeContent';
import { chooseTitle, removeRepeatedTitle } from './title';
import { collapseWhitespace } from '../../dom/collapseWhitespace';

const MIN_ARTICLE_LENGTH = 200;

const PREPARATION_STEPS = [
  flattenShadowRoots,
  preserveFormulas,
  removeHiddenElements,
  preserveFootnotes,
  removeBoilerplate,
  preserveCodeBlocks,
  markCaptions,
  preserveFigures,
  preserveImageSources,
  preserveIconSizes,
  separateBylineParts,
];

export interface Article {
  title: string;
  /** The author and the publication date; empty if the page states neither. */
  byline: string;
  language: string;
  /** `auto` if the page does not declare it. */
  direction: string;
  content: Element;
}

/** Extracts the article from `page`, which it modifies. Throws `articleTooShort`. */
export function readArticle(page: Document, includesImages: boolean): Article {
  removePermalinks(page);
  const headings = [...page.querySelectorAll('h1, h2')].map(readText);
  PREPARATION_STEPS.forEach((preparePage) => preparePage(page));
  const leadFigure = copyLeadFigure(page);

  const result = new Readability(page, { serializer: (node) => node }).parse();
  const textLength = collapseWhitespace(result?.textContent).length;
  if (!(result?.content instanceof Element) || textLength < MIN_ARTICLE_LENGTH) {
    throw new AppError(
      'articleTooShort',
      `textLength ${textLength} is below ${MIN_ARTICLE_LENGTH}`,
    );
  }

  restoreLeadFigure(result.content, leadFigure);
  groupCaptions(result.content);
  const content = sanitizeContent(result.content, includesImages);
  const title = chooseTitle(result.title || (headings[0] ?? ''), headings, result.siteName ?? '');
  removeRepeatedTitle(content, title);

  const language = result.lang ?? '';
  const byline = extractByline(content, {
    author: result.byline ?? '',
    publishedTime: result.publishedTime ?? '',
    language,
  });
  return { title, byline, language, direction: result.dir ?? 'auto', content };
}
