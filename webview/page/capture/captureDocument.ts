import type { PageRequests, PageResults } from '@/bridge/page/pageApi';
import { MAX_CAPTURE_LENGTH, MAX_ELEMENT_COUNT } from '@/domain/capture';
import type { SelectionRule } from '@/domain/conversionJob';
import { AppError } from '@/domain/errors';

import { describeDocument } from './describeDocument';
import { getFrameDocument, listElements } from './listElements';
import { planSelection } from '../selection/planSelection';
import { suspendSelectionPreview } from '../selection/selectionPreview';
import { finishAnimations, readScriptAnimationStyles } from './loading/animations';
import { isResponsiveImage, loadLazyElements } from './loading/loadLazyElements';
import { isScrolled, saveScrollPositions } from './loading/scrollPositions';
import { scrollThroughPage, type ScrollResult } from './loading/scrollThroughPage';
import { waitForFrame, waitForIdle } from './loading/waitForIdle';
import { waitForPageLoad } from './loading/waitForPageLoad';
import { widenViewport } from './loading/widenViewport';
import { getLastChangeTime } from './monitor/contentChanges';
import { isMonitoringComplete } from './monitor/installMonitors';
import { isResizeObserved } from './monitor/viewportListeners';
import { createPageSerializer } from './serializePage';
import { startTransfer } from './transfers';
import { createListOverrides } from './transforms/writeVirtualizedRows';
import { createMarkup, serializeDocument } from '../../dom/serializeHtml';

/** The progress at the start and at the end of scrolling. */
const SCROLL_START_FRACTION = 0.2;
const SCROLL_END_FRACTION = 0.9;

type CaptureResult = PageResults['captureDocument'];

interface CaptureTask {
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

function assertWithinLimit(name: string, value: number, limit: number): void {
  if (value > limit) throw new AppError('snapshotTooLarge', `${name} ${value} exceeds ${limit}`);
}

/** The engine lays CSS out again, so only scripts and `srcset` need the wider viewport. */
function dependsOnViewport(elements: Element[]): boolean {
  if (!isMonitoringComplete() || isResizeObserved()) return true;
  return elements.some((element) => isResponsiveImage(element) || getFrameDocument(element));
}

async function loadDeferredContent(
  elements: Element[],
  { signal, onProgress }: CaptureTask,
): Promise<ScrollResult> {
  const startTime = performance.now();
  onProgress(SCROLL_START_FRACTION);
  const scrollResult = await scrollThroughPage(elements, {
    serializeRow: (row) => createMarkup(row, createPageSerializer()),
    signal,
    onProgress: (fraction) =>
      onProgress(SCROLL_START_FRACTION + fraction * (SCROLL_END_FRACTION - SCROLL_START_FRACTION)),
  });
  await loadLazyElements(getLastChangeTime() < startTime ? elements : listElements(), signal);
  return scrollResult;
}

function serializeCapture(
  selectionRules: SelectionRule[],
  scrollResult: ScrollResult,
): CaptureResult {
  const { revealedStyles, virtualizedLists, truncatedScreenCount } = scrollResult;
  finishAnimations();
  const { excludedNodes, styleOverrides, unmatchedRules } = planSelection(selectionRules);
  const serializer = createPageSerializer({
    excludedNodes,
    virtualizedLists,
    styleOverrides: [
      readScriptAnimationStyles(),
      revealedStyles,
      createListOverrides(virtualizedLists),
      styleOverrides,
    ],
  });
  const html = serializeDocument(document, serializer);
  assertWithinLimit('html.length', html.length, MAX_CAPTURE_LENGTH);

  return {
    html: startTransfer(html),
    ...describeDocument(),
    unmatchedRuleCount: unmatchedRules.length,
    truncatedScreenCount,
  };
}

/** Loads the page's deferred content at about paper width, serializes it, and restores the page. */
export async function captureDocument(
  { viewportWidthPx, selectionRules }: PageRequests['captureDocument'],
  task: CaptureTask,
): Promise<CaptureResult> {
  const { signal } = task;
  assertWithinLimit('elementCount', document.getElementsByTagName('*').length, MAX_ELEMENT_COUNT);
  await waitForPageLoad(signal);

  const elements = listElements();
  const restoreScrollPositions = saveScrollPositions(elements.filter(isScrolled));
  const restoreSelectionPreview = suspendSelectionPreview();
  const restoreViewport = dependsOnViewport(elements) ? widenViewport(viewportWidthPx) : null;
  try {
    if (restoreViewport) {
      const minStartTime = performance.now();
      await waitForFrame();
      await waitForIdle({ minStartTime, signal });
    }
    const scrollResult = await loadDeferredContent(
      restoreViewport ? listElements() : elements,
      task,
    );
    return serializeCapture(selectionRules, scrollResult);
  } finally {
    restoreSelectionPreview();
    await restoreViewport?.();
    restoreScrollPositions();
  }
}
