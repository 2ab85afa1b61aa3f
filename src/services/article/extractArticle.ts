import type { PageCapture } from '@/domain/capture';
import type { ArticleOptions } from '@/domain/settings';
import type { TaskOptions } from '@/domain/task';

import type { Services } from '../Services';

interface ArticleRequest {
  capture: PageCapture;
  options: ArticleOptions;
}

/** Returns a capture of the page's typeset article. Throws `articleTooShort`. */
export async function extractArticle(
  { engine, createId }: Services,
  { capture, options }: ArticleRequest,
  task: TaskOptions = {},
): Promise<PageCapture> {
  const outputUri = `${capture.directoryUri}article-${createId()}.html`;
  const request = { htmlUri: capture.htmlUri, options, outputUri };
  const { title } = await engine.runOperation('extractArticle', request, task);
  return { ...capture, htmlUri: outputUri, title: title || capture.title, stylesheetUrls: [] };
}
