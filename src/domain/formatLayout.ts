import type { LayoutSettings, Margins } from './layout';

const ORIENTATION_NAMES = { portrait: 'Portrait', landscape: 'Landscape' } as const;

/** Rounds to one decimal place, and omits the unit. */
export function formatMillimeters(lengthMm: number): string {
  return String(Math.round(lengthMm * 10) / 10);
}

export function formatPaper({ paper, widthMm, heightMm, orientation }: LayoutSettings): string {
  const paperName =
    paper === 'custom'
      ? `${formatMillimeters(widthMm)} × ${formatMillimeters(heightMm)} mm`
      : paper;
  return `${paperName} · ${ORIENTATION_NAMES[orientation]}`;
}

export function formatMargins({ top, right, bottom, left }: Margins): string {
  const smallestMargin = formatMillimeters(Math.min(top, right, bottom, left));
  const largestMargin = formatMillimeters(Math.max(top, right, bottom, left));
  if (largestMargin === '0') return 'No margins';
  if (smallestMargin === largestMargin) return `${largestMargin} mm margins`;
  return `${smallestMargin}–${largestMargin} mm margins`;
}
