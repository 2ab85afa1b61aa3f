import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ModalSheet } from '@/components/ModalSheet';
import type { RootStackParamList, ToolId } from '@/domain/routes';

import { ToolCardRows } from './ToolCardRows';

const TOOL_ROWS: ToolId[][] = [
  ['merge', 'split', 'reorder'],
  ['rotateCrop', 'compress', 'protect'],
  ['exportText', 'exportPng', 'zip'],
];

interface ToolPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  documentId: string;
  /** The verified password of an encrypted document. */
  password?: string;
}

/** Offers every tool for the document that is open in the Viewer. */
export function ToolPickerSheet({
  isOpen,
  onClose,
  documentId,
  password,
}: ToolPickerSheetProps): ReactNode {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();

  function openTool(toolId: ToolId): void {
    onClose();
    navigation.navigate('Tool', { toolId, documentIds: [documentId], password });
  }

  return (
    <ModalSheet isOpen={isOpen} title="Tools" onClose={onClose}>
      <ToolCardRows rows={TOOL_ROWS} onSelect={openTool} />
    </ModalSheet>
  );
}
