import { formatFileName, toSafeFileName } from './fileName';

describe('formatFileName', () => {
  const values = { title: 'Tides', site: 'coast.example', date: new Date(2027, 0, 8, 9, 5) };

  it('replaces every placeholder', () => {
    expect(formatFileName('{site} - {title} {date} {time}', values)).toBe(
      'coast.example - Tides 2027-01-08 09.05',
    );
  });

  it.each([
    ['{site} - {title}', 'Tides'],
    ['{title} - {site}', 'Tides'],
    ['{title} | {site}', 'Tides'],
    ['{title} ({site})', 'Tides'],
    ['{title}_{site}_{date}', 'Tides_2027-01-08'],
  ])('omits an empty site and its separator from "%s"', (pattern, expectedName) => {
    expect(formatFileName(pattern, { ...values, site: '' })).toBe(expectedName);
  });

  it.each(['{date} costs $& more', 'Array.map()', '__init__'])('keeps the title "%s"', (title) => {
    expect(formatFileName('{title}', { ...values, title })).toBe(title);
  });

  it('uses the title if the pattern gives no text', () => {
    expect(formatFileName('{site}', { ...values, site: '' })).toBe('Tides');
  });

  it('uses a default name if the title is blank too', () => {
    expect(formatFileName('{title}', { ...values, title: ' \n' })).toBe('Untitled');
  });
});

describe('toSafeFileName', () => {
  it.each([
    ['Q1/Q2: "results"?', 'Q1 Q2 results'],
    ['../../library.db', 'library.db'],
    ['100% #1', '100 1'],
    ['line\nbreak\u0000', 'line break'],
    ['invoice\u202Efdp.exe', 'invoicefdp.exe'],
    ['unpaired \ud83d', 'unpaired'],
    ['The end...', 'The end'],
    ['CON', '_CON'],
    ['???', 'Untitled'],
    ['東京 Café 🗼', '東京 Café 🗼'],
  ])('converts %j to %j', (title, expectedName) => {
    expect(toSafeFileName(title)).toBe(expectedName);
  });

  it('truncates to 200 bytes without splitting a character', () => {
    expect(toSafeFileName(`a${'🗼'.repeat(100)}`)).toBe(`a${'🗼'.repeat(49)}`);
  });
});
