import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { GroupHeading } from '@/components/GroupHeading';
import { playSelectionHaptic } from '@/components/haptics';
import { InlineNotice } from '@/components/InlineNotice';
import { Screen } from '@/components/Screen';
import { NOT_SMALLER_MESSAGE, type CompressionLevel } from '@/domain/compression';
import { compressDocument } from '@/services/tools/compressDocument';
import { spacing } from '@/theme/metrics';

import { CompressionLevelCard } from './CompressionLevelCard';
import { formatSizeReduction } from './formatSizeReduction';
import { STAYS_PROTECTED_MESSAGE } from '../flow/protectionMessages';
import { ToolNavigationBar } from '../flow/ToolNavigationBar';
import type { SingleInputOptionsProps } from '../flow/toolOperation';
import { InputCard } from '../inputs/InputCard';

const LEVELS: CompressionLevel[] = ['low', 'medium', 'high'];

export function CompressOptions({
  input,
  onChooseInput,
  onRun,
}: SingleInputOptionsProps): ReactNode {
  const [level, setLevel] = useState<CompressionLevel>('medium');
  const [isNotSmaller, setIsNotSmaller] = useState(false);

  function selectLevel(newLevel: CompressionLevel): void {
    playSelectionHaptic();
    setLevel(newLevel);
    setIsNotSmaller(false);
  }

  function runCompression(): void {
    onRun(async (services, task) => {
      const { document, originalSizeBytes } = await compressDocument(
        services,
        { input, level },
        task,
      );
      if (document) {
        return {
          type: 'document',
          document,
          notices: [formatSizeReduction(originalSizeBytes, document.sizeBytes)],
        };
      }
      setIsNotSmaller(true);
      AccessibilityInfo.announceForAccessibility(NOT_SMALLER_MESSAGE);
      return { type: 'unchanged' };
    });
  }

  // In the footer, the notice is visible at any scroll position.
  const footer = (
    <FooterBar caption={input.encrypted && !isNotSmaller ? STAYS_PROTECTED_MESSAGE : null}>
      {isNotSmaller && <InlineNotice tone="warning" message={NOT_SMALLER_MESSAGE} />}
      <Button label="Compress" onPress={runCompression} />
    </FooterBar>
  );

  return (
    <Screen isScrollable header={<ToolNavigationBar />} footer={footer}>
      <InputCard input={input} onChange={onChooseInput} />
      <GroupHeading title="Compression level" />
      <View role="radiogroup" aria-label="Compression level" style={styles.levels}>
        {LEVELS.map((option) => (
          <CompressionLevelCard
            key={option}
            level={option}
            isSelected={option === level}
            onPress={() => selectLevel(option)}
          />
        ))}
      </View>
      {!isNotSmaller && (
        <InlineNotice
          message="Your original is kept. If the result is not smaller, no copy is saved."
          style={styles.notice}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  levels: { gap: spacing.md },
  notice: { marginTop: spacing.lg },
});
