import { formatSizeReduction } from './formatSizeReduction';

describe('formatSizeReduction', () => {
  it('gives both sizes and the reduction', () => {
    expect(formatSizeReduction(2 * 1024 * 1024, 512 * 1024)).toBe(
      'Compressed from 2 MB to 512 KB (75% smaller).',
    );
  });

  it('does not report a small reduction as 0%', () => {
    expect(formatSizeReduction(100_000, 99_900)).toContain('under 1% smaller');
  });

  it('does not report a large reduction as 100%', () => {
    expect(formatSizeReduction(1_000_000, 900)).toContain('99% smaller');
  });
});
