import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CardSegment } from '@/components/CardSegment';
import { GroupHeading } from '@/components/GroupHeading';
import { groupJobsByDay, type HistoryItem } from '@/domain/conversionHistory';
import { formatTime } from '@/domain/formatDate';
import type { JobListItem } from '@/storage/JobRepository';
import { spacing } from '@/theme/metrics';

import { ConversionRow } from './ConversionRow';

interface HistoryListProps {
  jobs: JobListItem[];
  onEndReached: () => void;
}

function renderItem({ item }: ListRenderItemInfo<HistoryItem<JobListItem>>): ReactElement {
  if (item.type === 'day') return <GroupHeading title={item.title} />;
  return (
    <CardSegment isFirst={item.isFirstOfDay} isLast={item.isLastOfDay}>
      <ConversionRow
        job={item.job}
        dateText={formatTime(item.job.createdAt)}
        hasSeparator={!item.isFirstOfDay}
      />
    </CardSegment>
  );
}

export function HistoryList({ jobs, onEndReached }: HistoryListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const items = useMemo(() => groupJobsByDay(jobs), [jobs]);
  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => (item.type === 'day' ? item.title : item.job.id)}
      getItemType={(item) => item.type}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      contentContainerStyle={{
        paddingHorizontal: spacing.gutter,
        paddingBottom: insets.bottom + spacing.xl,
      }}
    />
  );
}
