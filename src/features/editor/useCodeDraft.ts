import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { showErrorToast } from '@/components/toasts';
import { getUtf8ByteCount, MAX_DRAFT_BYTES } from '@/domain/codeDraft';
import { useServices } from '@/runtime/RuntimeProvider';

import { DraftAutosaver, type SaveState } from './DraftAutosaver';

interface CodeDraft {
  text: string;
  /** The text before the last change; empty until there is one. */
  previousText: string;
  byteCount: number;
  saveState: SaveState;
  /** True if the last change was refused for exceeding MAX_DRAFT_BYTES. */
  isChangeRefused: boolean;
  changeText: (text: string) => void;
}

export function useCodeDraft(initialText: string): CodeDraft {
  const { draft } = useServices();
  const navigation = useNavigation();
  const [content, setContent] = useState(() => ({
    text: initialText,
    previousText: '',
    byteCount: getUtf8ByteCount(initialText),
  }));
  const [isChangeRefused, setIsChangeRefused] = useState(false);
  const [saveState, setSaveState] = useState<SaveState>({ status: 'saved' });
  const [autosaver] = useState(
    () =>
      new DraftAutosaver(
        (text) => draft.saveDraft(text),
        (state) => {
          setSaveState(state);
          if (state.status === 'failed' && !navigation.isFocused()) showErrorToast(state.error);
        },
      ),
  );

  useEffect(() => {
    const flushChanges = (): void => void autosaver.flushChanges();
    const appStateSubscription = AppState.addEventListener('change', flushChanges);
    const removeBlurListener = navigation.addListener('blur', flushChanges);
    return () => {
      appStateSubscription.remove();
      removeBlurListener();
      flushChanges();
    };
  }, [autosaver, navigation]);

  function changeText(text: string): void {
    // Text has at least as many bytes as code units, so a huge paste is refused without encoding it.
    const byteCount = text.length > MAX_DRAFT_BYTES ? Infinity : getUtf8ByteCount(text);
    setIsChangeRefused(byteCount > MAX_DRAFT_BYTES);
    if (byteCount > MAX_DRAFT_BYTES) return;
    setContent({ text, previousText: content.text, byteCount });
    autosaver.scheduleSave(text);
  }

  return { ...content, saveState, isChangeRefused, changeText };
}
