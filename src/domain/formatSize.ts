const UNITS = ['B', 'KB', 'MB', 'GB'];
const UNIT_FACTOR = 1024;

/** Returns at most three digits and a unit, such as "412 KB" or "1.4 MB". */
export function formatSize(sizeBytes: number): string {
  let value = sizeBytes;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < UNITS.length - 1) {
    value /= UNIT_FACTOR;
    unitIndex += 1;
  }
  const fractionDigitCount = unitIndex >= UNITS.indexOf('MB') && value < 100 ? 1 : 0;
  return `${Number(value.toFixed(fractionDigitCount))} ${UNITS[unitIndex]}`;
}
