export interface ArticleOperations {}
