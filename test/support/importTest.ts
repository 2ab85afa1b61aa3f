import type { ConversionJob } from '@/domain/conversionJob';
import { loadSource, type PageSource } from '@/services/conversion/loadSource';
import { importFile, type ImportResult } from '@/services/import/importFile';

import { test as engineTest } from './engineTest';

type FileContent = string | Uint8Array;

interface Fixtures {
  importContent: (name: string, content: FileContent, entryPath?: string) => Promise<ImportResult>;
  createImportJob: (name: string, content: FileContent) => Promise<ConversionJob>;
  /** Imports a file and loads it in `preview`. */
  previewFile: (name: string, content: FileContent) => Promise<PageSource>;
}

export const test = engineTest.extend<Fixtures>({
  importContent: ({ services, writeInputFile }, provideFixture) =>
    provideFixture(async (name, content, entryPath) =>
      importFile(services, { uri: await writeInputFile(name, content), entryPath }),
    ),
  createImportJob: ({ importContent }, provideFixture) =>
    provideFixture(async (name, content) => {
      const result = await importContent(name, content);
      if (result.type !== 'job') throw new Error(`importing ${name} gave type ${result.type}`);
      return result.job;
    }),
  previewFile: ({ services, preview, createImportJob }, provideFixture) =>
    provideFixture(async (name, content) => {
      const source = await loadSource(services, await createImportJob(name, content));
      if (source.type !== 'page') throw new Error(`loading ${name} gave type ${source.type}`);
      await preview.loadPage(source);
      await preview.page.waitForLoadState('load');
      return source;
    }),
});

export { expect } from '@playwright/test';
