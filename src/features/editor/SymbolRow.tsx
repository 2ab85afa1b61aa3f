import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { SpringPressable } from '@/components/SpringPressable';
import { createThemedStyles } from '@/theme/createThemedStyles';
import {
  COMPACT_MAX_FONT_SCALE,
  contentColumnStyle,
  MIN_TARGET_SIZE,
  radii,
  spacing,
} from '@/theme/metrics';

const INDENT = '  ';

const SYMBOL_KEYS = [
  { text: INDENT, label: 'Indent' },
  { text: '<', label: 'Less-than sign' },
  { text: '>', label: 'Greater-than sign' },
  { text: '/', label: 'Slash' },
  { text: '=', label: 'Equals sign' },
  { text: '"', label: 'Quotation mark' },
  { text: '{', label: 'Opening brace' },
  { text: '}', label: 'Closing brace' },
];

interface SymbolRowProps {
  bottomInset: number;
  onInsert: (text: string) => void;
}

export function SymbolRow({ bottomInset, onInsert }: SymbolRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <View role="toolbar" aria-label="Symbols" style={styles.keys}>
        {SYMBOL_KEYS.map(({ text, label }) => (
          <SpringPressable
            key={text}
            aria-label={label}
            hitSlop={spacing.xs / 2}
            onPress={() => onInsert(text)}
            style={styles.key}
          >
            {text === INDENT ? (
              <Icon icon={ArrowRightToLine} size={18} />
            ) : (
              <AppText
                variant="code"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={styles.symbol}
              >
                {text}
              </AppText>
            )}
          </SpringPressable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surfaceMuted },
  keys: { ...contentColumnStyle, flexDirection: 'row', gap: spacing.xs, padding: spacing.xs },
  key: {
    flex: 1,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  symbol: { fontSize: 17 },
}));
