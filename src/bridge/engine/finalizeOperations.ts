import type { LayoutSettings } from '@/domain/layout';

/** The values of {title}, {url} and {date} in a header or footer. */
export type StampValues = Record<'title' | 'url' | 'date', string>;

export interface FinalizeOperations {
  /** Turns the printed content box into the finished PDF: paper, margins, stamps and metadata. */
  finalizePdf: {
    request: {
      inputUri: string;
      outputUri: string;
      layout: LayoutSettings;
      stampValues: StampValues;
    };
    result: { pageCount: number };
  };
}
