import type { ElementMarkup } from '../../../dom/serializeHtml';

/** Positions that differ by less are the same row slot. */
const POSITION_TOLERANCE_PX = 4;

/** Rows with equal content that are further apart than this are different rows. */
const MAX_DRIFT_PX = 400;

export interface MeasuredRow {
  element: Element;
  /** Relative to the scroller's content. */
  rect: DOMRect;
}

export interface RecordedRow {
  rect: DOMRect;
  /** Differs when a list reuses the element for another row. */
  contentKey: string;
  markup: ElementMarkup;
}

type KeyedRow = MeasuredRow & Pick<RecordedRow, 'contentKey'>;

function getSlotKey({ top, left }: DOMRect): string {
  return [top, left].map((position) => Math.round(position / POSITION_TOLERANCE_PX)).join();
}

function getContentKey(element: Element): string {
  const images = [element, ...element.querySelectorAll('img')];
  return element.textContent + images.map((image) => image.getAttribute('src')).join();
}

/** Maps each content key to its row, or to null if several rows have it. */
function indexByContent<Row extends Pick<RecordedRow, 'contentKey'>>(
  rows: Row[],
): Map<string, Row | null> {
  const rowsByKey = new Map<string, Row | null>();
  for (const row of rows) rowsByKey.set(row.contentKey, rowsByKey.has(row.contentKey) ? null : row);
  return rowsByKey;
}

/** The rows that one list has shown so far, each once. */
export class RowCollection {
  private readonly serializeRow: (row: Element) => ElementMarkup;
  private readonly rowsBySlot = new Map<string, RecordedRow>();
  private readonly rowsByElement = new WeakMap<Element, RecordedRow>();

  constructor(serializeRow: (row: Element) => ElementMarkup) {
    this.serializeRow = serializeRow;
  }

  /** Adds the rows that the list holds now. Some of them were usually added before. */
  addRows(measuredRows: MeasuredRow[]): void {
    const rows = measuredRows.map((row) => ({ ...row, contentKey: getContentKey(row.element) }));
    const matches = this.matchRows(rows);
    // A list with estimated row heights shows the same rows again at other positions.
    const drifts = [...matches].map(([row, match]) => row.rect.top - match.rect.top);
    const driftPx =
      drifts.sort((first, second) => first - second)[Math.floor(drifts.length / 2)] ?? 0;
    for (const match of matches.values()) {
      const slotKey = getSlotKey(match.rect);
      if (this.rowsBySlot.get(slotKey) === match) this.rowsBySlot.delete(slotKey);
    }

    for (const row of rows) {
      const { element, rect, contentKey } = row;
      const recordedRow = {
        rect: new DOMRect(
          rect.x,
          rect.y - (Math.abs(driftPx) < MAX_DRIFT_PX ? driftPx : 0),
          rect.width,
          rect.height,
        ),
        contentKey,
        markup: matches.get(row)?.markup ?? this.serializeRow(element),
      };
      this.rowsByElement.set(element, recordedRow);
      this.rowsBySlot.set(getSlotKey(recordedRow.rect), recordedRow);
    }
  }

  /** Returns the rows in reading order. */
  listRows(): RecordedRow[] {
    return [...this.rowsBySlot.values()].sort(
      ({ rect: first }, { rect: second }) => first.top - second.top || first.left - second.left,
    );
  }

  /** Finds the earlier record of each row, by its element or else by its unique content. */
  private matchRows(rows: KeyedRow[]): Map<KeyedRow, RecordedRow> {
    const tops = rows.map(({ rect }) => rect.top);
    const [minTop, maxTop] = [Math.min(...tops) - MAX_DRIFT_PX, Math.max(...tops) + MAX_DRIFT_PX];
    const nearbyRows = [...this.rowsBySlot.values()].filter(
      ({ rect }) => rect.top > minTop && rect.top < maxTop,
    );
    const [currentRows, recordedRows] = [indexByContent(rows), indexByContent(nearbyRows)];

    const matches = new Map<KeyedRow, RecordedRow>();
    for (const row of rows) {
      const { element, contentKey, rect } = row;
      const elementMatch = this.rowsByElement.get(element);
      const contentMatch = currentRows.get(contentKey) && recordedRows.get(contentKey);
      if (elementMatch?.contentKey === contentKey) {
        matches.set(row, elementMatch);
      } else if (contentMatch && Math.abs(contentMatch.rect.top - rect.top) < MAX_DRIFT_PX) {
        matches.set(row, contentMatch);
      }
    }
    return matches;
  }
}
