import Eraser from 'lucide-react-native/icons/eraser';
import Highlighter from 'lucide-react-native/icons/highlighter';
import PenLine from 'lucide-react-native/icons/pen-line';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useEffect, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FooterBar } from '@/components/FooterBar';
import { ToolbarItem } from '@/components/ToolbarItem';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import { ColorPicker, WidthCycleButton, WidthPicker } from './StrokeOptions';
import { useToolStore } from './toolStore';

const TOOLS = [
  { tool: 'pen', label: 'Pen', icon: PenLine },
  { tool: 'highlighter', label: 'Highlighter', icon: Highlighter },
  { tool: 'note', label: 'Note', icon: StickyNote },
  { tool: 'eraser', label: 'Eraser', icon: Eraser },
] as const;

const TOOL_HINTS = {
  note: 'Tap the page to add a note',
  eraser: 'Tap or drag over a mark to erase it',
};

/** Five colours, the separator and three stroke widths. */
const PEN_OPTIONS_WIDTH = 361;

function ToolOptions(): ReactNode {
  const styles = useStyles();
  const settings = useToolStore();
  const WidthControl =
    useWindowDimensions().width < PEN_OPTIONS_WIDTH ? WidthCycleButton : WidthPicker;
  switch (settings.tool) {
    case 'pen':
      return (
        <>
          <ColorPicker
            value={settings.penColor}
            onChange={(penColor) => useToolStore.setState({ penColor })}
          />
          <View style={styles.separator} />
          <WidthControl
            value={settings.strokeWidth}
            onChange={(strokeWidth) => useToolStore.setState({ strokeWidth })}
          />
        </>
      );
    case 'highlighter':
      return (
        <ColorPicker
          value={settings.highlighterColor}
          onChange={(highlighterColor) => useToolStore.setState({ highlighterColor })}
        />
      );
    default:
      return (
        <AppText variant="caption" color="textSecondary">
          {TOOL_HINTS[settings.tool]}
        </AppText>
      );
  }
}

export function AnnotationToolbar(): ReactNode {
  const styles = useStyles();
  const selectedTool = useToolStore((settings) => settings.tool);

  // The next document must not open with the eraser selected.
  useEffect(() => () => useToolStore.setState({ tool: 'pen' }), []);

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        style={styles.optionBar}
        contentContainerStyle={styles.options}
      >
        <ToolOptions />
      </ScrollView>
      <FooterBar layout="toolbar">
        {TOOLS.map(({ tool, label, icon }) => (
          <ToolbarItem
            key={tool}
            icon={icon}
            label={label}
            isSelected={tool === selectedTool}
            onPress={() => useToolStore.setState({ tool })}
          />
        ))}
      </FooterBar>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Every tool has this row, so that changing tools does not move the page.
  optionBar: {
    flexGrow: 0,
    height: 53,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  options: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  separator: { width: 1, height: 24, marginHorizontal: spacing.xs, backgroundColor: colors.border },
}));
