import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FooterBar } from '@/components/FooterBar';
import { InlineNotice } from '@/components/InlineNotice';
import { NavigationBar } from '@/components/NavigationBar';
import { Screen } from '@/components/Screen';
import type { LayoutSettings } from '@/domain/layout';
import type { LayoutError } from '@/domain/layoutValidation';
import type { StampValues } from '@/domain/stamps';
import { contentColumnStyle, spacing } from '@/theme/metrics';

import { PaperDiagram } from './diagram/PaperDiagram';
import { HeaderFooterSection } from './HeaderFooterSection';
import { MarginsSection } from './MarginsSection';
import { MetadataSection } from './MetadataSection';
import { PageContentSection } from './PageContentSection';
import { PaperSection } from './PaperSection';
import { ResetButton } from './ResetButton';
import type { LayoutForm } from './useLayoutForm';
import { WatermarkSection } from './WatermarkSection';

const FIELD_NAMES: Record<LayoutError['field'], string> = {
  widthMm: 'paper width',
  heightMm: 'paper height',
  top: 'top margin',
  right: 'right margin',
  bottom: 'bottom margin',
  left: 'left margin',
  contentWidth: 'left and right margins',
  contentHeight: 'top and bottom margins',
  scale: 'scale',
};

interface LayoutFormScreenProps {
  title: string;
  subtitle: string;
  form: LayoutForm;
  /** What Reset restores. */
  defaultLayout: LayoutSettings;
  stampValues: StampValues;
  notice?: string | null;
  submitLabel: string;
  /** Called only while the form is valid. */
  onSubmit: () => void;
  onBack: () => void;
}

/** The screen that a conversion's layout and the default layout share. */
export function LayoutFormScreen({
  title,
  subtitle,
  form,
  defaultLayout,
  stampValues,
  notice,
  submitLabel,
  onSubmit,
  onBack,
}: LayoutFormScreenProps): ReactNode {
  const [firstError] = form.errors;
  return (
    <Screen
      isScrollable
      isFullWidth
      header={
        <NavigationBar
          title={title}
          subtitle={subtitle}
          onBack={onBack}
          trailing={<ResetButton {...form} defaultLayout={defaultLayout} />}
        />
      }
      footer={
        <FooterBar
          caption={firstError && `Correct the ${FIELD_NAMES[firstError.field]} to continue.`}
        >
          <Button label={submitLabel} disabled={firstError !== undefined} onPress={onSubmit} />
        </FooterBar>
      }
    >
      <PaperDiagram layout={form.lastValidLayout} stampValues={stampValues} />
      <View style={styles.sections}>
        {notice ? <InlineNotice message={notice} style={styles.notice} /> : null}
        <PaperSection {...form} />
        <MarginsSection {...form} />
        <PageContentSection {...form} />
        <HeaderFooterSection {...form} />
        <WatermarkSection {...form} />
        <MetadataSection {...form} defaultTitle={stampValues.title} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { ...contentColumnStyle, paddingHorizontal: spacing.gutter },
  notice: { marginTop: spacing.lg },
});
