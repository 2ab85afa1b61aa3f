import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { InlineNotice } from '@/components/InlineNotice';
import { useAnnouncement } from '@/components/useAnnouncement';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { contentColumnStyle, spacing } from '@/theme/metrics';

export function ViewerNotices({ notices }: { notices: string[] }): ReactNode {
  const styles = useStyles();
  const [dismissedNotices, setDismissedNotices] = useState<string[]>([]);
  const visibleNotices = notices.filter((notice) => !dismissedNotices.includes(notice));
  useAnnouncement(notices.join(' '));
  if (visibleNotices.length === 0) return null;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.container}
      contentContainerStyle={styles.content}
    >
      {visibleNotices.map((notice) => (
        <InlineNotice
          key={notice}
          message={notice}
          action={
            <IconButton
              icon={X}
              iconSize={18}
              color="textSecondary"
              label="Dismiss notice"
              onPress={() => setDismissedNotices([...dismissedNotices, notice])}
              style={styles.dismissButton}
            />
          }
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 0,
    maxHeight: '40%',
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  content: { ...contentColumnStyle, gap: spacing.sm, padding: spacing.md },
  dismissButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
}));
