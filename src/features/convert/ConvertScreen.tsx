import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import CodeXml from 'lucide-react-native/icons/code-xml';
import FileUp from 'lucide-react-native/icons/file-up';
import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionCard } from '@/components/ActionCard';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import type { MainTabParamList, RootStackParamList } from '@/domain/routes';
import { useStorageQuery } from '@/runtime/useStorageQuery';
import { spacing } from '@/theme/metrics';

import { ArchivePageSheet } from './ArchivePageSheet';
import { ImportStatusView } from './ImportStatusView';
import { RecentConversions } from './RecentConversions';
import { UrlCard } from './UrlCard';
import { useFileImport } from './useFileImport';
import { useUrlForm } from './useUrlForm';

type ConvertScreenProps = CompositeScreenProps<
  BottomTabScreenProps<MainTabParamList, 'Convert'>,
  NativeStackScreenProps<RootStackParamList>
>;

export function ConvertScreen({ navigation, route }: ConvertScreenProps): ReactNode {
  const urlForm = useUrlForm();
  const { state: importState, pickFile, startImport, chooseEntry, closeImport } = useFileImport();
  const { data: hasDraft } = useStorageQuery(['hasDraft'], ({ draft }) => draft.hasDraft());
  const { sharedUrl, sharedFileUri, opensFilePicker } = route.params ?? {};

  const consumeParams = useEffectEvent(() => {
    closeImport();
    if (sharedUrl) urlForm.receiveSharedUrl(sharedUrl);
    if (sharedFileUri) startImport({ uri: sharedFileUri });
    if (opensFilePicker) pickFile();
    // Otherwise a second share of the same link would not change the parameters.
    navigation.replaceParams({});
  });
  useEffect(() => {
    if (sharedUrl || sharedFileUri || opensFilePicker) consumeParams();
  }, [sharedUrl, sharedFileUri, opensFilePicker]);

  const showsImportStatus = importState.status === 'importing' || importState.status === 'failed';
  useLayoutEffect(() => {
    navigation.setOptions({ tabBarStyle: { display: showsImportStatus ? 'none' : 'flex' } });
  }, [navigation, showsImportStatus]);

  return (
    <>
      {showsImportStatus ? (
        <ImportStatusView
          fileName={importState.fileName}
          error={importState.status === 'failed' ? importState.error : null}
          onPickFile={pickFile}
          onClose={closeImport}
        />
      ) : (
        // A new key resets the scroll position, so that a shared link is in view.
        <Screen key={urlForm.shareCount} isScrollable hasTabBar>
          <View style={styles.sources}>
            <TabHeader title="Convert" subtitle="Web pages and HTML to PDF, on this device" />
            <UrlCard form={urlForm} />
            <View style={styles.cardRow}>
              <ActionCard
                icon={FileUp}
                title="Import file"
                caption="HTML, MHTML or ZIP"
                onPress={pickFile}
              />
              <ActionCard
                icon={CodeXml}
                title="Code editor"
                caption={hasDraft ? 'Continue your draft' : 'Write or paste HTML'}
                onPress={() => navigation.navigate('CodeEditor')}
              />
            </View>
          </View>
          <RecentConversions />
        </Screen>
      )}
      <ArchivePageSheet
        archive={importState.status === 'choosingEntry' ? importState : null}
        onChoose={chooseEntry}
        onClose={closeImport}
      />
    </>
  );
}

const styles = StyleSheet.create({
  sources: { gap: spacing.md },
  cardRow: { flexDirection: 'row', gap: spacing.md },
});
