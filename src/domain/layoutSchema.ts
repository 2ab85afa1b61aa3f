import { z } from 'zod';

import type { LayoutSettings } from './layout';

/** Checks the type of each field; `validateLayout` checks the ranges. */
export const layoutSchema = z.object({
  paper: z.enum(['A4', 'A3', 'A5', 'Letter', 'Legal', 'custom']),
  widthMm: z.number(),
  heightMm: z.number(),
  orientation: z.enum(['portrait', 'landscape']),
  margins: z.object({ top: z.number(), right: z.number(), bottom: z.number(), left: z.number() }),
  scale: z.number(),
  imageDpi: z.literal([72, 150, 300]),
  backgrounds: z.boolean(),
  fixedElements: z.boolean(),
  headerText: z.string(),
  footerText: z.string(),
  numbering: z.enum(['none', 'n', 'n / total']),
  watermarkText: z.string(),
  watermarkOpacity: z.number(),
  watermarkAngle: z.number(),
  metaTitle: z.string(),
  metaAuthor: z.string(),
  metaSubject: z.string(),
}) satisfies z.ZodType<LayoutSettings>;
