import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { GroupHeading } from '@/components/GroupHeading';
import { SegmentedPicker, type SegmentOption } from '@/components/SegmentedPicker';
import type { Numbering } from '@/domain/layout';

import { FormNote } from './FormNote';
import { FormRow } from './FormRow';
import { TextRow } from './TextRow';
import type { LayoutForm } from './useLayoutForm';

const NUMBERING_OPTIONS: readonly SegmentOption<Numbering>[] = [
  { value: 'none', label: 'None' },
  { value: 'n', label: '3' },
  { value: 'n / total', label: '3 / 12' },
];

export function HeaderFooterSection({ values, changeValues }: LayoutForm): ReactNode {
  return (
    <View>
      <GroupHeading title="Header and footer" />
      <Card>
        <TextRow
          label="Header"
          value={values.headerText}
          onChangeText={(headerText) => changeValues({ headerText })}
        />
        <TextRow
          label="Footer"
          hasSeparator
          value={values.footerText}
          onChangeText={(footerText) => changeValues({ footerText })}
        />
        <FormRow label="Page numbers" hasSegments hasSeparator>
          <SegmentedPicker
            label="Page numbers"
            options={NUMBERING_OPTIONS}
            value={values.numbering}
            onChange={(numbering) => changeValues({ numbering })}
          />
        </FormRow>
      </Card>
      <FormNote text="{title}, {url} and {date} are filled in for you." />
    </View>
  );
}
