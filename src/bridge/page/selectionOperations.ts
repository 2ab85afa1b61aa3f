import type { z } from 'zod';

export interface SelectionRequests {}

export const SELECTION_RESULT_SCHEMAS = {} satisfies Record<keyof SelectionRequests, z.ZodType>;

export const SELECTION_EVENT_SCHEMAS = {};
