import type { LibraryDocument } from '@/domain/library';
import { validateNewPassword } from '@/domain/password';
import type { TaskOptions } from '@/domain/task';

import type { Services } from '../Services';
import { createDerivedDocument } from './derivedDocument';
import { runToolOperation } from './runToolOperation';
import { toPdfSource, type ToolInput } from './toolInput';

/** `newPassword` replaces the password of an encrypted input. */
export async function protectDocument(
  services: Services,
  { input, newPassword }: { input: ToolInput; newPassword: string },
  task?: TaskOptions,
): Promise<LibraryDocument> {
  const passwordError = validateNewPassword(newPassword);
  if (passwordError) throw passwordError;
  const source = toPdfSource(input);
  const derivation = { parent: input, titleSuffix: 'protected', task };
  return createDerivedDocument(services, derivation, (outputUri) =>
    runToolOperation(services, 'encryptPdf', { ...source, newPassword, outputUri }, task),
  );
}
