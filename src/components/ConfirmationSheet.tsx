import type { LucideIcon } from 'lucide-react-native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { ChoiceRow } from './ChoiceRow';
import { IconBadge } from './IconBadge';
import { ModalSheet } from './ModalSheet';

interface ConfirmationProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: LucideIcon;
  /** Replaces the icon above the title. */
  illustration?: ReactNode;
  /** Adds a checkbox that starts unticked. Its state is passed to `onConfirm`. */
  checkboxLabel?: string;
  /** Replaces `message` while the checkbox is ticked. */
  checkedMessage?: string;
  isConfirming?: boolean;
  /** The caller closes the sheet. */
  onConfirm: (isChecked: boolean) => void;
  onClose: () => void;
}

/** Asks before a destructive action. */
export function ConfirmationSheet({
  isOpen,
  ...confirmationProps
}: ConfirmationProps & { isOpen: boolean }): ReactNode {
  return (
    <ModalSheet
      isOpen={isOpen}
      aria-label={confirmationProps.title}
      onClose={confirmationProps.onClose}
    >
      <Confirmation {...confirmationProps} />
    </ModalSheet>
  );
}

function Confirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  icon = Trash2,
  illustration,
  checkboxLabel,
  checkedMessage = message,
  isConfirming,
  onConfirm,
  onClose,
}: ConfirmationProps): ReactNode {
  const [isChecked, setIsChecked] = useState(false);
  return (
    <>
      <View style={styles.illustration}>
        {illustration ?? <IconBadge icon={icon} tone="danger" size="large" />}
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center" numberOfLines={3}>
          {title}
        </AppText>
        <AppText color="textSecondary" align="center">
          {isChecked ? checkedMessage : message}
        </AppText>
      </View>
      {checkboxLabel !== undefined && (
        <Card>
          <ChoiceRow
            kind="multiple"
            title={checkboxLabel}
            isSelected={isChecked}
            onPress={() => setIsChecked(!isChecked)}
          />
        </Card>
      )}
      <ButtonRow>
        <Button label={cancelLabel} variant="outlined" onPress={onClose} />
        <Button
          label={confirmLabel}
          variant="destructive"
          icon={icon}
          isLoading={isConfirming}
          onPress={() => onConfirm(isChecked)}
        />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingTop: spacing.lg },
  text: { gap: 6, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
