import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { getErrorIcon } from '@/components/errorIcons';
import { RecentRow } from '@/components/RecentRow';
import { formatShortJobSource, formatJobTitle } from '@/domain/conversionHistory';
import { formatPageCount } from '@/domain/formatDocument';
import type { JobListItem } from '@/storage/JobRepository';

import { useThumbnailUri } from '../library/useThumbnailUri';

interface ConversionRowProps {
  job: JobListItem;
  dateText: string;
  hasSeparator: boolean;
}

export function ConversionRow({ job, dateText, hasSeparator }: ConversionRowProps): ReactNode {
  const navigation = useNavigation();
  const { document } = job;
  const thumbnailUri = useThumbnailUri(document);

  if (job.error !== null) {
    return (
      <RecentRow
        isFailed
        title={formatJobTitle(job)}
        caption={job.error}
        failureIcon={getErrorIcon(job.errorCode)}
        hasSeparator={hasSeparator}
        onRetry={() => navigation.navigate('Preview', { jobId: job.id })}
      />
    );
  }

  if (!document) {
    return (
      <RecentRow
        isDeleted
        title={formatJobTitle(job)}
        caption={`Document deleted · ${dateText}`}
        hasSeparator={hasSeparator}
      />
    );
  }

  return (
    <RecentRow
      title={document.title}
      caption={[formatShortJobSource(job), formatPageCount(document.pageCount), dateText].join(
        ' · ',
      )}
      thumbnailUri={thumbnailUri}
      isLocked={document.encrypted}
      hasSeparator={hasSeparator}
      onPress={() => navigation.navigate('Viewer', { documentId: document.id })}
    />
  );
}
