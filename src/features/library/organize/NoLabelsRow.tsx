import Tag from 'lucide-react-native/icons/tag';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ListRow';

export function NoLabelsRow(): ReactNode {
  return (
    <ListRow
      icon={Tag}
      iconColor="textSecondary"
      title="No labels yet"
      subtitle="Add one, such as “To read” or “Tax”."
    />
  );
}
