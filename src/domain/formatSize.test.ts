import { formatSize } from './formatSize';

it.each([
  [0, '0 B'],
  [999, '999 B'],
  [421_888, '412 KB'],
  [1_048_000, '1 MB'],
  [8_808_038, '8.4 MB'],
  [157_600_000, '150 MB'],
  [1_610_612_736, '1.5 GB'],
])('formats %d bytes as %s', (sizeBytes, expectedText) => {
  expect(formatSize(sizeBytes)).toBe(expectedText);
});
