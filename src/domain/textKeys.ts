// SQLite folds only ASCII, so the keys for search, order and uniqueness are computed here and
// stored. A change to one of these functions needs a migration that recomputes its column.

/** Combining accents, and Arabic madda and hamza. The vowel signs of Indic scripts are letters. */
const DIACRITIC_PATTERN = /(?=\p{Diacritic})\p{Mn}|[\u0653-\u0655]/gu;
const SORT_KEY_DIGIT_COUNT = 12;

/** Characters that Unicode does not decompose, and the punctuation that keyboards substitute. */
const CHARACTER_REPLACEMENTS: Record<string, string> = {
  Æ: 'AE',
  Đ: 'D',
  Ħ: 'H',
  Ł: 'L',
  Ø: 'O',
  Œ: 'OE',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '–': '-',
  '—': '-',
};
const REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(CHARACTER_REPLACEMENTS).join('')}]`, 'g');

/** Replaces each run of whitespace and control characters with one space, and trims the ends. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Equal for names that differ only in case. */
export function createNameKey(name: string): string {
  // Upper case unifies the two forms of sigma; the first step lets capital sharp s become SS.
  return collapseWhitespace(name).toLowerCase().toUpperCase().normalize('NFC');
}

/** Equal for texts that differ only in case, diacritics or character width. */
export function createSearchKey(text: string): string {
  return createNameKey(text.normalize('NFKD').replace(DIACRITIC_PATTERN, '')).replace(
    REPLACEMENT_PATTERN,
    (character) => CHARACTER_REPLACEMENTS[character] ?? character,
  );
}

/** Orders texts alphabetically and numbers by value, so "Part 2" precedes "Part 10". */
export function createSortKey(text: string): string {
  return createSearchKey(text).replace(/\d+/g, (digits) =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
}
