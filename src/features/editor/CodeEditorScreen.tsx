import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { FailureState } from '@/components/FailureState';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { useServices } from '@/runtime/RuntimeProvider';

import { CodeEditor } from './CodeEditor';

export function CodeEditorScreen(): ReactNode {
  const navigation = useNavigation();
  const { draft } = useServices();
  // useStorageQuery would read up to 2 MB again after every autosave.
  const draftQuery = useQuery({ queryKey: ['initialDraft'], queryFn: () => draft.getDraft() });
  if (draftQuery.isSuccess) return <CodeEditor initialText={draftQuery.data} />;

  return (
    <Screen
      isFullWidth
      background="surface"
      header={<NavigationBar title="Code editor" onBack={() => navigation.goBack()} />}
    >
      {draftQuery.isError && (
        <FailureState
          title="Couldn’t open your draft"
          error={draftQuery.error}
          onRetry={() => void draftQuery.refetch()}
        />
      )}
    </Screen>
  );
}
