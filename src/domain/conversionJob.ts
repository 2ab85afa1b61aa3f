import type { ErrorCode } from './errors';
import type { LayoutSettings } from './layout';

export type ConversionMode = 'original' | 'article' | 'select';
export type ConversionSourceType = 'url' | 'file' | 'code';
type JobState = 'pending' | 'loading' | 'rendering' | 'done' | 'failed';

export interface SelectionRule {
  selector: string;
  action: 'keep' | 'hide';
  /** The element's name in the user's words, such as "Sidebar · Most read". */
  label?: string;
}

export interface ConversionJob {
  id: string;
  sourceType: ConversionSourceType;
  /** The URL, or the name of the imported file; empty for editor text. */
  source: string;
  /** The ZIP member to open. */
  entryPath: string | null;
  mode: ConversionMode;
  selectionRules: SelectionRule[];
  layout: LayoutSettings;
  state: JobState;
  /** The user-facing text of the failure. */
  error: string | null;
  errorCode: ErrorCode | null;
  documentId: string | null;
  createdAt: string;
}
