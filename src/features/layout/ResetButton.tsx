import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';

import { ConfirmationSheet } from '@/components/ConfirmationSheet';
import { TextButton } from '@/components/TextButton';
import type { LayoutSettings } from '@/domain/layout';

import { matchesLayout, toFormValues } from './layoutFormValues';
import type { LayoutForm } from './useLayoutForm';

const TEXT_FIELD_NAMES = [
  'headerText',
  'footerText',
  'watermarkText',
  'metaTitle',
  'metaAuthor',
  'metaSubject',
] as const;

interface ResetButtonProps extends LayoutForm {
  defaultLayout: LayoutSettings;
}

/** Restores `defaultLayout`, and asks first if that would remove typed text. */
export function ResetButton({ values, changeValues, defaultLayout }: ResetButtonProps): ReactNode {
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);
  const hasTypedText = TEXT_FIELD_NAMES.some(
    (name) => values[name] !== '' && values[name] !== defaultLayout[name],
  );

  function resetForm(): void {
    setIsConfirmationOpen(false);
    changeValues(toFormValues(defaultLayout));
  }

  return (
    <>
      <TextButton
        label="Reset"
        size="bar"
        disabled={matchesLayout(values, defaultLayout)}
        onPress={hasTypedText ? () => setIsConfirmationOpen(true) : resetForm}
      />
      <ConfirmationSheet
        isOpen={isConfirmationOpen}
        icon={RotateCcw}
        title="Reset the layout?"
        message="Every setting goes back to its default, and the text you typed here is removed."
        confirmLabel="Reset"
        onConfirm={resetForm}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </>
  );
}
