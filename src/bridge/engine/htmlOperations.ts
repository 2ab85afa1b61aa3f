import type { ResourceReference, StoredCapture } from '@/domain/capture';
import type { LayoutSettings } from '@/domain/layout';
import type { SizePx } from '@/domain/pageGeometry';
import type { ConversionWarning } from '@/domain/warnings';

export interface SnapshotRequest {
  capture: StoredCapture;
  layout: LayoutSettings;
  outputUri: string;
}

export interface SnapshotResult {
  /** The page box at which to print. It is wider than the layout's for a fixed-width page. */
  printSize: SizePx;
  warnings: ConversionWarning[];
}

export interface HtmlOperations {
  /** Lists what the HTML and the stylesheets that are stored so far refer to. */
  listResources: { request: StoredCapture; result: ResourceReference[] };
  createSnapshot: { request: SnapshotRequest; result: SnapshotResult };
}
