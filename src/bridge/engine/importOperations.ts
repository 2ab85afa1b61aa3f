import type { ImportFormat } from '@/domain/importedFile';
import type { PageRuleLayout } from '@/domain/layout';

/** An HTML file in a ZIP archive. */
export interface ArchivePage {
  path: string;
  sizeBytes: number;
}

export interface SourceFile {
  uri: string;
  name: string;
}

export interface SourceInspection {
  format: ImportFormat;
  /** Empty unless `format` is `zip`. */
  pages: ArchivePage[];
}

export interface PrepareSourceRequest {
  uri: string;
  /** Null for editor text, which is UTF-8 whatever it declares. */
  fileName: string | null;
  /** The ZIP member to open; null for other formats. */
  entryPath: string | null;
  outputUri: string;
}

export interface PreparedSource {
  /** The number of distinct online resources that the markup and stylesheets reference. */
  blockedResourceCount: number;
  pageRuleLayout?: PageRuleLayout;
}

export interface ImportOperations {
  /** Validates a file from its first bytes and, for a ZIP, its central directory. */
  inspectSource: { request: SourceFile; result: SourceInspection };
  /** Writes a source as one self-contained UTF-8 HTML file that cannot use the network. */
  prepareSource: { request: PrepareSourceRequest; result: PreparedSource };
}
