import type { AnnotationOperations } from './annotationOperations';
import type { ArticleOperations } from './articleOperations';
import type { FinalizeOperations } from './finalizeOperations';
import type { HtmlOperations } from './htmlOperations';
import type { ImportOperations } from './importOperations';
import type { PdfOperations } from './pdfOperations';

/**
 * Every engine operation, as `name: { request, result }`. Both are small JSON values: content is
 * passed as a file URI. An operation must be safe to run again after an engine restart.
 */
type EngineOperations = AnnotationOperations &
  ArticleOperations &
  FinalizeOperations &
  HtmlOperations &
  ImportOperations &
  PdfOperations;

export type EngineOperationName = keyof EngineOperations;
export type EngineRequest<Name extends EngineOperationName> = EngineOperations[Name]['request'];
export type EngineResult<Name extends EngineOperationName> = EngineOperations[Name]['result'];

/** Receives the completed fraction of an operation, from 0 to 1. */
export type ProgressReporter = (fraction: number) => void;

export type EngineHandlers<Names extends EngineOperationName = EngineOperationName> = {
  [Name in Names]: (
    request: EngineRequest<Name>,
    reportProgress: ProgressReporter,
  ) => Promise<EngineResult<Name>>;
};

/** What the app calls in the engine. */
export interface EngineApi {
  runOperation: <Name extends EngineOperationName>(
    name: Name,
    request: EngineRequest<Name>,
    operationId: number,
  ) => Promise<EngineResult<Name>>;
}

/** A multiple of 3, so that base64 chunks need no padding. */
export const FILE_CHUNK_BYTES = 510 * 1024;

/** What the engine calls in the app. */
export interface EngineHostApi {
  getFileSize: (uri: string) => Promise<number | null>;
  readBase64: (uri: string, position: number, length: number) => Promise<string>;
  /** Creates an empty file, after checking that `sizeBytes` will fit. */
  createFile: (uri: string, sizeBytes: number) => Promise<void>;
  appendBase64: (uri: string, base64: string) => Promise<void>;
  appendText: (uri: string, text: string) => Promise<void>;
  reportProgress: (operationId: number, fraction: number) => void;
}
