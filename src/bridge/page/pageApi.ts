import { z } from 'zod';

import {
  CAPTURE_EVENT_SCHEMAS,
  CAPTURE_RESULT_SCHEMAS,
  type CaptureRequests,
} from './captureOperations';
import {
  SELECTION_EVENT_SCHEMAS,
  SELECTION_RESULT_SCHEMAS,
  type SelectionRequests,
} from './selectionOperations';

const resultSchemas = { ...CAPTURE_RESULT_SCHEMAS, ...SELECTION_RESULT_SCHEMAS };
const eventSchemas = {
  ...CAPTURE_EVENT_SCHEMAS,
  ...SELECTION_EVENT_SCHEMAS,
  /** Sent after each injection of the page script, once the document has been parsed. */
  documentReady: z.object({
    documentId: z.string().max(64),
    url: z.string(),
    hasContent: z.boolean(),
  }),
};

export type PageRequests = CaptureRequests & SelectionRequests;
export type PageOperationName = keyof PageRequests;
export type PageResults = { [Name in PageOperationName]: z.infer<(typeof resultSchemas)[Name]> };
export type PageEventName = keyof typeof eventSchemas;
export type PageEvents = { [Name in PageEventName]: z.infer<(typeof eventSchemas)[Name]> };

// The page script shares its globals with the page, so the app validates everything that it sends.
export const PAGE_RESULT_SCHEMAS: { [Name in PageOperationName]: z.ZodType<PageResults[Name]> } =
  resultSchemas;
export const PAGE_EVENT_SCHEMAS: { [Name in PageEventName]: z.ZodType<PageEvents[Name]> } =
  eventSchemas;

export type PageEventEmitter = <Name extends PageEventName>(
  name: Name,
  payload: PageEvents[Name],
) => void;

export type PageHandlers<Names extends PageOperationName = PageOperationName> = {
  [Name in Names]: (
    request: PageRequests[Name],
    emitEvent: PageEventEmitter,
  ) => PageResults[Name] | Promise<PageResults[Name]>;
};

/** What the app calls in the page script. */
export interface PageApi {
  runOperation: <Name extends PageOperationName>(
    name: Name,
    request: PageRequests[Name],
  ) => unknown;
}

/** What the page script calls in the app. */
export interface PageHostApi {
  emitEvent: (name: unknown, payload: unknown) => void;
}
