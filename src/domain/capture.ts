import type { ConversionWarning } from './warnings';

const MEBIBYTE = 1024 * 1024;

/** Android's print step drops HTML above about 14.8 MiB. */
export const MAX_SNAPSHOT_BYTES = 12 * MEBIBYTE;

/** A page with more elements is refused before any work; its markup would not fit the snapshot. */
export const MAX_ELEMENT_COUNT = 400_000;

/** In UTF-16 code units. A local source holds its images at full resolution as data URLs. */
export const MAX_CAPTURE_LENGTH = 160 * MEBIBYTE;

export const MAX_RESOURCE_BYTES = 32 * MEBIBYTE;
export const MAX_TOTAL_RESOURCE_BYTES = 512 * MEBIBYTE;
export const MAX_RESOURCE_COUNT = 3000;
export const MAX_RESOURCE_URL_LENGTH = 8192;
export const RESOURCE_TIMEOUT_MS = 15_000;

/** The longest string that one message from the page carries. A multiple of 4, for base64. */
export const TRANSFER_CHUNK_LENGTH = 512 * 1024;

export type ColorScheme = 'light' | 'dark';

/** A serialized page whose resources are still references. It is JSON-serializable. */
export interface PageCapture {
  /** The temporary directory that holds every file of this capture. */
  directoryUri: string;
  /** One script-free UTF-8 HTML document with absolute URLs. */
  htmlUri: string;
  url: string;
  title: string;
  /** The value of `prefers-color-scheme` in the Preview. */
  colorScheme: ColorScheme;
  /** The font faces that the page used; the others are not fetched. */
  usedFontKeys: string[];
  /** The stylesheets that the page loaded, which can be stored before the HTML is parsed. */
  stylesheetUrls?: string[];
  warnings: ConversionWarning[];
}

/** A capture with all its resources stored, so that it renders without the Preview or a network. */
export interface StoredCapture extends PageCapture {
  /** A file with one StoredResource a line, as JSON. */
  resourceIndexUri: string;
}

export interface ResourceReference {
  /** Absolute, without a fragment. */
  url: string;
  type: 'stylesheet' | 'font' | 'image';
}

export interface StoredResource extends ResourceReference {
  /** A small resource is held in the index itself, which saves a file and its bridge calls. */
  content: { fileUri: string } | { base64: string };
  sizeBytes: number;
  contentType: string;
  /** The URL after redirects, against which a stylesheet's references resolve. */
  responseUrl: string;
}
