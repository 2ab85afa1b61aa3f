import type { CaptureContext } from './CaptureContext';
import { listFlatAncestors } from '../../../dom/elements';
import { appendStyle, formatMarkup, type ElementMarkup } from '../../../dom/serializeHtml';
import type { RecordedRow } from '../loading/RowCollection';
import type { VirtualizedLists } from '../loading/RowRecorder';

const IN_FLOW_STYLE =
  'position:relative!important;inset:auto!important;transform:none!important;translate:none!important';

/** Removes the padding and offsets that stood in for the absent rows. */
const CONTAINER_STYLE = `${IN_FLOW_STYLE};height:auto!important;min-height:0!important;max-height:none!important;padding-block:0!important;margin-block:0!important;contain:none!important`;

function formatRow({ rect, markup }: RecordedRow, index: number, rows: RecordedRow[]): string {
  const rowMarkup = { ...markup, attributes: new Map(markup.attributes) };
  appendStyle(rowMarkup, `${IN_FLOW_STYLE};break-inside:avoid`);
  const startsLine = rows[index - 1]?.rect.top !== rect.top;
  const isGridCell = !startsLine || rows[index + 1]?.rect.top === rect.top;
  if (isGridCell) appendStyle(rowMarkup, 'float:left');
  if (startsLine) appendStyle(rowMarkup, 'clear:left');
  return formatMarkup(rowMarkup);
}

/** Replaces the rows that a virtualized list holds with all that scrolling showed, in normal flow. */
export function writeVirtualizedRows(
  element: Element,
  markup: ElementMarkup,
  { virtualizedLists }: CaptureContext,
): void {
  const rows = virtualizedLists.get(element);
  if (rows) markup.innerHtml = rows.map(formatRow).join('');
}

/** Returns the styles that let each list and its wrappers take the height of all their rows. */
export function createListOverrides(virtualizedLists: VirtualizedLists): Map<Element, string> {
  const overrides = new Map<Element, string>();
  for (const list of virtualizedLists.keys()) {
    for (const container of [list, ...listFlatAncestors(list)]) {
      const { overflowY, display } = getComputedStyle(container);
      const isScroller =
        /auto|scroll/.test(overflowY) && container.scrollHeight > container.clientHeight;
      if (isScroller || container === document.body) break;
      overrides.set(
        container,
        `${CONTAINER_STYLE}${display === 'block' ? ';display:flow-root' : ''}`,
      );
    }
  }
  return overrides;
}
