import type { HeadlessApp } from '../node/headlessApp';

export interface BatchJobOutput {
  /** The file to copy to the job's outputPath, or null if the job writes nothing. */
  fileUri: string | null;
  warnings?: string[];
  /** Set by a job whose preparation must not be counted; otherwise the whole call is timed. */
  durationMs?: number;
}

/** Validates one element of jobs.json and runs it. */
export type BatchJobHandler = (app: HeadlessApp, job: unknown) => Promise<BatchJobOutput>;
