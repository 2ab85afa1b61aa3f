import { useState, type ReactNode } from 'react';
import { Pressable, View, type AccessibilityProps } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

interface RowFrameProps extends AccessibilityProps {
  minHeight: number;
  leading?: ReactNode;
  children: ReactNode;
  /** Rendered beside the pressable area, because a screen reader cannot reach a nested control. */
  control?: ReactNode;
  hasSeparator?: boolean;
  isHighlighted?: boolean;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

/** The geometry, separator and pressed state that ListRow, DocumentRow and RecentRow share. */
export function RowFrame({
  minHeight,
  leading,
  children,
  control,
  hasSeparator = false,
  isHighlighted = false,
  disabled,
  onPress,
  onLongPress,
  ...accessibilityProps
}: RowFrameProps): ReactNode {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const separator = hasSeparator && <View style={styles.separator} />;
  const content = (
    <>
      {leading}
      <View style={[styles.body, { minHeight }, !control && styles.bodyWithoutControl]}>
        {separator}
        {children}
      </View>
    </>
  );

  return (
    <View style={[styles.row, isHighlighted && styles.highlighted, isPressed && styles.pressed]}>
      {onPress ? (
        <Pressable
          {...accessibilityProps}
          role={accessibilityProps.role ?? 'button'}
          disabled={disabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          onPressIn={() => setIsPressed(true)}
          onPressOut={() => setIsPressed(false)}
          style={styles.main}
        >
          {content}
        </Pressable>
      ) : (
        <View {...accessibilityProps} style={styles.main}>
          {content}
        </View>
      )}
      {Boolean(control) && (
        <View style={styles.control}>
          {separator}
          {control}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  highlighted: { backgroundColor: colors.primaryTint },
  pressed: { backgroundColor: colors.surfaceMuted },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg - 1,
  },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  bodyWithoutControl: { paddingRight: spacing.lg - 1 },
  control: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  separator: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));
