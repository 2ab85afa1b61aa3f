import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { GroupHeading } from '@/components/GroupHeading';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StatusMessage } from '@/components/StatusMessage';
import { TextButton } from '@/components/TextButton';
import { hasOutcome } from '@/domain/conversionHistory';
import { formatDate } from '@/domain/formatDate';
import { useStorageQuery } from '@/runtime/useStorageQuery';
import { spacing } from '@/theme/metrics';

import { ConversionRow } from './ConversionRow';

const RECENT_JOB_COUNT = 3;

export function RecentConversions(): ReactNode {
  const navigation = useNavigation();
  const query = useStorageQuery(['recentJobs'], async (services) => {
    // The newest job may still be open in Preview.
    const newestJobs = await services.jobs.listJobs(RECENT_JOB_COUNT + 1);
    return newestJobs.filter(hasOutcome).slice(0, RECENT_JOB_COUNT);
  });
  const jobs = query.data ?? [];

  return (
    <>
      <GroupHeading
        title="Recent"
        size="large"
        action={
          jobs.length > 0 && (
            <TextButton label="See all" onPress={() => navigation.navigate('History')} />
          )
        }
      />
      <Card style={styles.card}>
        {query.isPending && <SkeletonRows shape="recent" rowCount={RECENT_JOB_COUNT} />}
        {query.isLoadingError && (
          <StatusMessage
            size="compact"
            title="Couldn’t load your conversions"
            action={
              <Button
                label="Retry"
                variant="tinted"
                size="compact"
                onPress={() => void query.refetch()}
              />
            }
            style={styles.message}
          />
        )}
        {query.isSuccess && jobs.length === 0 && (
          <StatusMessage
            size="compact"
            title="Nothing converted yet"
            message={'Paste a link above, or share one\nto Pagefold from your browser.'}
            style={styles.message}
          />
        )}
        {jobs.map((job, index) => (
          <ConversionRow
            key={job.id}
            job={job}
            dateText={formatDate(job.createdAt)}
            hasSeparator={index > 0}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 5 },
  message: { paddingVertical: 21, paddingHorizontal: spacing.lg },
});
