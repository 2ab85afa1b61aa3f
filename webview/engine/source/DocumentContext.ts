import type { SourceResources } from './SourceResources';

/** A page or frame that is being prepared. */
export interface DocumentContext {
  document: Document;
  baseUrl: string;
  resources: SourceResources;
}
