import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { GroupHeading } from '@/components/GroupHeading';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { Slider } from '@/components/Slider';
import { SwitchRow } from '@/components/SwitchRow';
import { LAYOUT_LIMITS } from '@/domain/layoutValidation';

import { FormRow } from './FormRow';
import type { LayoutForm } from './useLayoutForm';

const IMAGE_DPI_OPTIONS = ([72, 150, 300] as const).map((value) => ({
  value,
  label: `${value} dpi`,
}));

export function PageContentSection({ values, changeValues }: LayoutForm): ReactNode {
  return (
    <View>
      <GroupHeading title="Page content" />
      <Card>
        <FormRow label="Scale">
          <Slider
            label="Scale"
            unit="%"
            {...LAYOUT_LIMITS.scale}
            step={5}
            value={values.scale}
            onChange={(scale) => changeValues({ scale })}
          />
        </FormRow>
        <FormRow label="Images" hasSegments hasSeparator>
          <SegmentedPicker
            label="Image resolution"
            options={IMAGE_DPI_OPTIONS}
            value={values.imageDpi}
            onChange={(imageDpi) => changeValues({ imageDpi })}
          />
        </FormRow>
        <SwitchRow
          title="Backgrounds"
          hasSeparator
          value={values.backgrounds}
          onChange={(backgrounds) => changeValues({ backgrounds })}
        />
        <SwitchRow
          title="Fixed elements"
          hasSeparator
          value={values.fixedElements}
          onChange={(fixedElements) => changeValues({ fixedElements })}
        />
      </Card>
    </View>
  );
}
