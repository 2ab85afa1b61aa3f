import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { FadeInView } from './FadeInView';
import { Icon } from './Icon';
import { hideToast, useToastStore } from './toasts';
import { useAnnouncement } from './useAnnouncement';
import { useTabBarInsets } from './useTabBarInsets';

const DURATIONS_MS = { success: 2500, error: 5000 };

/** Shows the current toast above the tab bar, a FooterBar or the keyboard. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { contentPadding } = useTabBarInsets();
  const toast = useToastStore((state) => state.toast);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(hideToast, DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  if (!toast) return null;
  return (
    <KeyboardStickyView style={[styles.container, { bottom: contentPadding + spacing.sm }]}>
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
    </KeyboardStickyView>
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
