import type { ArticleOptions } from '@/domain/settings';

export interface ArticleOperations {
  /** Writes the typeset article of a captured page. Throws `articleTooShort`. */
  extractArticle: {
    request: { htmlUri: string; options: ArticleOptions; outputUri: string };
    result: { title: string };
  };
}
