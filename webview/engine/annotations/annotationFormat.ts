import type { Annotation } from '@/domain/annotation';

/** Starts the NM entry of each annotation that this app writes, and may therefore edit. */
export const ANNOTATION_NAME_PREFIX = 'pagefold:';

export const ANNOTATION_SUBTYPES: Record<Annotation['kind'], string> = {
  ink: 'Ink',
  highlight: 'Highlight',
  note: 'Text',
};

export function parseHexColor(color: string): [red: number, green: number, blue: number] {
  const value = Number.parseInt(color.slice(1), 16);
  return [(value >> 16) / 255, ((value >> 8) & 255) / 255, (value & 255) / 255];
}

export function formatHexColor(components: number[]): string {
  const digits = components.map((component) =>
    Math.round(component * 255)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${digits.join('').toUpperCase()}`;
}
