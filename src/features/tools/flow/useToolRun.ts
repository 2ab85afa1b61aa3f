import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { playSuccessHaptic } from '@/components/haptics';
import { useServices } from '@/runtime/RuntimeProvider';

import { STAYS_PROTECTED_MESSAGE } from './protectionMessages';
import type { ToolOperation, ToolResult } from './toolOperation';
import { useCancellableTask, type TaskState } from './useCancellableTask';

export type ScreenResult = Exclude<ToolResult, { type: 'document' | 'unchanged' }>;

interface ToolRun {
  state: TaskState;
  result: ScreenResult | null;
  start: (operation: ToolOperation) => void;
  cancel: () => void;
  clearResult: () => void;
}

/** `outputPassword` opens the PDFs that the tool makes from an encrypted input. */
export function useToolRun(outputPassword: string | undefined): ToolRun {
  const services = useServices();
  const navigation = useNavigation();
  const { state, start, cancel } = useCancellableTask();
  const [screenResult, setScreenResult] = useState<ScreenResult | null>(null);

  function openViewer(documentId: string, resultNotices: string[] = []): void {
    // An incoming share may have replaced the route while the document was being saved.
    if (!navigation.isFocused()) return;
    const notices =
      outputPassword === undefined ? resultNotices : [...resultNotices, STAYS_PROTECTED_MESSAGE];
    navigation.dispatch(
      StackActions.replace('Viewer', { documentId, notices, password: outputPassword }),
    );
  }

  function startOperation(operation: ToolOperation): void {
    Keyboard.dismiss();
    start(async (task) => {
      const result = await operation(services, task);
      if (result.type === 'unchanged') return;
      if (result.type !== 'noText') playSuccessHaptic();
      if (result.type === 'document') openViewer(result.document.id, result.notices);
      else setScreenResult(result);
    });
  }

  return {
    state,
    result: screenResult,
    start: startOperation,
    cancel,
    clearResult: () => setScreenResult(null),
  };
}
