import type { LucideIcon } from 'lucide-react-native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Crop from 'lucide-react-native/icons/crop';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import Shrink from 'lucide-react-native/icons/shrink';

import type { ToolId } from '@/domain/routes';
import type { Tone } from '@/theme/colors';

interface ToolDescription {
  title: string;
  caption?: string;
  icon: LucideIcon;
  tone: Tone;
  /** The title of the sheet in which the input documents are chosen. */
  chooserTitle: string;
  progressTitle: string;
  failureTitle: string;
  /** Set for a tool that takes several documents. */
  minDocumentCount?: number;
}

export const TOOLS: Record<ToolId, ToolDescription> = {
  merge: {
    title: 'Merge',
    caption: 'Join PDFs into one',
    icon: Merge,
    tone: 'primary',
    chooserTitle: 'Choose PDFs to merge',
    progressTitle: 'Merging your PDFs',
    failureTitle: 'Couldn’t merge these PDFs',
    minDocumentCount: 2,
  },
  split: {
    title: 'Split/Extract',
    caption: 'By range or by page',
    icon: Scissors,
    tone: 'primary',
    chooserTitle: 'Choose a PDF to split',
    progressTitle: 'Copying your pages',
    failureTitle: 'Couldn’t copy these pages',
  },
  reorder: {
    title: 'Reorder',
    caption: 'Move or delete pages',
    icon: ArrowUpDown,
    tone: 'primary',
    chooserTitle: 'Choose a PDF to reorder',
    progressTitle: 'Reordering your pages',
    failureTitle: 'Couldn’t save the new order',
  },
  rotateCrop: {
    title: 'Rotate/Crop',
    caption: 'Turn or trim pages',
    icon: Crop,
    tone: 'primary',
    chooserTitle: 'Choose a PDF to edit',
    progressTitle: 'Applying your changes',
    failureTitle: 'Couldn’t save your changes',
  },
  compress: {
    title: 'Compress',
    caption: 'Make the file smaller',
    icon: Shrink,
    tone: 'success',
    chooserTitle: 'Choose a PDF to compress',
    progressTitle: 'Compressing your PDF',
    failureTitle: 'Couldn’t compress this PDF',
  },
  protect: {
    title: 'Protect',
    caption: 'Add a password',
    icon: LockKeyhole,
    tone: 'success',
    chooserTitle: 'Choose a PDF to protect',
    progressTitle: 'Protecting your PDF',
    failureTitle: 'Couldn’t protect this PDF',
  },
  exportText: {
    title: 'Export text',
    icon: FileText,
    tone: 'warning',
    chooserTitle: 'Choose a PDF to export',
    progressTitle: 'Reading the text',
    failureTitle: 'Couldn’t export the text',
  },
  exportPng: {
    title: 'Export PNG',
    icon: Image,
    tone: 'warning',
    chooserTitle: 'Choose a PDF to export',
    progressTitle: 'Creating your images',
    failureTitle: 'Couldn’t create the images',
  },
  zip: {
    title: 'Make ZIP',
    icon: FileArchive,
    tone: 'warning',
    chooserTitle: 'Choose PDFs for the ZIP',
    progressTitle: 'Making your ZIP',
    failureTitle: 'Couldn’t make the ZIP',
    minDocumentCount: 1,
  },
};

export function acceptsMultipleInputs(toolId: ToolId): boolean {
  return TOOLS[toolId].minDocumentCount !== undefined;
}
