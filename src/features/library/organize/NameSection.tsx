import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { GroupHeading } from '@/components/GroupHeading';
import { SkeletonRows } from '@/components/SkeletonRows';
import { TextButton } from '@/components/TextButton';
import { spacing } from '@/theme/metrics';

interface NameSectionProps {
  title: string;
  createLabel: string;
  footnote: string;
  isLoading: boolean;
  onCreate: () => void;
  children: ReactNode;
}

/** The heading, card and footnote around the rows of folders or labels. */
export function NameSection({
  title,
  createLabel,
  footnote,
  isLoading,
  onCreate,
  children,
}: NameSectionProps): ReactNode {
  return (
    <>
      <GroupHeading
        size="large"
        title={title}
        action={<TextButton icon={Plus} label={createLabel} onPress={onCreate} />}
      />
      <Card>{isLoading ? <SkeletonRows shape="list" /> : children}</Card>
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        {footnote}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingVertical: spacing.sm, paddingHorizontal: spacing.xs },
});
