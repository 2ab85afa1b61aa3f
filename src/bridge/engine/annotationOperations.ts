export interface AnnotationOperations {}
