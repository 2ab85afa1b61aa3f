import { darkColors, lightColors, type ColorName } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_COLOR_PAIRS: [ColorName, ColorName[]][] = [
  ['text', ['background', 'surface', 'surfaceMuted', 'primaryTint']],
  ['textSecondary', ['background', 'surface', 'surfaceMuted', 'primaryTint', 'canvas', 'border']],
  ['primary', ['background', 'surface', 'surfaceRaised', 'primaryTint']],
  ['onPrimary', ['primary']],
  ['danger', ['background', 'surface', 'surfaceFloating', 'dangerTint']],
  ['success', ['surface', 'successTint']],
  ['warning', ['surface', 'warningTint']],
];

function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearChannel;
  }, 0);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_, colors) => {
  it.each(TEXT_COLOR_PAIRS)('%s meets WCAG AA on its backgrounds', (textColor, backgrounds) => {
    const failingBackgrounds = backgrounds.filter(
      (background) => getContrastRatio(colors[textColor], colors[background]) < MIN_TEXT_CONTRAST,
    );
    expect(failingBackgrounds).toEqual([]);
  });
});
