import { copyFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { getUserMessage } from '@/domain/errors';

import type { BatchJobHandler } from './batchJob';
import { runConvertJob } from './convertJob';
import { TOOL_JOB_HANDLERS } from './toolJobs';
import type { HeadlessApp } from '../node/headlessApp';

const JOB_HANDLERS: Record<string, BatchJobHandler> = {
  convert: runConvertJob,
  ...TOOL_JOB_HANDLERS,
};

export const batchJobSchema = z.looseObject({ type: z.string(), outputPath: z.string() });

export type BatchJob = z.infer<typeof batchJobSchema>;

export interface BatchResult {
  outputPath: string;
  state: 'done' | 'failed';
  error: string | null;
  warnings: string[];
  durationMs: number;
}

export async function runBatchJob(app: HeadlessApp, job: BatchJob): Promise<BatchResult> {
  const { type, outputPath } = job;
  const startTime = performance.now();
  try {
    const handleJob = JOB_HANDLERS[type];
    if (!handleJob) throw new TypeError(`job type "${type}" is unknown`);
    const output = await handleJob(app, job);
    const durationMs = Math.round(output.durationMs ?? performance.now() - startTime);
    if (output.fileUri !== null) await copyFile(fileURLToPath(output.fileUri), outputPath);
    return { outputPath, state: 'done', error: null, warnings: output.warnings ?? [], durationMs };
  } catch (error) {
    console.error(`The job for outputPath ${outputPath} failed:`, error);
    const durationMs = Math.round(performance.now() - startTime);
    const message = error instanceof z.ZodError ? z.prettifyError(error) : getUserMessage(error);
    return { outputPath, state: 'failed', error: message, warnings: [], durationMs };
  }
}
