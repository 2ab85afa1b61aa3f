import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';
import { getUserMessage } from '@/domain/errors';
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
    <ErrorState
      title={errorTitle}
      message={getUserMessage(query.error)}
      actions={<Button label="Try again" onPress={() => void query.refetch()} />}
    />
  );
}
