import type { LibraryDocument } from '@/domain/library';
import { importPdf } from '@/services/documents/importPdf';
import { createDocumentInput, type ToolInput } from '@/services/tools/toolInput';

import { readUri, test as engineTest } from './engineTest';
import { createSamplePdf, type PdfFeature } from './samplePdfs';

interface Fixtures {
  /** Adds a sample PDF to the library, and returns it as a tool's input. */
  addSample: (name: string, pageCount: number, features?: PdfFeature[]) => Promise<ToolInput>;
  readBytes: (document: LibraryDocument) => Promise<Buffer>;
}

export const test = engineTest.extend<Fixtures>({
  addSample: ({ services, writeInputFile }, provideFixture) =>
    provideFixture(async (name, pageCount, features) => {
      const bytes = await createSamplePdf(name, pageCount, features);
      const uri = await writeInputFile(`${services.createId()}.pdf`, bytes);
      return createDocumentInput(services, await importPdf(services, { uri, name: `${name}.pdf` }));
    }),
  readBytes: ({ services }, provideFixture) =>
    provideFixture((document) => readUri(services.files.getDocumentUri(document))),
});

export { expect } from '@playwright/test';
