import { useKeepAwake } from 'expo-keep-awake';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { CenteredPane } from './CenteredPane';
import { PageIllustration } from './PageIllustration';
import { ProgressRing } from './ProgressRing';
import { ProgressStageRow } from './ProgressStageRow';
import { useAnnouncement } from './useAnnouncement';
import { useIsShortWindow } from './useIsShortWindow';

interface ProgressViewProps {
  title: string;
  subtitle?: string;
  /** The label of each stage. Without stages, the ring spins. */
  stages?: readonly string[];
  activeStageIndex?: number;
  /** From 0 to 1. Overrides the fraction that the active stage gives. */
  fraction?: number;
  onCancel?: () => void;
}

/** Fills the body of a `<Screen isFullWidth>`, and keeps the display on while it is mounted. */
export function ProgressView({
  title,
  subtitle,
  stages = [],
  activeStageIndex = 0,
  fraction,
  onCancel,
}: ProgressViewProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const ringSize = isShortWindow ? 104 : 160;
  const stageFraction =
    stages.length > 1 ? Math.min(1, (activeStageIndex + 0.5) / stages.length) : undefined;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(stages[activeStageIndex]);

  return (
    <CenteredPane
      actions={onCancel && <Button label="Cancel" variant="outlined" onPress={onCancel} />}
    >
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuetext={stages[activeStageIndex]}
        style={styles.centered}
      >
        <ProgressRing
          size={ringSize}
          strokeWidth={ringSize / 20}
          fraction={fraction ?? stageFraction}
        />
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <PageIllustration width={ringSize * 0.75} hasBackPages={false} />
        </View>
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText color="textSecondary" align="center" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {stages.length > 0 && (
        <Card>
          {stages.map((label, stageIndex) => (
            <ProgressStageRow
              key={stageIndex}
              label={label}
              stageIndex={stageIndex}
              activeStageIndex={activeStageIndex}
              stageCount={stages.length}
              minHeight={isShortWindow ? 44 : 52}
            />
          ))}
        </Card>
      )}
    </CenteredPane>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  text: { gap: 6 },
});
