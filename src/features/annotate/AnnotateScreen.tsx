import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, type ReactNode } from 'react';

import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/toasts';
import type { LibraryDocument } from '@/domain/library';
import type { RootStackParamList } from '@/domain/routes';

import { AnnotationEditor } from './AnnotationEditor';
import { LoadState } from './LoadState';
import { useAnnotationDraft } from './useAnnotationDraft';

type AnnotateScreenProps = NativeStackScreenProps<RootStackParamList, 'Annotate'>;

export function AnnotateScreen({ navigation, route }: AnnotateScreenProps): ReactNode {
  const { documentId, pageNumber = 1, password } = route.params;
  const draft = useAnnotationDraft(documentId, password);

  const openSavedVersion = useCallback(
    ({ id, encrypted }: LibraryDocument) => {
      showToast(
        encrypted ? 'Saved as a new version with the same password' : 'Saved as a new version',
      );
      navigation.popTo('Viewer', { documentId: id, password });
    },
    [navigation, password],
  );

  if (draft.data) {
    return (
      <AnnotationEditor
        draft={draft.data}
        initialPageNumber={pageNumber}
        onSaved={openSavedVersion}
      />
    );
  }
  return (
    <Screen
      isFullWidth
      background="canvas"
      header={<NavigationBar title="Annotate" onBack={() => navigation.goBack()} />}
    >
      <LoadState query={draft} errorTitle="Couldn’t open this document" />
    </Screen>
  );
}
