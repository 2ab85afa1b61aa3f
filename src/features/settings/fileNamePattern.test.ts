import { appendPlaceholder, MAX_PATTERN_LENGTH, validatePattern } from './fileNamePattern';

describe('validatePattern', () => {
  it('accepts the four placeholders in any letter case', () => {
    expect(validatePattern('{Title} {site} {DATE} {time}')).toBeNull();
  });

  it('names an unknown placeholder', () => {
    expect(validatePattern('{title} {author}')).toContain('{author}');
  });
});

describe('appendPlaceholder', () => {
  it.each([
    ['', '{date}'],
    ['{title}', '{title} {date}'],
    ['{title}_', '{title}_{date}'],
  ])('extends "%s" to "%s"', (pattern, expected) => {
    expect(appendPlaceholder(pattern, '{date}')).toBe(expected);
  });

  it('does not exceed MAX_PATTERN_LENGTH', () => {
    const pattern = 'a'.repeat(MAX_PATTERN_LENGTH - 1);
    expect(appendPlaceholder(pattern, '{date}')).toBe(pattern);
  });
});
