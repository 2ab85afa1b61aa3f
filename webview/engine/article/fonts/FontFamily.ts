export type FaceName = 'regular' | 'italic' | 'bold';

export interface FontFamily {
  name: string;
  /** In order of preference. Each face is a WOFF2 data URL. */
  subsets: { unicodeRange: string; faces: Partial<Record<FaceName, string>> }[];
}
