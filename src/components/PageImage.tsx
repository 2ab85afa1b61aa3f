import { Image } from 'expo-image';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/metrics';

import { Icon } from './Icon';

interface PageImageProps {
  /** A blank page is shown while there is no image. */
  uri?: string | null;
  width: number;
  /** Defaults to the proportions of A4. */
  height?: number;
  isSelected?: boolean;
  isLocked?: boolean;
}

export function PageImage({
  uri,
  width,
  height = Math.round(width * Math.SQRT2),
  isSelected = false,
  isLocked = false,
}: PageImageProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[styles.page, isLocked ? styles.lockedPage : styles.paper, { width, height }]}
    >
      {isLocked && <Icon icon={LockKeyhole} size={18} color="textSecondary" />}
      {!isLocked && uri ? (
        // A disk cache would keep the pages of a decrypted document after their files are purged.
        <Image
          source={{ uri }}
          recyclingKey={uri}
          cachePolicy="memory"
          contentFit="cover"
          contentPosition="top left"
          style={styles.image}
        />
      ) : null}
      <View style={[StyleSheet.absoluteFill, styles.outline]} />
      {isSelected && <View style={styles.selectedOutline} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  page: { borderRadius: radii.page, alignItems: 'center', justifyContent: 'center' },
  paper: { backgroundColor: colors.page, boxShadow: shadows.page },
  lockedPage: { backgroundColor: colors.surfaceMuted },
  image: { width: '100%', height: '100%', borderRadius: radii.page },
  outline: { borderRadius: radii.page, borderWidth: 1, borderColor: colors.pageOutline },
  selectedOutline: {
    position: 'absolute',
    inset: -4,
    borderRadius: radii.page + 4,
    borderWidth: 2,
    borderColor: colors.primary,
  },
}));
