import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { FailureState } from '@/components/FailureState';
import { useTheme } from '@/theme/useTheme';

interface LoadStateProps {
  query: UseQueryResult;
  errorTitle: string;
}

/** What stands in for the page while `query` has no data. */
export function LoadState({ query, errorTitle }: LoadStateProps): ReactNode {
  const { colors } = useTheme();
  if (!query.isError) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        color={colors.primary}
        style={StyleSheet.absoluteFill}
      />
    );
  }
  return (
    <FailureState title={errorTitle} error={query.error} onRetry={() => void query.refetch()} />
  );
}
