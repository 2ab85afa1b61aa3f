export type CompressionLevel = 'low' | 'medium' | 'high';

export interface ImageCompression {
  /** The highest resolution of an image at its displayed size. */
  dpi: number;
  jpegQuality: number;
}

export const COMPRESSION_LEVELS: Record<CompressionLevel, ImageCompression> = {
  low: { dpi: 150, jpegQuality: 0.8 },
  medium: { dpi: 110, jpegQuality: 0.6 },
  high: { dpi: 72, jpegQuality: 0.4 },
};

export const NOT_SMALLER_MESSAGE =
  'Compressing did not make this PDF smaller, so the original was kept.';
