/** Channels from 0 to 255. */
export type Color = [red: number, green: number, blue: number, alpha: number];

const colorsByValue = new Map<string, Color>();

/** Resolves a computed colour through a canvas, since it can be in any colour space. */
export function parseColor(value: string): Color {
  const cachedColor = colorsByValue.get(value);
  if (cachedColor) return cachedColor;
  const canvas = Object.assign(document.createElement('canvas'), { width: 1, height: 1 });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('the canvas has no 2d context');
  context.fillStyle = value;
  context.fillRect(0, 0, 1, 1);
  const [red = 0, green = 0, blue = 0, alpha = 0] = context.getImageData(0, 0, 1, 1).data;
  colorsByValue.set(value, [red, green, blue, alpha]);
  return [red, green, blue, alpha];
}

export function isTransparent(value: string): boolean {
  return parseColor(value)[3] === 0;
}

/** Returns the WCAG contrast ratio of `color` on white paper. */
export function getContrastOnWhite([red, green, blue, alpha]: Color): number {
  const linearizeChannel = (channel: number): number => {
    const value = 1 - ((255 - channel) * alpha) / 255 ** 2;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  const luminance =
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue);
  return 1.05 / (luminance + 0.05);
}
