import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';

import { getUserMessage } from '@/domain/errors';

import { Button } from './Button';
import { ModalSheet } from './ModalSheet';
import { TextField } from './TextField';
import { useAsyncAction } from './useAsyncAction';

interface TextPromptProps extends Pick<
  TextInputProps,
  'placeholder' | 'maxLength' | 'inputMode' | 'multiline' | 'autoCapitalize'
> {
  /** Names the field for screen readers. */
  label: string;
  initialValue?: string;
  submitLabel?: string;
  /** Returns a user-facing error message, or null if the text is valid. */
  validate?: (text: string) => string | null;
  /** Receives the trimmed text. An error that it throws is shown below the field. The caller closes the sheet. */
  onSubmit: (text: string) => unknown;
  /** Further controls between the field and the button. */
  children?: ReactNode;
}

interface TextPromptSheetProps extends TextPromptProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Dismissing the sheet submits edited text instead of discarding it. `validate` is not applied. */
  submitsOnDismiss?: boolean;
}

export function TextPromptSheet({
  isOpen,
  onClose,
  title,
  subtitle,
  submitsOnDismiss = false,
  ...promptProps
}: TextPromptSheetProps): ReactNode {
  const editedTextRef = useRef('');
  useEffect(() => {
    editedTextRef.current = '';
  }, [isOpen]);

  function recordEditedText(text: string): void {
    editedTextRef.current = text.trim();
  }

  function handleDismissal(): void {
    if (submitsOnDismiss && editedTextRef.current !== '')
      promptProps.onSubmit(editedTextRef.current);
    else onClose();
  }

  return (
    <ModalSheet isOpen={isOpen} onClose={handleDismissal} title={title} subtitle={subtitle}>
      <TextPrompt {...promptProps} onChangeText={recordEditedText} />
    </ModalSheet>
  );
}

function TextPrompt({
  initialValue = '',
  submitLabel = 'Save',
  validate,
  onSubmit,
  onChangeText,
  children,
  ...fieldProps
}: TextPromptProps & { onChangeText: (text: string) => void }): ReactNode {
  const [text, setText] = useState(initialValue);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const trimmedText = text.trim();

  const submission = useAsyncAction(
    async () => {
      if (trimmedText === '') return;
      const validationMessage = validate?.(trimmedText) ?? null;
      setErrorMessage(validationMessage);
      if (validationMessage === null) await onSubmit(trimmedText);
    },
    (error) => setErrorMessage(getUserMessage(error)),
  );

  function changeText(nextText: string): void {
    setText(nextText);
    setErrorMessage(null);
    onChangeText(nextText);
  }

  return (
    <>
      <TextField
        {...fieldProps}
        {...(!fieldProps.multiline && {
          isClearable: true,
          selectTextOnFocus: true,
          enterKeyHint: 'done',
          onSubmitEditing: submission.run,
        })}
        autoFocus
        value={text}
        error={errorMessage}
        onChangeText={changeText}
      />
      {children}
      <Button
        label={submitLabel}
        disabled={trimmedText === ''}
        isLoading={submission.isRunning}
        onPress={submission.run}
      />
    </>
  );
}
