import { CommonActions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';

import { FailureState } from '@/components/FailureState';
import { Screen } from '@/components/Screen';
import type { RootStackParamList } from '@/domain/routes';
import { useStorageQuery } from '@/runtime/useStorageQuery';

import { DocumentViewer } from './DocumentViewer';
import { ViewerHeader } from './ViewerHeader';

type ViewerScreenProps = NativeStackScreenProps<RootStackParamList, 'Viewer'>;

export function ViewerScreen({ navigation, route }: ViewerScreenProps): ReactNode {
  const { documentId, notices = [], password } = route.params;
  const query = useStorageQuery(['viewerDocument', documentId], ({ documents }) =>
    documents.searchDocuments({ documentId }),
  );
  const document = query.data?.find(({ id }) => id === documentId);
  const isDeleted = query.data?.length === 0;

  // A screen above this one can delete the document too, so the action names this route.
  useEffect(() => {
    if (!isDeleted) return;
    const target = navigation.getState().key;
    navigation.dispatch({ ...CommonActions.goBack(), source: route.key, target });
  }, [isDeleted, navigation, route.key]);

  if (document) {
    return (
      <DocumentViewer
        key={document.id}
        document={document}
        initialPassword={password}
        notices={notices}
      />
    );
  }
  return (
    <Screen isFullWidth background="canvas" header={<ViewerHeader />}>
      {query.isError && (
        <FailureState
          title="Couldn’t open this document"
          error={query.error}
          onRetry={() => void query.refetch()}
        />
      )}
    </Screen>
  );
}
