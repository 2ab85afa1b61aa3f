import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ErrorState } from '@/components/ErrorState';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { getUserMessage } from '@/domain/errors';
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
        <ErrorState
          title="Couldn’t open your draft"
          message={getUserMessage(draftQuery.error)}
          actions={
            <Button label="Retry" icon={RotateCw} onPress={() => void draftQuery.refetch()} />
          }
        />
      )}
    </Screen>
  );
}
