import { MAX_RESOURCE_COUNT, MAX_RESOURCE_URL_LENGTH, type PageCapture } from '@/domain/capture';

import { getFrameDocument } from './listElements';
import { listStylesheetUrls } from './readStylesheet';
import { collapseWhitespace } from '../../dom/collapseWhitespace';
import { listUsedFontKeys } from '../../dom/fontKeys';
import { isFetchableUrl, removeFragment } from '../../dom/urls';

const MAX_TITLE_LENGTH = 400;

type DocumentDescription = Required<
  Pick<PageCapture, 'url' | 'title' | 'colorScheme' | 'usedFontKeys' | 'stylesheetUrls'>
>;

function getTitle(): string {
  const isRendered = (element: Element): boolean => element.getClientRects().length > 0;
  const title = document.title || [...document.querySelectorAll('h1')].find(isRendered)?.innerText;
  return [...collapseWhitespace(title)].slice(0, MAX_TITLE_LENGTH).join('');
}

export function describeDocument(): DocumentDescription {
  // Fonts are requested by layout, which a page without scripts may not have had yet.
  document.documentElement.getBoundingClientRect();
  const frames = [...document.querySelectorAll('iframe, frame, object')];
  const documents = [document, ...frames.flatMap((frame) => getFrameDocument(frame) ?? [])];
  const stylesheetUrls = [...document.styleSheets]
    .flatMap(listStylesheetUrls)
    .filter(isFetchableUrl);
  return {
    url: location.href.slice(0, MAX_RESOURCE_URL_LENGTH),
    title: getTitle(),
    colorScheme: matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light',
    usedFontKeys: [...new Set(documents.flatMap(listUsedFontKeys))],
    stylesheetUrls: [...new Set(stylesheetUrls.map(removeFragment))].slice(0, MAX_RESOURCE_COUNT),
  };
}
