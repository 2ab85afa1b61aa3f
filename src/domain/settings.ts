import type { ConversionMode } from './conversionJob';
import { DEFAULT_LAYOUT, type LayoutSettings } from './layout';

export interface ArticleOptions {
  textSizePt: number;
  typeface: 'serif' | 'sans';
  includesImages: boolean;
}

export interface Settings {
  defaultLayout: LayoutSettings;
  defaultMode: ConversionMode;
  /** Understands {title}, {site}, {date} and {time}. */
  fileNamePattern: string;
  appearance: 'system' | 'light' | 'dark';
  articleOptions: ArticleOptions;
}

export const DEFAULT_SETTINGS: Settings = {
  defaultLayout: DEFAULT_LAYOUT,
  defaultMode: 'original',
  fileNamePattern: '{title}',
  appearance: 'system',
  articleOptions: { textSizePt: 12, typeface: 'serif', includesImages: true },
};
