import { format } from 'date-fns/format';

import type { PageCapture } from '@/domain/capture';
import type { ConversionJob } from '@/domain/conversionJob';
import { formatFileName } from '@/domain/fileName';
import type { StampValues } from '@/domain/stamps';
import { getSiteName, removeCredentials } from '@/domain/url';

const UNTITLED_DOCUMENT_TITLE = 'Untitled';

interface DocumentDescription {
  title: string;
  sourceRef: string | null;
  stampValues: StampValues;
}

/** Derives a converted document's Library title, source and header and footer values. */
export function describeDocument(
  job: Pick<ConversionJob, 'sourceType' | 'source' | 'layout'>,
  capture: Pick<PageCapture, 'url' | 'title'>,
  { fileNamePattern, date }: { fileNamePattern: string; date: Date },
): DocumentDescription {
  const isWebPage = job.sourceType === 'url';
  const source = isWebPage ? removeCredentials(capture.url) : job.source;
  const site = isWebPage ? getSiteName(source) : '';
  const sourceName = isWebPage ? site : source.replace(/\.\w+$/, '');
  const title =
    job.layout.metaTitle.trim() || capture.title.trim() || sourceName || UNTITLED_DOCUMENT_TITLE;
  return {
    title: formatFileName(fileNamePattern, { title, site, date }),
    sourceRef: source || null,
    stampValues: { title, url: source, date: format(date, 'd MMMM yyyy') },
  };
}
