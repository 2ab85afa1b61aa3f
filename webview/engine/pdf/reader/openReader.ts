import type { PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import type { DocumentInitParameters } from 'pdfjs-dist/types/src/display/api';

import { AppError, toAppError } from '@/domain/errors';

import { EmbeddedDataFactory } from './EmbeddedDataFactory';
import { getDocument, VerbosityLevel } from './pdfJs';

export interface PdfReader {
  document: PDFDocumentProxy;
  /** Whether the PDF needed its password to open. */
  isEncrypted: boolean;
}

/** Opens a PDF with pdf.js. The caller destroys the document. */
export async function openReader(
  parameters: DocumentInitParameters,
  password?: string,
): Promise<PdfReader> {
  const loadingTask = getDocument({
    BinaryDataFactory: EmbeddedDataFactory,
    isEvalSupported: false,
    // Android has no Helvetica, Times or Courier.
    useSystemFonts: false,
    verbosity: VerbosityLevel.ERRORS,
    ...parameters,
  });

  // pdf.js tries the empty password first, and asks again after each incorrect one.
  let passwordRequestCount = 0;
  loadingTask.onPassword = (submitPassword: (response: string | Error) => void): void => {
    passwordRequestCount += 1;
    submitPassword(password && passwordRequestCount === 1 ? password : new Error('no password'));
  };

  try {
    return { document: await loadingTask.promise, isEncrypted: passwordRequestCount > 0 };
  } catch (error) {
    await loadingTask.destroy();
    if (error instanceof Error && error.name === 'PasswordException') {
      throw new AppError(password ? 'incorrectPassword' : 'passwordRequired', error.message);
    }
    throw toAppError(error, 'damagedPdf');
  }
}
