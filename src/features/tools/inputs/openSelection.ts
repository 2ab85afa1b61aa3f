import type { PickedFile } from '@/adapters/deviceApis';
import { throwIfCancelled } from '@/domain/task';
import type { Services } from '@/services/Services';
import { createDocumentInput, openPickedFile, type ToolInput } from '@/services/tools/toolInput';

export interface InputSelection {
  documentIds: string[];
  pickedFiles: PickedFile[];
  /** The verified password of the encrypted document among `documentIds`. */
  password?: string;
}

export interface RejectedFile extends PickedFile {
  error: unknown;
}

/** Opens the documents and then the files. A file that cannot be read does not affect the others. */
export async function openSelection(
  services: Services,
  { documentIds, pickedFiles, password }: InputSelection,
  signal?: AbortSignal,
): Promise<{ inputs: ToolInput[]; rejectedFiles: RejectedFile[] }> {
  const documents = await services.documents.getDocuments(documentIds);
  const inputs: ToolInput[] = documents.map((document) => ({
    ...createDocumentInput(services, document),
    password,
  }));
  const rejectedFiles: RejectedFile[] = [];
  for (const pickedFile of pickedFiles) {
    try {
      inputs.push(await openPickedFile(services, pickedFile, { signal }));
    } catch (error) {
      throwIfCancelled(signal);
      rejectedFiles.push({ ...pickedFile, error });
    }
  }
  return { inputs, rejectedFiles };
}
