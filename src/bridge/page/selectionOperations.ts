import { z } from 'zod';

import type { SelectionRule } from '@/domain/conversionJob';

const MAX_RULE_COUNT = 1000;

/** CSS colours of the outline and of the text on its name tag. */
export interface OutlineColors {
  accent: string;
  text: string;
}

export interface SelectionRequests {
  /** Shows `rules` and intercepts taps. A repeated call replaces the rules and clears the target. */
  startSelection: { rules: SelectionRule[]; colors: OutlineColors };
  stopSelection: null;
  /** Moves the target to its nearest larger ancestor. */
  selectParent: null;
  /** Returns the current rules with one more for the target, without applying them. */
  createSelectionRule: { action: SelectionRule['action'] };
}

const selectorSchema = z.string().max(4096);
const labelSchema = z.string().max(200);
const ruleSchema = z.object({
  selector: selectorSchema,
  action: z.enum(['keep', 'hide']),
  label: labelSchema.optional(),
});

export const SELECTION_RESULT_SCHEMAS = {
  startSelection: z.void(),
  stopSelection: z.void(),
  selectParent: z.void(),
  createSelectionRule: z.array(ruleSchema).max(MAX_RULE_COUNT),
} satisfies Record<keyof SelectionRequests, z.ZodType>;

const statusSchema = z.object({
  /** The outlined element. */
  target: z.object({ label: labelSchema, hasParent: z.boolean() }).nullable(),
  unmatchedSelectors: z.array(selectorSchema).max(MAX_RULE_COUNT),
});

export type SelectionStatus = z.infer<typeof statusSchema>;

export const SELECTION_EVENT_SCHEMAS = { selectionChanged: statusSchema };
