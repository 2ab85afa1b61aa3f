import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { GroupHeading } from '@/components/GroupHeading';

import { TextRow } from './TextRow';
import type { LayoutForm } from './useLayoutForm';

interface MetadataSectionProps extends LayoutForm {
  /** The title that is used while the field is empty. */
  defaultTitle: string;
}

export function MetadataSection({
  values,
  changeValues,
  defaultTitle,
}: MetadataSectionProps): ReactNode {
  return (
    <View>
      <GroupHeading title="Document details" />
      <Card>
        <TextRow
          label="Title"
          placeholder={defaultTitle}
          value={values.metaTitle}
          onChangeText={(metaTitle) => changeValues({ metaTitle })}
        />
        <TextRow
          label="Author"
          hasSeparator
          value={values.metaAuthor}
          onChangeText={(metaAuthor) => changeValues({ metaAuthor })}
        />
        <TextRow
          label="Subject"
          hasSeparator
          value={values.metaSubject}
          onChangeText={(metaSubject) => changeValues({ metaSubject })}
        />
      </Card>
    </View>
  );
}
