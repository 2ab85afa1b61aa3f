import type { EngineOperationName, EngineRequest, EngineResult } from '@/bridge/engine/engineApi';
import type { TaskOptions } from '@/domain/task';

import type { Services } from '../Services';

/** Compressing a long scan takes longer than the engine's default, and a tool can be cancelled. */
const TOOL_TIMEOUT_MS = 30 * 60_000;

export function runToolOperation<Name extends EngineOperationName>(
  services: Services,
  name: Name,
  request: EngineRequest<Name>,
  task?: TaskOptions,
): Promise<EngineResult<Name>> {
  return services.engine.runOperation(name, request, { ...task, timeoutMs: TOOL_TIMEOUT_MS });
}
