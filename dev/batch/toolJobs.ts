import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { z } from 'zod';

import { NOT_SMALLER_MESSAGE } from '@/domain/compression';
import type { LibraryDocument } from '@/domain/library';
import { listPageNumbers, parsePageRanges } from '@/domain/pageRanges';
import { openAnnotationDraft, saveAnnotationDraft } from '@/services/annotations/annotationDraft';
import type { Services } from '@/services/Services';
import { runInTemporaryDirectory } from '@/services/temporaryFiles';
import { compressDocument } from '@/services/tools/compressDocument';
import { exportPng } from '@/services/tools/exportPng';
import { exportText } from '@/services/tools/exportText';
import { mergeDocuments } from '@/services/tools/mergeDocuments';
import { protectDocument } from '@/services/tools/protectDocument';
import { rotateAndCropPages } from '@/services/tools/rotateAndCropPages';
import { extractPages, reorderPages } from '@/services/tools/selectPages';
import {
  isInputLocked,
  openPickedFile,
  unlockInput,
  type ToolInput,
} from '@/services/tools/toolInput';

import type { BatchJobHandler, BatchJobOutput } from './batchJob';

const passwordSchema = z.string().nullish();
const inputJobSchema = z.object({ inputPath: z.string(), password: passwordSchema });
const mergeJobSchema = z.object({ inputPaths: z.array(z.string()), password: passwordSchema });
const cropBoxSchema = z.object({
  x: z.number(),
  y: z.number(),
  width: z.number().positive(),
  height: z.number().positive(),
});
const annotationSchema = z.object({
  page: z.int(),
  kind: z.enum(['ink', 'highlight', 'note']),
  points: z.array(z.tuple([z.number(), z.number()])),
  color: z.string(),
  text: z.string().nullable().default(null),
  strokeWidth: z.number().nullable().default(null),
});

/** Opens a copy of the file, as the document picker would supply it. */
async function openInput(
  services: Services,
  directoryUri: string,
  { inputPath, password }: z.infer<typeof inputJobSchema>,
): Promise<ToolInput> {
  const uri = directoryUri + services.createId();
  await services.fileSystem.copyFile(pathToFileURL(inputPath).href, uri);
  const input = await openPickedFile(services, { uri, name: path.basename(inputPath) });
  return isInputLocked(input) ? unlockInput(services, input, password ?? '') : input;
}

function toOutput(services: Services, document: LibraryDocument): BatchJobOutput {
  return { fileUri: services.files.getDocumentUri(document) };
}

/** Returns the handler of a job type that has one input and the fields of `shape`. */
function createJobHandler<Shape extends z.ZodRawShape>(
  shape: Shape,
  runTool: (
    services: Services,
    input: ToolInput,
    fields: z.infer<z.ZodObject<Shape>>,
  ) => Promise<BatchJobOutput>,
): BatchJobHandler {
  return ({ services }, job) =>
    runInTemporaryDirectory(services, async (directoryUri) => {
      const fields = z.object(shape).parse(job);
      const input = await openInput(services, directoryUri, inputJobSchema.parse(job));
      return runTool(services, input, fields);
    });
}

export const TOOL_JOB_HANDLERS: Record<string, BatchJobHandler> = {
  merge: ({ services }, job) =>
    runInTemporaryDirectory(services, async (directoryUri) => {
      const { inputPaths, password } = mergeJobSchema.parse(job);
      const inputs: ToolInput[] = [];
      for (const inputPath of inputPaths) {
        inputs.push(await openInput(services, directoryUri, { inputPath, password }));
      }
      return toOutput(services, await mergeDocuments(services, { inputs }));
    }),

  extract: createJobHandler({ ranges: z.string() }, async (services, input, { ranges }) => {
    const pageNumbers = listPageNumbers(parsePageRanges(ranges, input.pageCount));
    return toOutput(services, await extractPages(services, { input, pageNumbers }));
  }),

  reorder: createJobHandler({ pageNumbers: z.array(z.int()) }, async (services, input, fields) =>
    toOutput(services, await reorderPages(services, { input, ...fields })),
  ),

  rotate: createJobHandler(
    { pageNumber: z.int(), degrees: z.int().multipleOf(90) },
    async (services, input, { pageNumber, degrees }) => {
      const edits = [{ pageNumber, rotation: degrees, cropBox: null }];
      return toOutput(services, await rotateAndCropPages(services, { input, edits }));
    },
  ),

  crop: createJobHandler(
    { pageNumber: z.int(), cropBox: cropBoxSchema },
    async (services, input, fields) => {
      const edits = [{ ...fields, rotation: 0 }];
      return toOutput(services, await rotateAndCropPages(services, { input, edits }));
    },
  ),

  compress: createJobHandler(
    { level: z.enum(['low', 'medium', 'high']) },
    async (services, input, { level }) => {
      const { document } = await compressDocument(services, { input, level });
      if (!document) return { fileUri: null, warnings: [NOT_SMALLER_MESSAGE] };
      return toOutput(services, document);
    },
  ),

  protect: createJobHandler({ newPassword: z.string() }, async (services, input, fields) =>
    toOutput(services, await protectDocument(services, { input, ...fields })),
  ),

  annotate: createJobHandler(
    { annotations: z.array(annotationSchema) },
    async (services, input, { annotations }) => {
      const draft = await openAnnotationDraft(services, input);
      const additions = annotations.map((fields) => ({ ...fields, id: services.createId() }));
      const allAnnotations = [...draft.annotations, ...additions];
      return toOutput(services, await saveAnnotationDraft(services, draft, allAnnotations));
    },
  ),

  exportText: createJobHandler({}, async (services, input) => {
    const { file } = await exportText(services, { input });
    return { fileUri: file.uri };
  }),

  exportPng: createJobHandler(
    { pageNumber: z.int(), dpi: z.number().positive() },
    async (services, input, { pageNumber, dpi }) => {
      const { file } = await exportPng(services, { input, pageNumbers: [pageNumber], dpi });
      return { fileUri: file.uri };
    },
  ),
};
