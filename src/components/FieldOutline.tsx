import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

interface FieldOutlineProps {
  borderRadius: number;
  isFocused: boolean;
  isInvalid: boolean;
}

/** Drawn over a field, so that a thicker border does not move the field's content. */
export function FieldOutline({ borderRadius, isFocused, isInvalid }: FieldOutlineProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.outline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        { borderRadius },
      ]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  outline: { borderWidth: 1, borderColor: colors.border, pointerEvents: 'none' },
  focused: { borderWidth: 2, borderColor: colors.primary },
  invalid: { borderWidth: 2, borderColor: colors.danger },
}));
