import { listFlatAncestors } from '../../../dom/elements';
import type { ElementMarkup } from '../../../dom/serializeHtml';
import { listElements } from '../listElements';
import { finishAnimations } from './animations';
import { findScrollers, isRootScroller } from './findScrollers';
import { RevealRecorder } from './RevealRecorder';
import { RowRecorder, type VirtualizedLists } from './RowRecorder';
import { saveScrollPositions, scrollInstantly } from './scrollPositions';
import { waitForIdle } from './waitForIdle';
import { getLastChangeTime } from '../monitor/contentChanges';

/** Steps overlap, because observers often wait until an element is well inside the viewport. */
const STEP_VIEWPORT_FRACTION = 0.8;
const STEP_TIMEOUT_MS = 2000;

/** A feed is endless if it still grows after it has loaded more content this many times. */
const MAX_FEED_GROWTH_COUNT = 10;

/** Smaller growth is a lazy image taking its size, or a list correcting an estimated row height. */
const MIN_FEED_GROWTH_PX = 150;

/** The limit on scrolling all containers together. */
const TOTAL_TIMEOUT_MS = 40_000;

interface ScrollOptions {
  serializeRow: (row: Element) => ElementMarkup;
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

interface ScrollSession extends ScrollOptions {
  deadline: number;
  revealRecorder: RevealRecorder;
}

export interface ScrollResult {
  revealedStyles: Map<Element, string>;
  virtualizedLists: VirtualizedLists;
  /** The number of screens after which a limit stopped the scrolling, or null. */
  truncatedScreenCount: number | null;
}

async function scrollAndSettle(scroller: Element, top: number, signal: AbortSignal): Promise<void> {
  const minStartTime = performance.now();
  scrollInstantly(scroller, { top });
  await waitForIdle({ minStartTime, timeoutMs: STEP_TIMEOUT_MS, signal });
  finishAnimations();
}

/** Returns the number of screens after which a limit was reached, or null at the scroller's end. */
async function scrollToEnd(
  scroller: Element,
  rowRecorder: RowRecorder,
  { deadline, revealRecorder, signal, onProgress }: ScrollSession,
): Promise<number | null> {
  const { clientHeight } = scroller;
  const startTime = performance.now();
  let growthCount = 0;
  // `top` advances even where scroll snapping or a scroll lock holds the position.
  for (let top = 0; top < scroller.scrollHeight - clientHeight - 1;) {
    if (growthCount >= MAX_FEED_GROWTH_COUNT || performance.now() > deadline) {
      // A very long page in which scrolling changed nothing is complete as it is.
      return getLastChangeTime() < startTime ? null : Math.ceil(top / clientHeight) + 1;
    }
    const { scrollHeight } = scroller;
    top = Math.min(top + clientHeight * STEP_VIEWPORT_FRACTION, scrollHeight - clientHeight);
    await scrollAndSettle(scroller, top, signal);
    await revealRecorder.recordViewport(signal);
    rowRecorder.recordRows();

    const isNearEnd = top + 2 * clientHeight >= scrollHeight;
    if (isNearEnd && scroller.scrollHeight - scrollHeight >= MIN_FEED_GROWTH_PX) {
      growthCount++;
      revealRecorder.addCandidates(listElements(scroller));
    }
    onProgress(top / scroller.scrollHeight);
  }
  return null;
}

async function scrollThroughContainer(
  scroller: Element,
  session: ScrollSession,
  result: ScrollResult,
): Promise<void> {
  const restoreScrollPositions = saveScrollPositions([
    scroller,
    ...listFlatAncestors(scroller),
    document.scrollingElement ?? scroller,
  ]);
  // Intersection observers see the content of a container only while the container is in view.
  if (!isRootScroller(scroller)) scroller.scrollIntoView({ block: 'nearest', behavior: 'instant' });
  const rowRecorder = new RowRecorder(scroller, session.serializeRow);
  try {
    const screenCount = await scrollToEnd(scroller, rowRecorder, session);
    result.truncatedScreenCount ??= screenCount;
    // The first rows were removed before their list was known to be virtualized.
    await scrollAndSettle(scroller, 0, session.signal);
    await session.revealRecorder.recordViewport(session.signal);
    rowRecorder.recordRows();
    rowRecorder
      .getVirtualizedLists()
      .forEach((rows, list) => result.virtualizedLists.set(list, rows));
  } finally {
    rowRecorder.disconnect();
    restoreScrollPositions();
  }
}

/** Scrolls through each container that a script observes, and leaves them all at the top. */
export async function scrollThroughPage(
  elements: Element[],
  options: ScrollOptions,
): Promise<ScrollResult> {
  const result = {
    revealedStyles: new Map(),
    virtualizedLists: new Map(),
    truncatedScreenCount: null,
  };
  const scrollers = findScrollers(elements);
  if (scrollers.length === 0) return result;

  for (const scroller of scrollers) {
    if (scroller.scrollTop !== 0) await scrollAndSettle(scroller, 0, options.signal);
  }
  finishAnimations();
  const revealRecorder = new RevealRecorder(elements);
  const deadline = performance.now() + TOTAL_TIMEOUT_MS;
  for (const [index, scroller] of scrollers.entries()) {
    const onProgress = (fraction: number): void =>
      options.onProgress((index + fraction) / scrollers.length);
    await scrollThroughContainer(
      scroller,
      { ...options, onProgress, deadline, revealRecorder },
      result,
    );
  }
  return { ...result, revealedStyles: revealRecorder.getRevealedStyles() };
}
