import { isRootScroller } from './findScrollers';
import { RowCollection, type MeasuredRow, type RecordedRow } from './RowCollection';
import { isElement } from '../../../dom/elements';
import type { ElementMarkup } from '../../../dom/serializeHtml';

/** A list is virtualized if scrolling showed this many times the height that it holds at once. */
const MIN_VIRTUALIZED_HEIGHT_RATIO = 1.05;

/** The rows of each virtualized list by their parent, in reading order. */
export type VirtualizedLists = Map<Element, RecordedRow[]>;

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
  private readonly collectionsByList = new Map<Element, RowCollection>();

  constructor(scroller: Element, serializeRow: (row: Element) => ElementMarkup) {
    this.scroller = scroller;
    this.serializeRow = serializeRow;
    this.observer.observe(scroller, { subtree: true, childList: true, attributeFilter: ['style'] });
  }

  recordRows(): void {
    for (const [list, collection] of this.collectionsByList) {
      if (list.isConnected) collection.addRows(this.measureRows(list));
      else this.collectionsByList.delete(list);
    }
  }

  getVirtualizedLists(): VirtualizedLists {
    const lists: VirtualizedLists = new Map();
    for (const [list, collection] of this.collectionsByList) {
      const rows = collection.listRows();
      const presentRects = this.measureRows(list).map(({ rect }) => rect);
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
      if (this.collectionsByList.has(list)) continue;
      this.collectionsByList.set(list, new RowCollection(this.serializeRow));
    }
  }

  private measureRows(list: Element): MeasuredRow[] {
    const { scroller } = this;
    const originTop =
      (isRootScroller(scroller) ? 0 : scroller.getBoundingClientRect().top) - scroller.scrollTop;
    return [...list.childNodes]
      .filter(isElement)
      .filter(isRow)
      .map((element) => {
        const { left, top, width, height } = element.getBoundingClientRect();
        return { element, rect: new DOMRect(left, Math.round(top - originTop), width, height) };
      });
  }
}
