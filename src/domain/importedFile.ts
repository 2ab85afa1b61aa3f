import { AppError } from './errors';

export type ImportFormat = 'html' | 'mhtml' | 'zip' | 'pdf';

const MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 100 * MEGABYTE,
  unpackedBytes: 500 * MEGABYTE,
  entryCount: 20_000,
  /** The archive members that one page embeds, counted once for each reference. */
  embeddedBytes: 150 * MEGABYTE,
} as const;

/** Tested in order against the decoded start of a file. */
const FORMAT_SIGNATURES: [ImportFormat, RegExp][] = [
  ['zip', /^PK(\x03\x04|\x05\x06)/],
  ['pdf', /^[^<]{0,1024}%PDF-/],
  ['mhtml', /^\s*(?=[\w-]+:)(.+\r?\n)*?content-type:\s*(multipart\/related|text\/html)/i],
  ['html', /^\s*(?=<)[^]*?<(!doctype html|html|head|body|meta|h[1-6]|div|p|table)[\s>]/i],
];

const EXTENSION_FORMATS = new Map<string, ImportFormat>([
  ['html', 'html'],
  ['htm', 'html'],
  ['mhtml', 'mhtml'],
  ['mht', 'mhtml'],
  ['zip', 'zip'],
  ['pdf', 'pdf'],
]);

/** Returns the lower-case extension without its dot, or an empty string. */
export function getExtension(fileName: string): string {
  return /\.([a-z\d]+)$/i.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function isHtmlFileName(fileName: string): boolean {
  return EXTENSION_FORMATS.get(getExtension(fileName)) === 'html';
}

/** The content takes precedence over the extension, because a shared file may have no name. */
export function detectImportFormat(leadingText: string, fileName: string): ImportFormat {
  const [signatureFormat] = FORMAT_SIGNATURES.find(([, regex]) => regex.test(leadingText)) ?? [];
  if (signatureFormat) return signatureFormat;
  const format = EXTENSION_FORMATS.get(getExtension(fileName));
  const isBinary = leadingText.includes('\0');
  if (!format || (format === 'html' && isBinary)) {
    throw new AppError('unsupportedFile', `fileName ${fileName} has no supported format`);
  }
  return format;
}

/** Unlike `decodeURIComponent`, accepts a percent sign that starts no escape sequence. */
export function decodeUrlPath(path: string): string {
  return new URLSearchParams(`path=${path.replace(/[+&]/g, encodeURIComponent)}`).get('path') ?? '';
}

export function getFileNameFromUri(uri: string): string {
  return decodeUrlPath(uri).split('/').at(-1) ?? '';
}

/** Replaces a name without an extension, which is a content provider's identifier. */
export function getImportDisplayName(fileName: string, format: ImportFormat): string {
  return getExtension(fileName) === '' ? `Shared file.${format}` : fileName;
}
