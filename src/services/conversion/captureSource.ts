import type { PageCapture, StoredCapture } from '@/domain/capture';
import type { ConversionJob } from '@/domain/conversionJob';
import { createSubtask, type TaskOptions } from '@/domain/task';

import { extractArticle } from '../article/extractArticle';
import { capturePage } from '../capture/capturePage';
import { storeResources } from '../capture/storeResources';
import type { Services } from '../Services';
import { populateTemporaryDirectory } from '../temporaryFiles';
import type { PageSource } from './loadSource';
import type { PageClient } from './PageClient';

/** The share of the progress that serializing the page takes; its resources take the rest. */
const PAGE_PROGRESS_FRACTION = 0.6;

interface CaptureRequest {
  page: PageClient;
  job: ConversionJob;
  source: PageSource;
}

function addBlockedResourceWarning(capture: PageCapture, source: PageSource): PageCapture {
  if (source.blockedResourceCount === 0) return capture;
  const warning = { code: 'blockedResources', value: source.blockedResourceCount } as const;
  return { ...capture, warnings: [...capture.warnings, warning] };
}

/** Stores the Preview's page in the job's mode. The caller deletes the result's `directoryUri`. */
export function captureSource(
  services: Services,
  { page, job, source }: CaptureRequest,
  task: TaskOptions = {},
): Promise<StoredCapture> {
  const { sourceType, mode, layout } = job;
  const selectionRules = mode === 'select' ? job.selectionRules : [];
  return populateTemporaryDirectory(services, async (directoryUri) => {
    let capture = await capturePage(
      services,
      { page, directoryUri, selectionRules, layout },
      createSubtask(task, 0, PAGE_PROGRESS_FRACTION),
    );
    if (mode === 'article') {
      const options = services.settings.getSettings().articleOptions;
      capture = await extractArticle(services, { capture, options }, { signal: task.signal });
    }
    return storeResources(
      services,
      { page, capture: addBlockedResourceWarning(capture, source), sourceType },
      createSubtask(task, PAGE_PROGRESS_FRACTION, 1),
    );
  });
}
