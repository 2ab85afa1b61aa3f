import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TARGET_SIZE, radii, spacing } from '@/theme/metrics';

import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  label?: string;
  /** `surface` in a TabHeader, `surfaceMuted` in a ModalSheet. */
  background?: 'surface' | 'surfaceMuted';
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  label = 'Search',
  background = 'surface',
  style,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.field, styles[background], style]}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <AppTextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        variant="body"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          iconSize={18}
          color="textSecondary"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
  },
  surface: { backgroundColor: colors.surface },
  surfaceMuted: { backgroundColor: colors.surfaceMuted },
  input: { flex: 1, minHeight: MIN_TARGET_SIZE, paddingHorizontal: spacing.sm },
}));
