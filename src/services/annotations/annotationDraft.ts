import type { Annotation } from '@/domain/annotation';
import type { LibraryDocument } from '@/domain/library';
import type { TaskOptions } from '@/domain/task';

import { saveDocument } from '../documents/saveDocument';
import type { Services } from '../Services';
import { populateTemporaryDirectory, runInTemporaryDirectory } from '../temporaryFiles';
import { describeDerivedDocument } from '../tools/derivedDocument';
import { toPdfSource, type ToolInput } from '../tools/toolInput';

const TITLE_SUFFIX = 'annotated';

/** A document taken apart for editing. */
export interface AnnotationDraft {
  input: ToolInput;
  /** The document without `annotations`. */
  background: ToolInput;
  annotations: Annotation[];
  /** A temporary directory, which the caller deletes. */
  directoryUri: string;
}

/**
 * Reads earlier annotations from the PDF instead of from their rows: the PDF also has an encrypted
 * document's note text, and the right positions after a tool has moved or rotated pages.
 */
export function openAnnotationDraft(
  services: Services,
  input: ToolInput,
  task?: TaskOptions,
): Promise<AnnotationDraft> {
  return populateTemporaryDirectory(services, async (directoryUri) => {
    const outputUri = `${directoryUri}background.pdf`;
    const request = { ...toPdfSource(input), outputUri };
    const contents = await services.engine.runOperation('detachAnnotations', request, task);
    return {
      input,
      background: contents.length > 0 ? { ...input, uri: outputUri } : input,
      annotations: contents.map((content) => ({ ...content, id: services.createId() })),
      directoryUri,
    };
  });
}

/** Stores the draft's background with `annotations` as a new version of its document. */
export function saveAnnotationDraft(
  services: Services,
  { input, background }: AnnotationDraft,
  annotations: Annotation[],
): Promise<LibraryDocument> {
  return runInTemporaryDirectory(services, async (directoryUri) => {
    const outputUri = `${directoryUri}annotated.pdf`;
    const request = { ...toPdfSource(background), outputUri, annotations };
    const summary = await services.engine.runOperation('addAnnotations', request);
    const parent = { ...input, title: input.title.replace(` (${TITLE_SUFFIX})`, '') };
    return saveDocument(services, {
      ...describeDerivedDocument({ parent, titleSuffix: TITLE_SUFFIX }, outputUri, summary),
      annotations,
    });
  });
}
