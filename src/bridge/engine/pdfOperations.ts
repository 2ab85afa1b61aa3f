export interface PdfOperations {}
