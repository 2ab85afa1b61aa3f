import { FlashList } from '@shopify/flash-list';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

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

/** react-native-sortables mounts every row, so a longer list is virtualized and cannot be dragged. */
const MAX_DRAGGABLE_INPUT_COUNT = 50;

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
  const isVirtualized = inputs.length > MAX_DRAGGABLE_INPUT_COUNT;
  const isDraggable = inputs.length > 1 && !isVirtualized;

  function moveInput(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
    onInputsChange(moveItem(inputs, fromIndex, toIndex));
    announceMove(toIndex, inputs.length);
  }

  function renderInput({ item, index }: { item: ToolInput; index: number }): ReactElement {
    const controls = (
      <>
        <IconButton
          icon={X}
          iconSize={18}
          color="textSecondary"
          label={`Remove ${item.title}`}
          onPress={() => onInputsChange(inputs.filter((input) => input !== item))}
        />
        {isDraggable && (
          <Sortable.Handle style={styles.handle}>
            <Icon icon={GripVertical} color="textSecondary" />
          </Sortable.Handle>
        )}
      </>
    );
    return (
      <Card style={styles.card}>
        <InputRow
          input={item}
          control={controls}
          {...getMoveAccessibilityProps(index, inputs.length, moveInput)}
        />
      </Card>
    );
  }

  const listProps = { data: inputs, keyExtractor: getInputKey, renderItem: renderInput };
  const listHeader = (
    <GroupHeading title={summary} caption={isDraggable ? 'Drag to reorder' : undefined} />
  );
  const listFooter = (
    <View style={styles.listFooter}>
      <Button label="Add PDFs" variant="tinted" icon={Plus} onPress={onChooseInput} />
      {notice}
    </View>
  );

  return (
    <Screen
      isFullWidth
      header={<ToolNavigationBar />}
      footer={footer}
      contentStyle={contentColumnStyle}
    >
      {isVirtualized ? (
        <FlashList
          {...listProps}
          ListHeaderComponent={listHeader}
          ListFooterComponent={listFooter}
          contentContainerStyle={styles.listContent}
        />
      ) : (
        <Animated.ScrollView ref={scrollViewRef} contentContainerStyle={styles.listContent}>
          {listHeader}
          <Sortable.Grid
            {...listProps}
            customHandle
            dragActivationDelay={0}
            dragActivationFailOffset={MIN_TARGET_SIZE}
            activeItemScale={1.02}
            inactiveItemOpacity={1}
            enableActiveItemSnap={false}
            overDrag="vertical"
            scrollableRef={scrollViewRef}
            onDragStart={playLongPressHaptic}
            onOrderChange={playSelectionHaptic}
            onDragEnd={({ fromIndex, toIndex }) => moveInput(fromIndex, toIndex)}
          />
          {listFooter}
        </Animated.ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  listFooter: { gap: spacing.lg, marginTop: spacing.xs },
  card: { marginBottom: spacing.sm },
  handle: {
    width: MIN_TARGET_SIZE,
    height: 2 * MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
