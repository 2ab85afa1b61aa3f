import type { ConversionWarning } from './warnings';

/** A serialized page whose resources are still references. It is JSON-serializable. */
export interface PageCapture {
  /** The temporary directory that holds every file of this capture. */
  directoryUri: string;
  /** One script-free UTF-8 HTML document with absolute URLs. */
  htmlUri: string;
  url: string;
  title: string;
  warnings: ConversionWarning[];
}

/** A capture with all its resources stored, so that it renders without the Preview or a network. */
export interface StoredCapture extends PageCapture {
  resourceIndexUri: string;
}
