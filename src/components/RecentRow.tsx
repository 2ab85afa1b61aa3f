import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { PageImage } from './PageImage';
import { RowFrame } from './RowFrame';

const PAGE_SIZE = { width: 36, height: 51 };

interface RecentRowProps {
  title: string;
  /** Source, pages and date, or the error message of a failed conversion. */
  caption: string;
  thumbnailUri?: string | null;
  isLocked?: boolean;
  /** The conversion succeeded, and its document was deleted later. */
  isDeleted?: boolean;
  isFailed?: boolean;
  failureIcon?: LucideIcon;
  hasSeparator?: boolean;
  onPress?: () => void;
  onRetry?: () => void;
}

export function RecentRow({
  title,
  caption,
  thumbnailUri,
  isLocked,
  isDeleted = false,
  isFailed = false,
  failureIcon = CircleAlert,
  onRetry,
  ...frameProps
}: RecentRowProps): ReactNode {
  const styles = useStyles();
  const leading =
    isFailed || isDeleted ? (
      <View style={[styles.mark, isFailed && styles.failureMark]}>
        <Icon
          icon={isFailed ? failureIcon : Trash2}
          size={18}
          color={isFailed ? 'danger' : 'textSecondary'}
        />
      </View>
    ) : (
      <PageImage uri={thumbnailUri} isLocked={isLocked} {...PAGE_SIZE} />
    );
  const retryButton = onRetry && (
    <Button
      label="Retry"
      aria-label={`Retry ${title}`}
      variant="tinted"
      size="compact"
      onPress={onRetry}
      style={styles.retryButton}
    />
  );

  return (
    <RowFrame {...frameProps} minHeight={68} leading={leading} control={retryButton}>
      <View style={styles.text}>
        <AppText
          variant="strong"
          color={isDeleted ? 'textSecondary' : 'text'}
          align="left"
          numberOfLines={1}
        >
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={isFailed ? 'danger' : 'textSecondary'}
          numberOfLines={isFailed ? undefined : 2}
        >
          {caption}
        </AppText>
      </View>
    </RowFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  text: { flex: 1, gap: 2, paddingVertical: spacing.xs },
  mark: {
    ...PAGE_SIZE,
    borderRadius: radii.page,
    backgroundColor: colors.surfaceMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  failureMark: { backgroundColor: colors.dangerTint },
  retryButton: { marginLeft: spacing.xs, marginRight: spacing.md },
}));
