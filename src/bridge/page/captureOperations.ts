import type { z } from 'zod';

export interface CaptureRequests {}

export const CAPTURE_RESULT_SCHEMAS = {} satisfies Record<keyof CaptureRequests, z.ZodType>;

export const CAPTURE_EVENT_SCHEMAS = {};
