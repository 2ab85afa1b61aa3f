import { z } from 'zod';

import { DEFAULT_LAYOUT } from '@/domain/layout';
import { layoutSchema } from '@/domain/layoutSchema';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

/** Returns a schema in which each missing or invalid field takes its value from `defaults`. */
function mergeOverDefaults<Value extends object>(
  schema: z.ZodType<Value>,
  defaults: Value,
): z.ZodType<Value> {
  function mergeValidFields(fields: Record<string, unknown>): Value {
    return Object.entries(fields).reduce(
      (merged, [name, value]) => schema.safeParse({ ...merged, [name]: value }).data ?? merged,
      defaults,
    );
  }
  return schema.or(z.record(z.string(), z.unknown()).transform(mergeValidFields));
}

export const storedLayoutSchema = mergeOverDefaults(layoutSchema, DEFAULT_LAYOUT);

const articleOptionsSchema = z.object({
  textSizePt: z.number().positive(),
  typeface: z.enum(['serif', 'sans']),
  includesImages: z.boolean(),
});

const storedSettingsSchema = mergeOverDefaults(
  z.object({
    defaultLayout: storedLayoutSchema,
    defaultMode: z.enum(['original', 'article', 'select']),
    fileNamePattern: z.string(),
    appearance: z.enum(['system', 'light', 'dark']),
    articleOptions: mergeOverDefaults(articleOptionsSchema, DEFAULT_SETTINGS.articleOptions),
  }),
  DEFAULT_SETTINGS,
);

/** Returns the defaults if `json` is absent or is not a JSON object. */
export function parseStoredSettings(json: string | null): Settings {
  try {
    return storedSettingsSchema.parse(JSON.parse(json ?? '{}'));
  } catch {
    return DEFAULT_SETTINGS;
  }
}
