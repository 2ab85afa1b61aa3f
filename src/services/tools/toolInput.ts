import type { PickedFile } from '@/adapters/deviceApis';
import type { PdfSource } from '@/bridge/engine/pdfOperations';
import type { LibraryDocument } from '@/domain/library';
import type { TaskOptions } from '@/domain/task';

import { summarizePdf } from '../documents/summarizePdf';
import { verifyPassword } from '../documents/verifyPassword';
import type { Services } from '../Services';

/** A PDF that a tool reads: a Library document or a picked file. */
export interface ToolInput {
  uri: string;
  title: string;
  /** May be 0 while the input is locked. */
  pageCount: number;
  sizeBytes: number;
  encrypted: boolean;
  password?: string;
  /** Null for a picked file, which is not added to the Library. */
  document: LibraryDocument | null;
}

export function createDocumentInput(services: Services, document: LibraryDocument): ToolInput {
  const { title, pageCount, sizeBytes, encrypted } = document;
  const uri = services.files.getDocumentUri(document);
  return { uri, title, pageCount, sizeBytes, encrypted, document };
}

/** Deletes the picker's copy if it rejects. Otherwise the caller deletes it. */
export async function openPickedFile(
  services: Services,
  { uri, name }: PickedFile,
  task?: TaskOptions,
): Promise<ToolInput> {
  const title = name.replace(/(.)\.pdf$/i, '$1');
  const sizeBytes = (await services.fileSystem.getFileSize(uri)) ?? 0;
  const input = { uri, title, sizeBytes, document: null };
  try {
    const { pageCount, isEncrypted } = await summarizePdf(services, uri, task);
    return { ...input, pageCount, encrypted: isEncrypted };
  } catch (error) {
    await services.fileSystem.deleteFile(uri);
    throw error;
  }
}

export function isInputLocked(input: ToolInput): boolean {
  return input.encrypted && input.password === undefined;
}

/** Rejects with incorrectPassword unless `password` opens the input. */
export async function unlockInput(
  services: Services,
  input: ToolInput,
  password: string,
): Promise<ToolInput> {
  if (input.document) {
    const document = await verifyPassword(services, input.document, password);
    return { ...createDocumentInput(services, document), password };
  }
  const source = { uri: input.uri, password };
  const { pageCount } = await services.engine.runOperation('inspectPdf', source);
  return { ...input, pageCount, password };
}

export function toPdfSource({ uri, password, pageCount }: ToolInput): PdfSource {
  return { uri, password, expectedPageCount: pageCount };
}

/** Returns the password of a PDF made from `inputs`: that of the first encrypted one. */
export function getOutputPassword(inputs: ToolInput[]): string | undefined {
  return inputs.find((input) => input.encrypted)?.password;
}
