export interface HtmlOperations {}
