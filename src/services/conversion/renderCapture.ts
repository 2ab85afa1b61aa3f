import type { StoredCapture } from '@/domain/capture';
import type { ConversionJob } from '@/domain/conversionJob';
import type { LibraryDocument } from '@/domain/library';
import { throwIfCancelled } from '@/domain/task';
import { formatWarning } from '@/domain/warnings';

import { createSnapshot } from '../capture/createSnapshot';
import { saveDocument } from '../documents/saveDocument';
import type { Services } from '../Services';
import { runInTemporaryDirectory } from '../temporaryFiles';
import { describeDocument } from './describeDocument';
import { failJob } from './failJob';
import { printHtml } from './printHtml';

export type RenderStage = 'layout' | 'print' | 'finalize' | 'save';

interface RenderOptions {
  signal?: AbortSignal;
  onStage?: (stage: RenderStage) => void;
}

export interface ConversionResult {
  document: LibraryDocument;
  /** What was left out or reduced, in the user's words. */
  notices: string[];
}

async function renderDocument(
  services: Services,
  { job, capture }: { job: ConversionJob; capture: StoredCapture },
  directoryUri: string,
  { signal, onStage }: RenderOptions,
): Promise<ConversionResult> {
  const { layout, sourceType } = job;
  const htmlUri = `${directoryUri}snapshot.html`;
  const printedUri = `${directoryUri}printed.pdf`;
  const finalizedUri = `${directoryUri}finalized.pdf`;
  const { title, sourceRef, stampValues } = describeDocument(job, capture, {
    fileNamePattern: services.settings.getSettings().fileNamePattern,
    date: new Date(),
  });

  onStage?.('layout');
  const snapshot = await createSnapshot(
    services,
    { capture, layout, outputUri: htmlUri },
    { signal },
  );

  onStage?.('print');
  await printHtml(services, { htmlUri, outputUri: printedUri, ...snapshot.printSize }, signal);

  onStage?.('finalize');
  const { pageCount } = await services.engine.runOperation(
    'finalizePdf',
    { inputUri: printedUri, outputUri: finalizedUri, layout, stampValues },
    { signal },
  );

  throwIfCancelled(signal);
  onStage?.('save');
  const document = await saveDocument(services, {
    temporaryUri: finalizedUri,
    title,
    sourceType,
    sourceRef,
    pageCount,
    encrypted: false,
    jobId: job.id,
  });
  const warnings = [...capture.warnings, ...snapshot.warnings];
  return { document, notices: [...new Set(warnings.map(formatWarning))] };
}

/** Turns a capture into a Library document with the job's layout, and records the job's outcome. */
export async function renderCapture(
  services: Services,
  { jobId, capture }: { jobId: string; capture: StoredCapture },
  options: RenderOptions = {},
): Promise<ConversionResult> {
  const job = await services.jobs.getJob(jobId);
  if (!job) throw new RangeError(`no job has jobId ${jobId}`);
  try {
    await services.jobs.updateJob(jobId, { state: 'rendering' });
    return await runInTemporaryDirectory(services, (directoryUri) =>
      renderDocument(services, { job, capture }, directoryUri, options),
    );
  } catch (error) {
    await failJob(services, jobId, error);
    throw error;
  }
}
