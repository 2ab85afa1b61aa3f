import type { ArticleOperations } from '@/bridge/engine/articleOperations';
import type { EngineHandlers } from '@/bridge/engine/engineApi';

import { readTextFile, writeTextFile } from '../files';
import { readArticle } from './readArticle';
import { typesetArticle } from './typesetArticle';

export const articleHandlers: EngineHandlers<keyof ArticleOperations> = {
  async extractArticle({ htmlUri, options, outputUri }) {
    const page = new DOMParser().parseFromString(await readTextFile(htmlUri), 'text/html');
    const article = readArticle(page, options.includesImages);
    await writeTextFile(outputUri, typesetArticle(article, options));
    return { title: article.title };
  },
};
