import { formatCount } from './formatCount';

const WARNING_FORMATTERS = {
  missingImages: (count: number) => `${formatCount(count, 'image')} couldn’t be loaded.`,
  missingStylesheets: (count: number) =>
    `${formatCount(count, 'style sheet')} couldn’t be loaded, so the page may look different.`,
  missingFonts: (count: number) => `${formatCount(count, 'font')} couldn’t be loaded.`,
  linkedEmbeds: (count: number) =>
    `${formatCount(count, 'embedded item is shown as a link', 'embedded items are shown as links')}.`,
  truncatedFeed: (screenCount: number) =>
    `This page keeps loading more, so the PDF stops after ${formatCount(screenCount, 'screen')}.`,
  reducedImages: (dpi: number) => `Images were reduced to ${dpi} dpi so that the page would fit.`,
  blockedResources: (count: number) =>
    `${formatCount(count, 'online resource wasn’t', 'online resources weren’t')} loaded.`,
  unmatchedRules: (count: number) =>
    `${formatCount(count, 'selected part was', 'selected parts were')} not found on the page.`,
} as const;

/** Something that a conversion left out or reduced. */
export interface ConversionWarning {
  code: keyof typeof WARNING_FORMATTERS;
  /** The number that the warning's text states. */
  value: number;
}

export function formatWarning({ code, value }: ConversionWarning): string {
  return WARNING_FORMATTERS[code](value);
}
