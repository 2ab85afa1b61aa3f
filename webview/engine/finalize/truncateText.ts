const ELLIPSIS = '…';

/** Returns `text`, or its longest prefix of whole graphemes that fits with an ellipsis. */
export function truncateText(
  text: string,
  maxWidth: number,
  measureWidth: (text: string) => number,
): string {
  if (measureWidth(text) <= maxWidth) return text;
  let prefix = '';
  for (const { segment } of new Intl.Segmenter().segment(text)) {
    if (measureWidth(prefix + segment + ELLIPSIS) > maxWidth) break;
    prefix += segment;
  }
  return prefix.trimEnd() + ELLIPSIS;
}
