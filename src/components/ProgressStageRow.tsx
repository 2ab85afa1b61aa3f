import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { ProgressRing } from './ProgressRing';
import { RowFrame } from './RowFrame';

const MARK_SIZE = 24;

interface ProgressStageRowProps {
  label: string;
  stageIndex: number;
  activeStageIndex: number;
  stageCount: number;
  minHeight: number;
}

export function ProgressStageRow({
  label,
  stageIndex,
  activeStageIndex,
  stageCount,
  minHeight,
}: ProgressStageRowProps): ReactNode {
  const styles = useStyles();
  const isDone = stageIndex < activeStageIndex;
  const isActive = stageIndex === activeStageIndex;
  const mark = isActive ? (
    <ProgressRing size={MARK_SIZE} strokeWidth={2.5} />
  ) : (
    <View style={[styles.mark, isDone ? styles.doneMark : styles.pendingMark]}>
      {isDone && <Icon icon={Check} size={16} color="success" />}
    </View>
  );

  return (
    <RowFrame minHeight={minHeight} hasSeparator={stageIndex > 0} leading={mark}>
      <AppText
        variant={isActive ? 'strong' : 'body'}
        color={isDone || isActive ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </AppText>
      {isActive && stageCount > 1 && (
        <AppText
          variant="caption"
          color="textSecondary"
        >{`Step ${stageIndex + 1} of ${stageCount}`}</AppText>
      )}
    </RowFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: MARK_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  doneMark: { backgroundColor: colors.successTint },
  pendingMark: { borderWidth: 2, borderColor: colors.border },
  label: { flex: 1 },
}));
