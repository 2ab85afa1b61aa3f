import { formatCount } from './formatCount';

const WARNING_FORMATTERS = {
  missingImages: (count: number) => `${formatCount(count, 'image')} couldn’t be loaded.`,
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
