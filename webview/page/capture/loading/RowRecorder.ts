import { isElement } from '../../../dom/elements';
import type { ElementMarkup } from '../../../dom/serializeHtml';
import { isRootScroller } from './findScrollers';

/** Positions that differ by less are the same row slot. */
const POSITION_TOLERANCE_PX = 4;

/** A list is virtualized if scrolling showed this many times the height that it holds at once. */
const MIN_VIRTUALIZED_HEIGHT_RATIO = 1.05;

export interface RecordedRow {
  /** Relative to the scroller's content. */
  rect: DOMRect;
  /** Differs when a list reuses the element for another row. */
  contentKey: string;
  markup: ElementMarkup;
}

/** The rows of each virtualized list by their parent, in reading order. */
export type VirtualizedLists = Map<Element, RecordedRow[]>;

function getSlotKey({ top, left }: DOMRect): string {
  return [top, left].map((position) => Math.round(position / POSITION_TOLERANCE_PX)).join();
}

function getContentKey(element: Element): string {
  const images = [element, ...element.querySelectorAll('img')];
  return element.textContent + images.map((image) => image.getAttribute('src')).join();
}

function isRow(element: Element): boolean {
  const hasContent = element.textContent.trim() !== '' || element.matches('img, :has(img, svg)');
  return hasContent && element.getBoundingClientRect().height > 0;
}

function measureHeight(rects: DOMRect[]): number {
  const top = rects.reduce((minTop, rect) => Math.min(minTop, rect.top), Infinity);
  return rects.reduce((height, rect) => Math.max(height, rect.bottom - top), 0);
}

/** Collects the rows that a list removes or reuses while `scroller` scrolls. */
export class RowRecorder {
  private readonly scroller: Element;
  private readonly serializeRow: (row: Element) => ElementMarkup;
  private readonly observer = new MutationObserver((records) => this.addLists(records));
  private readonly slotsByList = new Map<Element, Map<string, RecordedRow>>();
  private readonly rowsByElement = new WeakMap<Element, RecordedRow>();

  constructor(scroller: Element, serializeRow: (row: Element) => ElementMarkup) {
    this.scroller = scroller;
    this.serializeRow = serializeRow;
    this.observer.observe(scroller, { subtree: true, childList: true, attributeFilter: ['style'] });
  }

  recordRows(): void {
    for (const [list, slots] of this.slotsByList) {
      if (!list.isConnected) this.slotsByList.delete(list);
      else [...list.children].filter(isRow).forEach((element) => this.recordRow(element, slots));
    }
  }

  getVirtualizedLists(): VirtualizedLists {
    const lists: VirtualizedLists = new Map();
    for (const [list, slots] of this.slotsByList) {
      const rows = [...slots.values()];
      const presentRects = [...list.children].filter(isRow).map((row) => this.measureRow(row));
      const minHeightPx = Math.max(
        measureHeight(presentRects) * MIN_VIRTUALIZED_HEIGHT_RATIO,
        this.scroller.clientHeight,
      );
      const isTaller = measureHeight(rows.map(({ rect }) => rect)) > minHeightPx;
      if (!isTaller || rows.length <= presentRects.length) continue;
      rows.sort(
        ({ rect: first }, { rect: second }) => first.top - second.top || first.left - second.left,
      );
      lists.set(list, rows);
    }
    return lists;
  }

  disconnect(): void {
    this.observer.disconnect();
  }

  /** A list either removes its rows, or moves absolutely positioned ones. */
  private addLists(records: MutationRecord[]): void {
    for (const { type, target, removedNodes } of records) {
      if (!isElement(target)) continue;
      const isMoved = type === 'attributes' && getComputedStyle(target).position === 'absolute';
      if (!isMoved && ![...removedNodes].some(isElement)) continue;
      const list = isMoved ? target.parentElement : target;
      if (!list || list === document.body || list.childElementCount < 2) continue;
      if (!this.slotsByList.has(list)) this.slotsByList.set(list, new Map());
    }
  }

  private measureRow(element: Element): DOMRect {
    const { scroller } = this;
    const { left, top, width, height } = element.getBoundingClientRect();
    const originTop = isRootScroller(scroller) ? 0 : scroller.getBoundingClientRect().top;
    return new DOMRect(left, Math.round(top - originTop + scroller.scrollTop), width, height);
  }

  private recordRow(element: Element, slots: Map<string, RecordedRow>): void {
    const rect = this.measureRow(element);
    const contentKey = getContentKey(element);
    const previousRow = this.rowsByElement.get(element);
    const isUnchanged = previousRow?.contentKey === contentKey;
    // A row moves when the list corrects an estimated height, or when the row is sticky.
    if (isUnchanged && slots.get(getSlotKey(previousRow.rect)) === previousRow) {
      slots.delete(getSlotKey(previousRow.rect));
    }
    const markup = isUnchanged ? previousRow.markup : this.serializeRow(element);
    const row = { rect, contentKey, markup };
    this.rowsByElement.set(element, row);
    slots.set(getSlotKey(rect), row);
  }
}
