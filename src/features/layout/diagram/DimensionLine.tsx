import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatMillimeters } from '@/domain/formatLayout';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

interface DimensionLineProps {
  direction: 'row' | 'column';
  lengthMm: number;
  style: StyleProp<ViewStyle>;
}

export function DimensionLine({ direction, lengthMm, style }: DimensionLineProps): ReactNode {
  const styles = useStyles();
  const tick = <View style={styles[`${direction}Tick`]} />;
  const line = <View style={styles[`${direction}Line`]} />;
  return (
    <View style={[styles.container, { flexDirection: direction }, style]}>
      {tick}
      {line}
      <AppText
        variant="small"
        color="textSecondary"
        align="center"
        allowFontScaling={false}
        style={styles[`${direction}Label`]}
      >
        {`${formatMillimeters(lengthMm)} mm`}
      </AppText>
      {line}
      {tick}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  rowTick: { width: 1, height: 8, backgroundColor: colors.borderStrong },
  rowLine: { flex: 1, height: 1, backgroundColor: colors.borderStrong },
  rowLabel: { minWidth: 68 },
  columnTick: { width: 8, height: 1, backgroundColor: colors.borderStrong },
  columnLine: { flex: 1, width: 1, backgroundColor: colors.borderStrong },
  columnLabel: { marginVertical: spacing.xs },
}));
