import { parsePageRule } from './pageRule';

function parseDeclarations(declarations: Record<string, string>) {
  return parsePageRule(
    Object.entries(declarations).map(([property, value]) => ({ property, value })),
  );
}

describe('parsePageRule', () => {
  it.each([
    ['letter', { paper: 'Letter', orientation: 'portrait' }],
    ['landscape a5', { paper: 'A5', orientation: 'landscape' }],
    ['landscape', { orientation: 'landscape' }],
    ['841.9pt 595.3pt', { paper: 'A4', orientation: 'landscape' }],
    ['4in 6in', { paper: 'custom', widthMm: 101.6, heightMm: 152.4, orientation: 'portrait' }],
    ['10cm', { paper: 'custom', widthMm: 100, heightMm: 100, orientation: 'portrait' }],
  ])('reads size %s', (size, expectedLayout) => {
    expect(parseDeclarations({ size })).toEqual(expectedLayout);
  });

  it.each(['auto', '20mm 30mm', 'var(--paper)'])('ignores size %s', (size) => {
    expect(parseDeclarations({ size })).toBeUndefined();
  });

  it('applies a margin longhand after the shorthand', () => {
    expect(parseDeclarations({ margin: '1cm 0', 'margin-left': '1in' })).toEqual({
      margins: { top: 10, right: 0, bottom: 10, left: 25.4 },
    });
  });

  it('resolves a percentage against the paper', () => {
    const layout = parseDeclarations({ size: '100mm 200mm', margin: '10%' });
    expect(layout?.margins).toEqual({ top: 20, right: 10, bottom: 20, left: 10 });
  });

  it('clamps a margin to the maximum', () => {
    expect(parseDeclarations({ 'margin-top': '8cm' })?.margins?.top).toBe(50);
  });

  it('omits margins that leave no printable area', () => {
    expect(parseDeclarations({ size: '60mm', margin: '25mm' })).not.toHaveProperty('margins');
  });
});
