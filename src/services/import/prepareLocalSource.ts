import type { PreparedSource } from '@/bridge/engine/importOperations';
import type { ConversionJob } from '@/domain/conversionJob';
import type { TaskOptions } from '@/domain/task';

import type { Services } from '../Services';

interface LocalSource extends PreparedSource {
  htmlUri: string;
}

/** Writes the kept source of a file or code job to `directoryUri` as the page that Preview loads. */
export async function prepareLocalSource(
  services: Services,
  { job, directoryUri }: { job: ConversionJob; directoryUri: string },
  task: TaskOptions = {},
): Promise<LocalSource> {
  const htmlUri = `${directoryUri}source.html`;
  const request = {
    uri: services.files.getSourceUri(job.id),
    fileName: job.sourceType === 'code' ? null : job.source,
    entryPath: job.entryPath,
    outputUri: htmlUri,
  };
  return { ...(await services.engine.runOperation('prepareSource', request, task)), htmlUri };
}
