import { formatSize } from '@/domain/formatSize';

export function formatSizeReduction(originalSizeBytes: number, sizeBytes: number): string {
  const percentage = Math.floor((100 * (originalSizeBytes - sizeBytes)) / originalSizeBytes);
  const reduction = percentage < 1 ? 'under 1%' : `${percentage}%`;
  return `Compressed from ${formatSize(originalSizeBytes)} to ${formatSize(sizeBytes)} (${reduction} smaller).`;
}
