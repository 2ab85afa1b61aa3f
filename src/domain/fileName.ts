import { lightFormat } from 'date-fns/lightFormat';

import { collapseWhitespace } from './textKeys';

export const MAX_TITLE_LENGTH = 200;

const DEFAULT_TITLE = 'Untitled';
/** File systems allow 255 bytes; the remainder is left for a suffix and an extension. */
const MAX_FILE_NAME_BYTES = 200;

const SEPARATOR_PATTERN = /[\\/:|]/g;
/** Reserved on Windows, special in a URI, bidirectional controls and unpaired surrogates. */
const UNSAFE_CHARACTER_PATTERN = /[*?"<>%#\u202a-\u202e\u2066-\u2069\ud800-\udfff]/gu;
const WINDOWS_DEVICE_NAME_PATTERN = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

interface FileNameValues {
  title: string;
  /** Empty for a source that is not a URL. */
  site: string;
  date: Date;
}

/** Returns `text` as a non-empty single line of at most MAX_TITLE_LENGTH characters. */
export function toDocumentTitle(text: string): string {
  const characters = Array.from(collapseWhitespace(text)).slice(0, MAX_TITLE_LENGTH);
  return characters.join('').trim() || DEFAULT_TITLE;
}

/** Returns a document title. A placeholder without a value is omitted with its separator. */
export function formatFileName(pattern: string, { title, site, date }: FileNameValues): string {
  const values: Record<string, string> = {
    title: title.trim(),
    site,
    date: lightFormat(date, 'yyyy-MM-dd'),
    time: lightFormat(date, 'HH.mm'),
  };
  const getValue = (name: string): string => values[name.toLowerCase()] ?? '';
  const text = pattern
    .replace(/\{(title|site)\}[\s_|:,·–—-]*/gi, (match, name: string) =>
      getValue(name) ? match : '',
    )
    .replace(/\(\)|\[\]/g, '')
    .replace(/[\s_|:,·–—-]+$/, '')
    .replace(/\{(title|site|date|time)\}/gi, (_, name: string) => getValue(name));
  return toDocumentTitle(text.trim() || title);
}

function truncateToByteLength(text: string, maxByteLength: number): string {
  let result = '';
  let byteLength = 0;
  for (const character of text) {
    byteLength += encodeURIComponent(character).replace(/%../g, '.').length;
    if (byteLength > maxByteLength) break;
    result += character;
  }
  return result;
}

/** Returns a base name, without an extension, that is valid on Android, iOS and Windows. */
export function toSafeFileName(title: string): string {
  const safeText = title.replace(SEPARATOR_PATTERN, ' ').replace(UNSAFE_CHARACTER_PATTERN, '');
  const visibleName = collapseWhitespace(safeText).replace(/^[. ]+/, '');
  const baseName = truncateToByteLength(visibleName, MAX_FILE_NAME_BYTES).replace(/[. ]+$/, '');
  if (WINDOWS_DEVICE_NAME_PATTERN.test(baseName)) return `_${baseName}`;
  return baseName || DEFAULT_TITLE;
}
