import { z } from 'zod';

import {
  MAX_CAPTURE_LENGTH,
  MAX_RESOURCE_BYTES,
  MAX_RESOURCE_COUNT,
  MAX_RESOURCE_URL_LENGTH,
  TRANSFER_CHUNK_LENGTH,
  type ResourceReference,
} from '@/domain/capture';
import type { SelectionRule } from '@/domain/conversionJob';

export interface CaptureRequests {
  captureDocument: { viewportWidthPx: number; selectionRules: SelectionRule[] };
  /** Stops the running capture, and returns once the page is restored. */
  cancelCapture: null;
  /** Fetches with the page's origin, cookies and cache. */
  fetchResource: ResourceReference;
  /** Reads an image or stylesheet from the document, for a URL that cannot be fetched again. */
  readLoadedResource: ResourceReference;
  readNextChunk: { transferId: number };
}

/** The start of a string that the page sends in chunks. */
export interface Transfer {
  transferId: number;
  chunkCount: number;
  firstChunk: string;
}

const chunkSchema = z.string().max(TRANSFER_CHUNK_LENGTH);

function createTransferSchema(maxLength: number): z.ZodType<Transfer> {
  return z.object({
    transferId: z.int(),
    chunkCount: z.int().max(Math.ceil(maxLength / TRANSFER_CHUNK_LENGTH) + 1),
    firstChunk: chunkSchema,
  });
}

const resourceSchema = z.discriminatedUnion('status', [
  z.object({
    status: z.literal('loaded'),
    contentType: z.string().max(256),
    responseUrl: z.string().max(MAX_RESOURCE_URL_LENGTH),
    base64: createTransferSchema((MAX_RESOURCE_BYTES * 4) / 3),
  }),
  /** The page may not read the resource, but the app might. */
  z.object({ status: z.literal('blocked') }),
  z.object({ status: z.literal('failed') }),
]);

export const CAPTURE_RESULT_SCHEMAS = {
  captureDocument: z.object({
    html: createTransferSchema(MAX_CAPTURE_LENGTH),
    url: z.string().max(MAX_RESOURCE_URL_LENGTH),
    title: z.string().max(1000),
    colorScheme: z.enum(['light', 'dark']),
    usedFontKeys: z.array(z.string().max(1000)).max(5000),
    stylesheetUrls: z.array(z.string().max(MAX_RESOURCE_URL_LENGTH)).max(MAX_RESOURCE_COUNT),
    unmatchedRuleCount: z.int().nonnegative(),
    /** The number of screens after which scrolling stopped, or null if it reached the end. */
    truncatedScreenCount: z.int().nonnegative().nullable(),
  }),
  cancelCapture: z.null(),
  fetchResource: resourceSchema,
  readLoadedResource: resourceSchema,
  readNextChunk: chunkSchema,
} satisfies Record<keyof CaptureRequests, z.ZodType>;

export const CAPTURE_EVENT_SCHEMAS = {
  captureProgress: z.object({ fraction: z.number().min(0).max(1) }),
};
