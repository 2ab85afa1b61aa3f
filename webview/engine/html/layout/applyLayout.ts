import type { ColorScheme } from '@/domain/capture';
import type { LayoutSettings } from '@/domain/layout';
import { getPrintSize, type SizePx } from '@/domain/pageGeometry';

import { allowPageBreaks } from './allowPageBreaks';
import { preserveDarkCanvas, removeBackgrounds } from './backgrounds';
import { createBoxTree, listBoxes, type Box } from './boxes';
import { closeDropDowns } from './closeDropDowns';
import { expandScrollContainers } from './expandScrollContainers';
import { expandTextFields } from './expandTextFields';
import { clipPageOverflow, fitToWidth } from './fitToWidth';
import { keepTextSelectable } from './keepTextSelectable';
import type { MeasuringFrame } from './MeasuringFrame';
import { reflowTiles } from './reflowTiles';
import { releaseMainContent } from './releaseMainContent';
import { removeBlankPages } from './removeBlankPages';
import { resolveFixedBoxes } from './resolveFixedBoxes';
import { resolveStickyBoxes } from './resolveStickyBoxes';

/** Fits the frame's document to paper. Returns the page box to print at, and what will be printed. */
export function applyLayout(
  frame: MeasuringFrame,
  layout: LayoutSettings,
  colorScheme: ColorScheme,
): { printSize: SizePx; boxes: Box[] } {
  let printSize = getPrintSize(layout);
  const root = createBoxTree(frame.document);

  preserveDarkCanvas(root, colorScheme);
  closeDropDowns(root);
  releaseMainContent(root);
  resolveFixedBoxes(root, printSize, layout.fixedElements);
  resolveStickyBoxes(root, layout.fixedElements);
  expandTextFields(root);
  fitToWidth(root, Math.floor(printSize.widthPx), (widthPx) => {
    printSize = getPrintSize(layout, widthPx);
    frame.setSize(printSize);
  });
  reflowTiles(root);
  expandScrollContainers(root, printSize);
  clipPageOverflow(root, printSize.widthPx);
  keepTextSelectable(root);
  allowPageBreaks(root, printSize);
  if (!layout.backgrounds) removeBackgrounds(root);
  removeBlankPages(root, printSize);
  return { printSize, boxes: listBoxes(root) };
}
