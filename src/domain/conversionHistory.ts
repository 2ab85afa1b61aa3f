import type { ConversionJob } from './conversionJob';
import { formatDay } from './formatDate';
import { formatDisplayUrl, getSiteName } from './url';

type JobSource = Pick<ConversionJob, 'sourceType' | 'source'>;

export type HistoryItem<Job> =
  | { type: 'day'; title: string }
  | { type: 'job'; job: Job; isFirstOfDay: boolean; isLastOfDay: boolean };

/** A job that is being retried keeps its error, and so stays listed as failed. */
export function hasOutcome(job: Pick<ConversionJob, 'state' | 'error'>): boolean {
  return job.state === 'done' || job.error !== null;
}

/** Returns the site, the file name or "Code editor". */
export function formatJobSource({ sourceType, source }: JobSource): string {
  if (sourceType === 'code') return 'Code editor';
  return sourceType === 'url' ? getSiteName(source) : source;
}

/** Elides the middle of a long source, so that the details after it in a caption stay visible. */
export function formatShortJobSource(job: JobSource): string {
  return formatJobSource(job).replace(/^(.{16}).{2,}(.{11})$/u, '$1…$2');
}

/** Returns the title of a job that has no document. */
export function formatJobTitle(job: JobSource): string {
  return job.sourceType === 'url' ? formatDisplayUrl(job.source) : formatJobSource(job);
}

/** Inserts a heading before each day's jobs. `jobs` must be sorted by `createdAt`. */
export function groupJobsByDay<Job extends { createdAt: string }>(
  jobs: Job[],
  now = new Date(),
): HistoryItem<Job>[] {
  const dayTitles = jobs.map((job) => formatDay(job.createdAt, now));
  return jobs.flatMap((job, index): HistoryItem<Job>[] => {
    const title = dayTitles[index] ?? '';
    const isFirstOfDay = title !== dayTitles[index - 1];
    const isLastOfDay = title !== dayTitles[index + 1];
    const jobItem = { type: 'job', job, isFirstOfDay, isLastOfDay } as const;
    return isFirstOfDay ? [{ type: 'day', title }, jobItem] : [jobItem];
  });
}
