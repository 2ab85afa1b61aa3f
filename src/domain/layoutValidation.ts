import type { LayoutSettings, Margins } from './layout';
import { getContentSize } from './pageGeometry';

interface Range {
  minimum: number;
  maximum: number;
}

export const LAYOUT_LIMITS = {
  paperSideMm: { minimum: 50, maximum: 1000 },
  marginMm: { minimum: 0, maximum: 50 },
  scale: { minimum: 25, maximum: 200 },
} satisfies Record<string, Range>;

const MIN_CONTENT_SIDE_MM = 20;

// Subtracting decimal margins can leave 19.999999999999996 where the exact result is 20.
const ROUNDING_TOLERANCE_MM = 1e-6;

export const MARGIN_SIDES = ['top', 'right', 'bottom', 'left'] as const;

export interface LayoutError {
  field: 'widthMm' | 'heightMm' | keyof Margins | 'contentWidth' | 'contentHeight' | 'scale';
  /** User-facing text. */
  message: string;
}

export function validateLayout(layout: LayoutSettings): LayoutError[] {
  const measurementErrors = [...validatePaperSize(layout), ...validateMargins(layout.margins)];
  return [
    ...(measurementErrors.length > 0 ? measurementErrors : validateContentSize(layout)),
    ...validateRange('scale', layout.scale, LAYOUT_LIMITS.scale, 'Scale', '%'),
  ];
}

function validatePaperSize({ paper, widthMm, heightMm }: LayoutSettings): LayoutError[] {
  if (paper !== 'custom') return [];
  return [
    ...validateRange('widthMm', widthMm, LAYOUT_LIMITS.paperSideMm, 'Width', ' mm'),
    ...validateRange('heightMm', heightMm, LAYOUT_LIMITS.paperSideMm, 'Height', ' mm'),
  ];
}

function validateMargins(margins: Margins): LayoutError[] {
  return MARGIN_SIDES.flatMap((side) =>
    validateRange(side, margins[side], LAYOUT_LIMITS.marginMm, 'Margins', ' mm'),
  );
}

function validateContentSize(layout: LayoutSettings): LayoutError[] {
  const { widthMm, heightMm } = getContentSize(layout);
  const sides = [
    { field: 'contentWidth', name: 'width', lengthMm: widthMm },
    { field: 'contentHeight', name: 'height', lengthMm: heightMm },
  ] as const;
  return sides
    .filter(({ lengthMm }) => lengthMm < MIN_CONTENT_SIDE_MM - ROUNDING_TOLERANCE_MM)
    .map(({ field, name }) => ({
      field,
      message: `Margins must leave at least ${MIN_CONTENT_SIDE_MM} mm of printable ${name}.`,
    }));
}

function validateRange(
  field: LayoutError['field'],
  value: number,
  { minimum, maximum }: Range,
  name: string,
  unit: string,
): LayoutError[] {
  if (value >= minimum && value <= maximum) return [];
  return [{ field, message: `${name} must be between ${minimum} and ${maximum}${unit}.` }];
}
