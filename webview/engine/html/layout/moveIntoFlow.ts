import { getRect, isRootOrBody, setStyle, updateStyles, type Box } from './boxes';

/** `relative` keeps the box as the containing block of its descendants. */
export const IN_FLOW_STYLE = {
  position: 'relative',
  inset: 'auto',
  transform: 'none',
  translate: 'none',
};

/** Returns positioned boxes to normal flow with their width, and with margins in place of offsets. */
export function moveIntoFlow(boxes: Box[]): void {
  const measureOffset = (box: Box): DOMRect => {
    const { left, top, width } = getRect(box);
    const origin = box.parent ? getRect(box.parent) : new DOMRect();
    return new DOMRect(left - origin.left, top - origin.top, width);
  };
  const originalOffsets = new Map(boxes.map((box) => [box, measureOffset(box)]));
  for (const [box, { width }] of originalOffsets) {
    setStyle(box, IN_FLOW_STYLE);
    if (isRootOrBody(box)) continue;
    setStyle(box, { 'box-sizing': 'border-box', width: `${width}px`, margin: '0' });
  }
  updateStyles(boxes, (box) => {
    const originalOffset = originalOffsets.get(box);
    if (!originalOffset || isRootOrBody(box)) return null;
    const { left, top } = measureOffset(box);
    return {
      left: `${originalOffset.left - left}px`,
      'margin-top': `${Math.max(0, originalOffset.top - top)}px`,
    };
  });
}
