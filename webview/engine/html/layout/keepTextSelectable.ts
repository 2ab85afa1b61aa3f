import { listBoxes, updateStyles, type Box } from './boxes';

/** What a finished blur animation leaves behind, and a decorative shadow. */
const DISPENSABLE_FILTER_PATTERN = /^(blur\(0px\)|drop-shadow\(.*px\))$/;

/** Removes filters that barely change the look, because the print step rasterizes filtered text. */
export function keepTextSelectable(root: Box): void {
  updateStyles(
    listBoxes(root).filter(({ textLength }) => textLength > 0),
    ({ style }) => (DISPENSABLE_FILTER_PATTERN.test(style.filter) ? { filter: 'none' } : null),
  );
}
