import CornerLeftUp from 'lucide-react-native/icons/corner-left-up';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Focus from 'lucide-react-native/icons/focus';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChipRow } from '@/components/ChipRow';
import { InlineNotice } from '@/components/InlineNotice';
import { useAnnouncement } from '@/components/useAnnouncement';
import { formatWarning } from '@/domain/warnings';
import { spacing } from '@/theme/metrics';

import { RuleChip } from './RuleChip';
import { SelectionAction } from './SelectionAction';
import type { Selection } from './useSelection';

export function SelectionControls({ selection }: { selection: Selection }): ReactNode {
  const { rules, target, unmatchedSelectors } = selection;
  const unmatchedRules = rules.filter((rule) => unmatchedSelectors.includes(rule.selector));
  useAnnouncement(target ? `Selected ${target.label}` : undefined);

  return (
    <>
      {unmatchedRules.length > 0 && (
        <InlineNotice
          tone="warning"
          message={formatWarning({ code: 'unmatchedRules', value: unmatchedRules.length })}
        />
      )}
      {rules.length === 0 ? (
        <AppText
          variant="caption"
          color="textSecondary"
          align="center"
          numberOfLines={1}
          style={styles.caption}
        >
          {target?.label ?? 'Tap part of the page'}
        </AppText>
      ) : (
        // A new key returns the row to its start, where the newest rule is.
        <ChipRow key={rules.at(-1)?.selector} style={styles.chips}>
          {[...rules].reverse().map((rule) => (
            <RuleChip
              key={rule.selector}
              rule={rule}
              isUnmatched={unmatchedRules.includes(rule)}
              onRemove={() => selection.removeRule(rule)}
            />
          ))}
        </ChipRow>
      )}
      <View style={styles.actions}>
        <SelectionAction
          icon={Focus}
          label="Keep only"
          variant="tinted"
          disabled={!target}
          onPress={() => selection.addRule('keep')}
        />
        <SelectionAction
          icon={EyeOff}
          label="Hide"
          variant="tinted"
          disabled={!target}
          onPress={() => selection.addRule('hide')}
        />
        <SelectionAction
          icon={CornerLeftUp}
          label="Parent"
          variant="outlined"
          disabled={!target?.hasParent}
          onPress={selection.selectParent}
        />
        <SelectionAction
          icon={Undo2}
          label="Undo"
          variant="outlined"
          disabled={!selection.canUndo}
          onPress={selection.undoChange}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // As high as the chips, so that the page does not move when the first rule is added.
  caption: { paddingVertical: 9 },
  chips: { marginVertical: -spacing.xs },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
