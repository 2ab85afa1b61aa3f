import Layers from 'lucide-react-native/icons/layers';
import RotateCcwSquare from 'lucide-react-native/icons/rotate-ccw-square';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Scan from 'lucide-react-native/icons/scan';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { DiscardChangesGuard } from '@/components/DiscardChangesGuard';
import { FooterBar } from '@/components/FooterBar';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { showToast } from '@/components/toasts';
import { ToolbarItem } from '@/components/ToolbarItem';
import { formatCount } from '@/domain/formatCount';
import { rotateAndCropPages } from '@/services/tools/rotateAndCropPages';

import { CropCanvas } from './CropCanvas';
import { FULL_PAGE_RECT, isFullPage, type CropRect } from './cropGeometry';
import { PageArrows } from './PageArrows';
import { PageStrip } from './PageStrip';
import {
  IDENTITY_TRANSFORM,
  isIdentityTransform,
  rotateTransform,
  toPageEdits,
  type PageTransform,
} from './pageTransform';
import { FooterToolbar } from '../flow/FooterToolbar';
import { STAYS_PROTECTED_MESSAGE } from '../flow/protectionMessages';
import { ToolNavigationBar } from '../flow/ToolNavigationBar';
import type { SingleInputOptionsProps } from '../flow/toolOperation';
import { useEditHistory } from '../flow/useEditHistory';

/** In a shorter window, the strip of thumbnails would leave too little height for the page. */
const MIN_HEIGHT_FOR_STRIP = 640;

export function RotateCropOptions({ input, isCovered, onRun }: SingleInputOptionsProps): ReactNode {
  const {
    value: transforms,
    canUndo,
    applyEdit,
    undoEdit,
  } = useEditHistory(() => Array.from({ length: input.pageCount }, () => IDENTITY_TRANSFORM));
  const isStripVisible = useWindowDimensions().height >= MIN_HEIGHT_FOR_STRIP;
  const [pageIndex, setPageIndex] = useState(0);
  const transform = transforms[pageIndex] ?? IDENTITY_TRANSFORM;
  const hasChanges = !transforms.every(isIdentityTransform);
  const canApplyToAll = hasChanges && transforms.some((other) => other !== transform);

  function setTransform(newTransform: PageTransform): void {
    applyEdit((current) =>
      current.map((other, index) => (index === pageIndex ? newTransform : other)),
    );
  }

  function setCrop(cropRect: CropRect): void {
    setTransform({ ...transform, cropRect });
  }

  function applyToAllPages(): void {
    applyEdit((current) => current.map(() => transform));
    showToast(`Applied to all ${formatCount(input.pageCount, 'page')}`);
  }

  function saveEdits(): void {
    const edits = toPageEdits(transforms);
    onRun(async (services, task) => ({
      type: 'document',
      document: await rotateAndCropPages(services, { input, edits }, task),
    }));
  }

  const header = (
    <ToolNavigationBar
      subtitle={`Page ${pageIndex + 1} of ${input.pageCount}`}
      trailing={<IconButton icon={Undo2} label="Undo" disabled={!canUndo} onPress={undoEdit} />}
    />
  );
  const selectionProps = { selectedIndex: pageIndex, onSelect: setPageIndex };
  const pageNavigation = isStripVisible ? (
    <PageStrip {...selectionProps} input={input} transforms={transforms} />
  ) : (
    <PageArrows {...selectionProps} pageCount={input.pageCount} />
  );
  const footer = (
    <FooterBar caption={input.encrypted ? STAYS_PROTECTED_MESSAGE : null}>
      <FooterToolbar>
        <ToolbarItem
          icon={RotateCcwSquare}
          label="Rotate left"
          onPress={() => setTransform(rotateTransform(transform, -90))}
        />
        <ToolbarItem
          icon={RotateCwSquare}
          label="Rotate right"
          onPress={() => setTransform(rotateTransform(transform, 90))}
        />
        <ToolbarItem
          icon={Scan}
          label="Reset crop"
          disabled={isFullPage(transform.cropRect)}
          onPress={() => setCrop(FULL_PAGE_RECT)}
        />
        <ToolbarItem
          icon={Layers}
          label="Apply to all"
          disabled={!canApplyToAll}
          onPress={applyToAllPages}
        />
      </FooterToolbar>
      <Button label="Save as new" disabled={!hasChanges} onPress={saveEdits} />
    </FooterBar>
  );

  return (
    <Screen isFullWidth background="canvas" header={header} footer={footer}>
      <CropCanvas
        input={input}
        pageNumber={pageIndex + 1}
        transform={transform}
        onCropChange={setCrop}
      />
      {input.pageCount > 1 && pageNavigation}
      <DiscardChangesGuard
        isEnabled={hasChanges && !isCovered}
        message="Your rotated and cropped pages haven’t been saved."
      />
    </Screen>
  );
}
