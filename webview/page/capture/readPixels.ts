/** Returns `source` as a PNG data URL, or null if it is empty or holds cross-origin pixels. */
export function readPixels(
  source: CanvasImageSource,
  width: number,
  height: number,
): string | null {
  if (width === 0 || height === 0) return null;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  try {
    canvas.getContext('2d')?.drawImage(source, 0, 0, width, height);
    return canvas.toDataURL();
  } catch (error) {
    if (error instanceof DOMException) return null;
    throw error;
  }
}
