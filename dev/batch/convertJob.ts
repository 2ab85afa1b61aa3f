import { z } from 'zod';

import { layoutSchema } from '@/domain/layoutSchema';

import type { BatchJobHandler } from './batchJob';
import { openChromiumPreview } from '../node/chromiumPreview';
import { convertSource } from '../node/convertSource';

const convertJobSchema = z.object({
  source: z.string(),
  entryPath: z.string().optional(),
  mode: z.enum(['original', 'article', 'select']).optional(),
  selectionRules: z
    .array(z.object({ selector: z.string(), action: z.enum(['keep', 'hide']) }))
    .optional(),
  layout: layoutSchema.partial().optional(),
});

export const runConvertJob: BatchJobHandler = async ({ browser, services }, job) => {
  const request = convertJobSchema.parse(job);
  const preview = await openChromiumPreview(browser);
  try {
    const startTime = performance.now();
    const { document, notices } = await convertSource(services, preview, request);
    const durationMs = performance.now() - startTime;
    return { fileUri: services.files.getDocumentUri(document), warnings: notices, durationMs };
  } finally {
    await preview.close();
  }
};
