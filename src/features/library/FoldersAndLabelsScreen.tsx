import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';

import { FolderSection } from './organize/FolderSection';
import { LabelSection } from './organize/LabelSection';

export function FoldersAndLabelsScreen(): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      isScrollable
      header={<NavigationBar title="Folders and labels" onBack={() => navigation.goBack()} />}
    >
      <FolderSection />
      <LabelSection />
    </Screen>
  );
}
