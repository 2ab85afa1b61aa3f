import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { ConversionJob, ConversionMode, SelectionRule } from '@/domain/conversionJob';
import { AppError } from '@/domain/errors';
import type { LayoutSettings } from '@/domain/layout';
import { parseHttpsUrl } from '@/domain/url';
import { captureSource } from '@/services/conversion/captureSource';
import { createJob } from '@/services/conversion/createJob';
import { loadSource } from '@/services/conversion/loadSource';
import { renderCapture, type ConversionResult } from '@/services/conversion/renderCapture';
import { importFile } from '@/services/import/importFile';
import type { Services } from '@/services/Services';

import type { ChromiumPreview } from './chromiumPreview';

/** What a user chooses on the Preview and Layout screens. */
export interface ConversionOptions {
  mode?: ConversionMode;
  selectionRules?: SelectionRule[];
  layout?: Partial<LayoutSettings>;
}

export interface ConversionRequest extends ConversionOptions {
  /** A URL or an absolute file path. */
  source: string;
  entryPath?: string;
}

/** Calls the services in the order in which the Preview, Layout and Progress screens do. */
export async function runConversionJob(
  services: Services,
  preview: ChromiumPreview,
  createdJob: ConversionJob,
  { mode = 'original', selectionRules = [], layout: layoutChanges }: ConversionOptions,
): Promise<ConversionResult> {
  const source = await loadSource(services, createdJob);
  if (source.type === 'pdf') return { document: source.document, notices: [] };
  await preview.loadPage(source);

  const layout = { ...createdJob.layout, ...source.pageRuleLayout, ...layoutChanges };
  await services.jobs.updateJob(createdJob.id, { mode, selectionRules, layout });
  const job = { ...createdJob, mode, selectionRules, layout };
  const capture = await captureSource(services, { page: preview.pageClient, job, source });
  return renderCapture(services, { jobId: job.id, capture });
}

export async function convertSource(
  services: Services,
  preview: ChromiumPreview,
  { source, entryPath, ...options }: ConversionRequest,
): Promise<ConversionResult> {
  if (!path.isAbsolute(source)) {
    const job = await createJob(services, { sourceType: 'url', source: parseHttpsUrl(source) });
    return runConversionJob(services, preview, job, options);
  }

  const file = { uri: pathToFileURL(source).href, name: path.basename(source), entryPath };
  const imported = await importFile(services, file);
  switch (imported.type) {
    case 'job':
      return runConversionJob(services, preview, imported.job, options);
    case 'pdf':
      return { document: imported.document, notices: [] };
    case 'entryChoice':
      throw new AppError('entryChoiceRequired', `entryPath is required for source ${source}`);
  }
}
