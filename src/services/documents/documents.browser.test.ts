import type { LibraryDocument } from '@/domain/library';
import { createEncryptedPdf } from '@test/support/createEncryptedPdf';
import { test as engineTest, expect, readUri } from '@test/support/engineTest';
import { readPdf } from '@test/support/readPdf';
import { createSamplePdf } from '@test/support/samplePdfs';

import { deleteDocuments } from './deleteDocuments';
import { ensureThumbnail } from './ensureThumbnail';
import { importPdf } from './importPdf';
import { printDocument } from './printDocument';
import { verifyPassword } from './verifyPassword';

const test = engineTest.extend<{
  importContent: (content: Uint8Array | string) => Promise<LibraryDocument>;
}>({
  importContent: ({ services, writeInputFile }, provideFixture) =>
    provideFixture(async (content) =>
      importPdf(services, { uri: await writeInputFile('input', content), name: 'Lease.PDF' }),
    ),
});

test.describe('importPdf', () => {
  test('stores the file unchanged under its name', async ({ services, importContent }) => {
    const bytes = await createSamplePdf('Lease', 3);

    const document = await importContent(bytes);

    expect(document).toMatchObject({ title: 'Lease', sourceType: 'import', pageCount: 3 });
    expect(await readUri(services.files.getDocumentUri(document))).toEqual(Buffer.from(bytes));
  });

  test('rejects a file that is not a PDF', async ({ importContent }) => {
    await expect(importContent('<h1>Hi</h1>')).rejects.toMatchObject({ code: 'notPdf' });
  });
});

test.describe('verifyPassword', () => {
  test('stores the page count of an encrypted import', async ({ services, importContent }) => {
    const document = await importContent(await createEncryptedPdf(2, 'abcd'));

    await verifyPassword(services, document, 'abcd');

    expect(document).toMatchObject({ encrypted: true, pageCount: 0 });
    expect(await services.documents.getDocument(document.id)).toMatchObject({ pageCount: 2 });
  });
});

test.describe('printDocument', () => {
  for (const password of ['abcd', '']) {
    test(`decrypts a PDF with user password "${password}"`, async ({ services, importContent }) => {
      const document = await importContent(await createEncryptedPdf(2, password));
      let printedUri = '';
      const openPrintDialog = (uri: string) => Promise.resolve(void (printedUri = uri));
      const printer = { ...services.printer, openPrintDialog };

      await printDocument({ ...services, printer }, document, password || undefined);

      expect(await readPdf(await readUri(printedUri))).toMatchObject({
        pageCount: 2,
        metadata: { EncryptFilterName: null },
      });
    });
  }
});

test.describe('ensureThumbnail', () => {
  test('renders a JPEG file', async ({ services, importContent }) => {
    const document = await importContent(await createSamplePdf('Lease', 1));

    const thumbnailUri = await ensureThumbnail(services, document);

    expect((await readUri(thumbnailUri!)).toString('hex', 0, 3)).toBe('ffd8ff');
  });

  test('renders nothing for an encrypted document', async ({ services, importContent }) => {
    const document = await importContent(await createEncryptedPdf(1, 'abcd'));

    expect(await ensureThumbnail(services, document)).toBeNull();
  });

  test('leaves no file of a document deleted meanwhile', async ({ services, importContent }) => {
    const document = await importContent(await createSamplePdf('Lease', 1));
    const fileSystem = {
      ...services.fileSystem,
      async moveFile(sourceUri: string, destinationUri: string) {
        await deleteDocuments(services, [document.id]);
        await services.fileSystem.moveFile(sourceUri, destinationUri);
      },
    };

    await ensureThumbnail({ ...services, fileSystem }, document);

    expect(await fileSystem.getFileSize(services.files.getThumbnailUri(document)!)).toBeNull();
  });
});
