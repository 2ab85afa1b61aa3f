import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { GroupHeading } from '@/components/GroupHeading';
import { KEYBOARD_OFFSET_WITH_FOOTER, Screen } from '@/components/Screen';
import { SpringPressable } from '@/components/SpringPressable';
import {
  listAllPageNumbers,
  listPageNumbers,
  validatePageRanges,
  type PageRange,
} from '@/domain/pageRanges';
import type { ToolInput } from '@/services/tools/toolInput';
import { contentColumnStyle, MAX_CONTENT_WIDTH, spacing } from '@/theme/metrics';

import { PageRangeField, type RangePreset } from './PageRangeField';
import { PageThumbnail } from './PageThumbnail';
import { togglePage } from './rangeText';
import { useGridLayout } from './useGridLayout';
import { ToolNavigationBar } from '../flow/ToolNavigationBar';
import { InputCard } from '../inputs/InputCard';

const GRID_SPACING = { preferredPageWidth: 58, columnGap: 16, rowGap: 16 };

export interface PageSelection {
  ranges: PageRange[];
  pageNumbers: number[];
}

interface PageSelectionScreenProps {
  input: ToolInput;
  /** Controls between the document and the range field. */
  children?: ReactNode;
  /** Shown between the range field and the pages. */
  notice?: ReactNode;
  preset: RangePreset;
  initialText?: string;
  submitLabel: string;
  /** Returns the caption above the button for a valid selection. */
  describeOutput: (selection: PageSelection) => string;
  onChooseInput: () => void;
  onSubmit: (selection: PageSelection) => void;
}

function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET_WITH_FOOTER} />;
}

/** An options screen in which pages are chosen by typing ranges or by tapping thumbnails. */
export function PageSelectionScreen({
  input,
  children,
  notice,
  preset,
  initialText = '',
  submitLabel,
  describeOutput,
  onChooseInput,
  onSubmit,
}: PageSelectionScreenProps): ReactNode {
  const { pageCount } = input;
  const { columnCount, pageSize, rowPitch } = useGridLayout(input, GRID_SPACING, MAX_CONTENT_WIDTH);
  const allPageNumbers = useMemo(() => listAllPageNumbers(pageCount), [pageCount]);
  const [text, setText] = useState(initialText);
  const { ranges, error } = validatePageRanges(text, pageCount);
  const selection = { ranges, pageNumbers: listPageNumbers(ranges) };
  const isValid = error === null && ranges.length > 0;
  const instruction = error
    ? 'Correct the page ranges to continue.'
    : 'Type a range or tap pages to continue.';

  function renderPage({ item: pageNumber }: ListRenderItemInfo<number>): ReactElement {
    const isSelected = selection.pageNumbers.includes(pageNumber);
    return (
      <SpringPressable
        role="checkbox"
        aria-label={`Page ${pageNumber}`}
        aria-checked={isSelected}
        onPress={() => setText(togglePage(ranges, pageNumber))}
        style={[styles.cell, { height: rowPitch }]}
      >
        <PageThumbnail
          input={input}
          pageNumber={pageNumber}
          size={pageSize}
          isSelected={isSelected}
        />
      </SpringPressable>
    );
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <InputCard input={input} onChange={onChooseInput} />
      {children}
      <PageRangeField text={text} pageCount={pageCount} preset={preset} onChangeText={setText} />
      {Boolean(notice) && <View style={styles.notice}>{notice}</View>}
      <GroupHeading
        title="Tap to select"
        caption={`${selection.pageNumbers.length} of ${pageCount} selected`}
      />
    </View>
  );
  const footer = (
    <FooterBar caption={isValid ? describeOutput(selection) : instruction}>
      <Button label={submitLabel} disabled={!isValid} onPress={() => onSubmit(selection)} />
    </FooterBar>
  );

  return (
    <Screen
      isFullWidth
      header={<ToolNavigationBar />}
      footer={footer}
      contentStyle={contentColumnStyle}
    >
      <FlashList
        data={allPageNumbers}
        numColumns={columnCount}
        drawDistance={rowPitch}
        renderItem={renderPage}
        renderScrollComponent={renderScrollView}
        ListHeaderComponent={listHeader}
        // The default would scroll the field away when its error message changes the header's height.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.listContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContent: { paddingHorizontal: spacing.gutter - GRID_SPACING.columnGap / 2 },
  listHeader: { paddingHorizontal: GRID_SPACING.columnGap / 2 },
  notice: { marginTop: spacing.lg },
  cell: { paddingTop: spacing.xs },
});
