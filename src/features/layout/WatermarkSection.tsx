import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { GroupHeading } from '@/components/GroupHeading';
import { Slider } from '@/components/Slider';

import { FormRow } from './FormRow';
import { TextRow } from './TextRow';
import type { LayoutForm } from './useLayoutForm';

export function WatermarkSection({ values, changeValues }: LayoutForm): ReactNode {
  return (
    <View>
      <GroupHeading title="Watermark" />
      <Card>
        <TextRow
          label="Text"
          aria-label="Watermark text"
          value={values.watermarkText}
          onChangeText={(watermarkText) => changeValues({ watermarkText })}
        />
        <FormRow label="Opacity" hasSeparator>
          <Slider
            label="Watermark opacity"
            unit="%"
            minimum={0}
            maximum={100}
            step={5}
            value={Math.round(values.watermarkOpacity * 100)}
            onChange={(percent) => changeValues({ watermarkOpacity: percent / 100 })}
          />
        </FormRow>
        <FormRow label="Angle" hasSeparator>
          <Slider
            label="Watermark angle"
            unit="°"
            minimum={-90}
            maximum={90}
            step={5}
            value={values.watermarkAngle}
            onChange={(watermarkAngle) => changeValues({ watermarkAngle })}
          />
        </FormRow>
      </Card>
    </View>
  );
}
