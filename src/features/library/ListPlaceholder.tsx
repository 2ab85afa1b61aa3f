import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StatusMessage } from '@/components/StatusMessage';
import { useIsShortWindow } from '@/components/useIsShortWindow';
import { getUserMessage } from '@/domain/errors';
import { STORAGE_QUERY_KEY } from '@/runtime/RuntimeProvider';
import { spacing } from '@/theme/metrics';

import { clearFilter } from './libraryStore';

/** Replaces the rows while `search` is loading, has failed or has no matches. */
export function ListPlaceholder({ search }: { search: UseQueryResult }): ReactNode {
  const queryClient = useQueryClient();
  const size = useIsShortWindow() ? 'compact' : 'regular';

  function retryQueries(): void {
    void queryClient.invalidateQueries({ queryKey: [STORAGE_QUERY_KEY] });
  }

  if (search.isPending) {
    return (
      <Card>
        <SkeletonRows rowCount={4} />
      </Card>
    );
  }
  if (search.isError) {
    return (
      <StatusMessage
        size={size}
        icon={CircleAlert}
        tone="danger"
        title="Couldn’t read your Library"
        message={getUserMessage(search.error)}
        action={<Button label="Retry" variant="tinted" onPress={retryQueries} />}
        style={styles.message}
      />
    );
  }
  return (
    <StatusMessage
      size={size}
      icon={SearchX}
      title="No documents found"
      message="Try other words, or another folder or label."
      action={<Button label="Clear filters" variant="tinted" onPress={clearFilter} />}
      style={styles.message}
    />
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: spacing.lg },
});
