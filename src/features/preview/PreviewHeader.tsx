import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Lock from 'lucide-react-native/icons/lock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { MODE_OPTIONS } from '@/components/modeOptions';
import { NavigationBar } from '@/components/NavigationBar';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import type { ConversionMode } from '@/domain/conversionJob';
import { contentColumnStyle, spacing } from '@/theme/metrics';

interface PreviewHeaderProps {
  sourceName: string;
  isSecure?: boolean;
  modePicker?: { value: ConversionMode; onChange: (mode: ConversionMode) => void };
  onBack: () => void;
  /** Shows "Close", for when "Back" returns to the previous page instead of leaving. */
  onClose?: () => void;
  onReload?: () => void;
}

export function PreviewHeader({
  sourceName,
  isSecure = false,
  modePicker,
  onBack,
  onClose,
  onReload,
}: PreviewHeaderProps): ReactNode {
  return (
    <NavigationBar
      title="Preview"
      subtitle={sourceName}
      subtitleIcon={isSecure ? Lock : undefined}
      leading={
        <>
          <IconButton icon={ChevronLeft} iconSize={24} label="Back" onPress={onBack} />
          {onClose && <IconButton icon={X} label="Close" onPress={onClose} />}
        </>
      }
      trailing={onReload && <IconButton icon={RotateCw} label="Reload" onPress={onReload} />}
    >
      {modePicker && (
        <View style={styles.modePicker}>
          <SegmentedPicker label="Mode" options={MODE_OPTIONS} {...modePicker} />
        </View>
      )}
    </NavigationBar>
  );
}

const styles = StyleSheet.create({
  modePicker: {
    ...contentColumnStyle,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
});
