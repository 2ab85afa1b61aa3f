import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { FadeInView } from './FadeInView';
import { Icon } from './Icon';
import { hideToast, useToastStore } from './toasts';
import { useAnnouncement } from './useAnnouncement';

const DURATIONS_MS = { success: 2500, error: 5000 };

/** Shows the current toast at the top, where neither the keyboard nor a sheet covers it. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.container, { top: insets.top + spacing.sm }]}>
      <FadeInView key={toast.message} role="alert" style={styles.toast}>
        <Icon
          icon={toast.tone === 'error' ? CircleAlert : CircleCheck}
          size={18}
          color="onOverlay"
        />
        <AppText variant="rowTitle" color="onOverlay" style={styles.message}>
          {toast.message}
        </AppText>
      </FadeInView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.overlay,
    boxShadow: shadows.floating,
  },
  message: { flexShrink: 1 },
}));
