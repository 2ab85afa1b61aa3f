import type { LayoutSettings, Margins } from '@/domain/layout';

type MeasurementName = 'widthMm' | 'heightMm' | keyof Margins;

/** LayoutSettings with each measurement as the text in its field. */
export type LayoutFormValues = Omit<LayoutSettings, MeasurementName | 'margins'> &
  Record<MeasurementName, string>;

const DECIMAL_PATTERN = /^(\d+\.?\d*|\.\d+)$/;

/** Accepts a decimal point or comma. Returns NaN for any other text, which `validateLayout` rejects. */
export function parseMeasurement(text: string): number {
  const normalizedText = text.trim().replace(',', '.');
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

function formatMeasurement(lengthMm: number): string {
  return String(Number(lengthMm.toFixed(2)));
}

export function toFormValues({
  widthMm,
  heightMm,
  margins,
  ...settings
}: LayoutSettings): LayoutFormValues {
  return {
    ...settings,
    widthMm: formatMeasurement(widthMm),
    heightMm: formatMeasurement(heightMm),
    top: formatMeasurement(margins.top),
    right: formatMeasurement(margins.right),
    bottom: formatMeasurement(margins.bottom),
    left: formatMeasurement(margins.left),
  };
}

export function toLayout({
  widthMm,
  heightMm,
  top,
  right,
  bottom,
  left,
  ...settings
}: LayoutFormValues): LayoutSettings {
  return {
    ...settings,
    widthMm: parseMeasurement(widthMm),
    heightMm: parseMeasurement(heightMm),
    margins: {
      top: parseMeasurement(top),
      right: parseMeasurement(right),
      bottom: parseMeasurement(bottom),
      left: parseMeasurement(left),
    },
  };
}

export function matchesLayout(values: LayoutFormValues, layout: LayoutSettings): boolean {
  const layoutValues: Record<string, unknown> = toFormValues(layout);
  return Object.entries(values).every(([name, value]) => value === layoutValues[name]);
}
