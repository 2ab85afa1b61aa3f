import BookOpen from 'lucide-react-native/icons/book-open';
import PanelsTopLeft from 'lucide-react-native/icons/panels-top-left';
import SquareDashedMousePointer from 'lucide-react-native/icons/square-dashed-mouse-pointer';

import type { ConversionMode } from '@/domain/conversionJob';

import type { SegmentOption } from './SegmentedPicker';

export const MODE_LABELS: Record<ConversionMode, string> = {
  original: 'Original',
  article: 'Article',
  select: 'Select',
};

export const MODE_OPTIONS: readonly SegmentOption<ConversionMode>[] = [
  { value: 'original', label: MODE_LABELS.original, icon: PanelsTopLeft },
  { value: 'article', label: MODE_LABELS.article, icon: BookOpen },
  { value: 'select', label: MODE_LABELS.select, icon: SquareDashedMousePointer },
];
