import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItemInfo } from 'react-native-sortables';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { GroupHeading } from '@/components/GroupHeading';
import { playLongPressHaptic, playSelectionHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import type { ToolInput } from '@/services/tools/toolInput';
import { contentColumnStyle, MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { ToolNavigationBar } from '../flow/ToolNavigationBar';
import { announceMove, getMoveAccessibilityProps } from '../moveAccessibility';
import { moveItem } from '../moveItem';
import { InputRow } from './InputRow';

interface InputListScreenProps {
  inputs: ToolInput[];
  /** The totals shown above the list. */
  summary: string;
  notice: ReactNode;
  footer: ReactNode;
  onChooseInput: () => void;
  onInputsChange: (inputs: ToolInput[]) => void;
}

function getInputKey(input: ToolInput): string {
  return input.uri;
}

/** The options screen of a tool that takes several inputs, which can be added, moved and removed. */
export function InputListScreen({
  inputs,
  summary,
  notice,
  footer,
  onChooseInput,
  onInputsChange,
}: InputListScreenProps): ReactNode {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();

  function moveInput(fromIndex: number, toIndex: number): void {
    onInputsChange(moveItem(inputs, fromIndex, toIndex));
    announceMove(toIndex, inputs.length);
  }

  function renderInput({ item, index }: SortableGridRenderItemInfo<ToolInput>): ReactNode {
    const controls = (
      <>
        <IconButton
          icon={X}
          iconSize={18}
          color="textSecondary"
          label={`Remove ${item.title}`}
          onPress={() => onInputsChange(inputs.filter((input) => input !== item))}
        />
        {inputs.length > 1 && (
          <Sortable.Handle style={styles.handle}>
            <Icon icon={GripVertical} color="textSecondary" />
          </Sortable.Handle>
        )}
      </>
    );
    return (
      <Card>
        <InputRow
          input={item}
          control={controls}
          {...getMoveAccessibilityProps(index, inputs.length, moveInput)}
        />
      </Card>
    );
  }

  return (
    <Screen isFullWidth header={<ToolNavigationBar />} footer={footer}>
      <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <GroupHeading title={summary} caption={inputs.length > 1 ? 'Drag to reorder' : undefined} />
        <Sortable.Grid
          data={inputs}
          keyExtractor={getInputKey}
          renderItem={renderInput}
          rowGap={spacing.sm}
          customHandle
          dragActivationDelay={0}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          enableActiveItemSnap={false}
          overDrag="vertical"
          scrollableRef={scrollViewRef}
          onDragStart={playLongPressHaptic}
          onOrderChange={playSelectionHaptic}
          onDragEnd={({ fromIndex, toIndex }) => moveInput(fromIndex, toIndex)}
        />
        <View style={styles.trailingBlocks}>
          <Button label="Add PDFs" variant="tinted" icon={Plus} onPress={onChooseInput} />
          {notice}
        </View>
      </Animated.ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumnStyle, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  handle: {
    width: MIN_TARGET_SIZE,
    height: 2 * MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  trailingBlocks: { gap: spacing.lg, marginTop: spacing.md },
});
