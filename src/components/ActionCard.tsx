import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { SpringPressable } from './SpringPressable';

interface ActionCardProps {
  icon: LucideIcon;
  title: string;
  /** Without a caption the card is the shorter, centred one for three columns. */
  caption?: string;
  tone?: Tone;
  onPress: () => void;
}

/** Takes an equal share of the row that holds it. */
export function ActionCard({ icon, title, caption, tone, onPress }: ActionCardProps): ReactNode {
  const isCentered = caption === undefined;
  return (
    <SpringPressable
      aria-label={title}
      accessibilityHint={caption}
      onPress={() => onPress()}
      style={styles.pressable}
    >
      <Card isPadded={!isCentered} style={isCentered ? styles.centeredCard : styles.card}>
        <IconBadge icon={icon} tone={tone} />
        <AppText variant="strong" align={isCentered ? 'center' : undefined} style={styles.title}>
          {title}
        </AppText>
        {!isCentered && (
          <AppText variant="caption" color="textSecondary">
            {caption}
          </AppText>
        )}
      </Card>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  pressable: { flex: 1 },
  card: { flexGrow: 1, minHeight: 120 },
  centeredCard: {
    flexGrow: 1,
    minHeight: 100,
    alignItems: 'center',
    paddingVertical: 14,
    paddingHorizontal: spacing.xs,
  },
  title: { marginTop: 10 },
});
