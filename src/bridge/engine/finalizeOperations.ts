import type { LayoutSettings } from '@/domain/layout';
import type { StampValues } from '@/domain/stamps';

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
