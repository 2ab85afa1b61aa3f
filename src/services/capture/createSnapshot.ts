import type { SnapshotRequest, SnapshotResult } from '@/bridge/engine/htmlOperations';
import type { TaskOptions } from '@/domain/task';

import type { Services } from '../Services';

/** Writes a capture, fitted to `layout`, as one self-contained HTML file for the print step. */
export function createSnapshot(
  { engine }: Pick<Services, 'engine'>,
  request: SnapshotRequest,
  task: TaskOptions = {},
): Promise<SnapshotResult> {
  return engine.runOperation('createSnapshot', request, task);
}
