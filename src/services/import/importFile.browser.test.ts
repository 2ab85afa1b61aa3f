import { truncate } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { PDFDocument } from 'pdf-lib';

import { IMPORT_LIMITS } from '@/domain/importedFile';
import { createZip } from '@test/support/createZip';
import { readUri } from '@test/support/engineTest';
import { expect, test } from '@test/support/importTest';

import { importFile } from './importFile';
import { loadSource } from '../conversion/loadSource';

/** Offsets in a ZIP central directory record. */
const FLAGS_OFFSET = 8;
const UNCOMPRESSED_SIZE_OFFSET = 24;

function createZipWithField(offset: number, value: number): Buffer {
  const zip = createZip({ 'index.html': '<p>Text</p>'.repeat(100) }, 6);
  zip.writeUInt32LE(value, zip.indexOf('PK\x01\x02') + offset);
  return zip;
}

function createZipWithEntries(entryCount: number): Buffer {
  const paths = Array.from({ length: entryCount }, (_, index) => `${index}.html`);
  return createZip(Object.fromEntries(paths.map((path) => [path, ''])));
}

const REFUSED_FILES: [string, string, () => string | Uint8Array][] = [
  ['blank.html', 'emptyFile', () => ' \r\n'],
  ['notes.txt', 'unsupportedFile', () => 'Plain text'],
  ['mail.html', 'unsupportedEncoding', () => '<meta charset="iso-2022-kr">'],
  ['letter.docx', 'unsupportedFile', () => createZip({ 'word/document.xml': '<w/>' })],
  ['photos.zip', 'noHtmlInArchive', () => createZip({ 'a.png': '', '__MACOSX/._a.html': '' })],
  ['truncated.zip', 'damagedArchive', () => createZip({ 'index.html': 'Text' }).subarray(0, 50)],
  ['encrypted.zip', 'encryptedArchive', () => createZipWithField(FLAGS_OFFSET, 1)],
  [
    'dense.zip',
    'archiveTooLarge',
    () => createZipWithField(UNCOMPRESSED_SIZE_OFFSET, IMPORT_LIMITS.unpackedBytes + 1),
  ],
  ['many.zip', 'tooManyArchiveEntries', () => createZipWithEntries(IMPORT_LIMITS.entryCount + 1)],
];

for (const [name, code, createContent] of REFUSED_FILES) {
  test(`refuses ${name} with ${code}`, async ({ importContent }) => {
    await expect(importContent(name, createContent())).rejects.toMatchObject({ code });
  });
}

test('refuses a file over 100 MB', async ({ services, writeInputFile }) => {
  const uri = await writeInputFile('large.zip', createZip({ 'index.html': 'Text' }));
  await truncate(fileURLToPath(uri), IMPORT_LIMITS.fileBytes + 1);
  await expect(importFile(services, { uri })).rejects.toMatchObject({ code: 'fileTooLarge' });
});

test('stops unpacking a member that exceeds its declared size', async ({
  services,
  createImportJob,
}) => {
  const job = await createImportJob('site.zip', createZipWithField(UNCOMPRESSED_SIZE_OFFSET, 10));
  await expect(loadSource(services, job)).rejects.toMatchObject({ code: 'damagedArchive' });
});

test('reports a member with a wrong checksum', async ({ services, createImportJob }) => {
  const zip = createZip({ 'index.html': 'Total: 100' });
  zip.write('9', zip.indexOf('100'));
  const job = await createImportJob('site.zip', zip);
  await expect(loadSource(services, job)).rejects.toMatchObject({ code: 'damagedArchive' });
});

test('lists the pages of an archive without an index', async ({ importContent }) => {
  const result = await importContent('book.zip', createZip({ 'b/2.htm': 'Four', '1.html': 'One' }));
  expect(result).toEqual({
    type: 'entryChoice',
    entries: [
      { path: '1.html', sizeBytes: 3 },
      { path: 'b/2.htm', sizeBytes: 4 },
    ],
  });
});

test('refuses an entryPath that the archive lacks', async ({ importContent }) => {
  const result = importContent('book.zip', createZip({ '1.html': 'One' }), '2.html');
  await expect(result).rejects.toMatchObject({ code: 'archiveEntryMissing' });
});

test('keeps a copy of the file for Retry', async ({ services, createImportJob }) => {
  const job = await createImportJob('page.html', '<p>Text</p>');
  expect(String(await readUri(services.files.getSourceUri(job.id)))).toBe('<p>Text</p>');
});

test('leaves no job when the copy fails', async ({ services, writeInputFile }) => {
  const jobCount = await services.jobs.countJobs();
  const fileSystem = { ...services.fileSystem, copyFile: () => Promise.reject(new Error('EIO')) };
  const uri = await writeInputFile('page.html', '<p>Text</p>');
  await expect(importFile({ ...services, fileSystem }, { uri })).rejects.toThrow('EIO');
  expect(await services.jobs.countJobs()).toBe(jobCount);
});

test('stores a PDF without a usable name in the library', async ({ importContent }) => {
  const pdf = await PDFDocument.create();
  const result = await importContent('1042', await pdf.save());
  expect(result).toMatchObject({ type: 'pdf', document: { title: 'Shared file', pageCount: 1 } });
});
