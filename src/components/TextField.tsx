import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';
import { FieldOutline } from './FieldOutline';
import { IconButton } from './IconButton';

export interface TextFieldProps extends Omit<AppTextInputProps, 'style'> {
  /** Read by screen readers. The visible label is the heading above the field. */
  label: string;
  error?: string | null;
  trailing?: ReactNode;
  /** Replaces `trailing` with a clear button while the field has text. */
  isClearable?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  trailing,
  isClearable = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = Boolean(error);
  const trailingControl =
    isClearable && inputProps.value ? (
      <IconButton
        icon={X}
        iconSize={20}
        color="textSecondary"
        label="Clear"
        onPress={() => inputProps.onChangeText?.('')}
      />
    ) : (
      trailing
    );

  return (
    <View style={style}>
      <View style={[styles.field, (isFocused || isInvalid) && styles.activeField]}>
        <AppTextInput
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            !trailingControl && styles.inputWithoutControl,
            inputProps.multiline && styles.multilineInput,
          ]}
        />
        {trailingControl}
        <FieldOutline borderRadius={radii.button} isFocused={isFocused} isInvalid={isInvalid} />
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingRight: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  activeField: { backgroundColor: colors.surface },
  input: { flex: 1, minHeight: 52, paddingLeft: 14 },
  inputWithoutControl: { paddingRight: 10 },
  multilineInput: { minHeight: 116, maxHeight: 180, paddingVertical: 14, textAlignVertical: 'top' },
}));
