import type { PageCapture, StoredCapture } from '@/domain/capture';
import type { ConversionSourceType } from '@/domain/conversionJob';
import { DEFAULT_LAYOUT } from '@/domain/layout';
import { DEFAULT_SETTINGS, type ArticleOptions } from '@/domain/settings';
import type { TaskOptions } from '@/domain/task';

import { capturePage } from '../capture/capturePage';
import { createSnapshot } from '../capture/createSnapshot';
import { storeResources } from '../capture/storeResources';
import type { PageClient } from '../conversion/PageClient';
import type { Services } from '../Services';
import { populateTemporaryDirectory } from '../temporaryFiles';
import { extractArticle } from './extractArticle';

/** Adapts a snapshot to a phone's screen. On paper, the margins are added to the PDF instead. */
const SCREEN_MARKUP =
  '<meta name="viewport" content="width=device-width, initial-scale=1">' +
  '<style>body > article { padding: 16px 24px 32px } table { display: block; overflow-x: auto }</style>';

/** Everything needed to show a page's article with any options, without asking the page again. */
export interface ArticleSource {
  pageCapture: PageCapture;
  /** The article with all of its images stored. */
  articleCapture: StoredCapture;
}

interface ArticleSourceRequest {
  page: PageClient;
  sourceType: ConversionSourceType;
}

/** The caller deletes the captures' `directoryUri`. Throws `articleTooShort`. */
export function captureArticleSource(
  services: Services,
  { page, sourceType }: ArticleSourceRequest,
  task: TaskOptions = {},
): Promise<ArticleSource> {
  return populateTemporaryDirectory(services, async (directoryUri) => {
    const request = { page, directoryUri, selectionRules: [], layout: DEFAULT_LAYOUT };
    const pageCapture = await capturePage(services, request, task);
    const options = { ...DEFAULT_SETTINGS.articleOptions, includesImages: true };
    const capture = await extractArticle(services, { capture: pageCapture, options }, task);
    const articleCapture = await storeResources(services, { page, capture, sourceType }, task);
    return { pageCapture, articleCapture };
  });
}

/** Writes the self-contained HTML that would be printed with `options`, and returns its URI. */
export async function renderArticlePreview(
  services: Services,
  { source, options }: { source: ArticleSource; options: ArticleOptions },
): Promise<string> {
  const { htmlUri, directoryUri } = await extractArticle(services, {
    capture: source.pageCapture,
    options,
  });
  const outputUri = `${directoryUri}preview-${services.createId()}.html`;
  const capture = { ...source.articleCapture, htmlUri };
  await createSnapshot(services, { capture, layout: DEFAULT_LAYOUT, outputUri });
  await services.fileSystem.appendText(outputUri, SCREEN_MARKUP);
  return outputUri;
}
