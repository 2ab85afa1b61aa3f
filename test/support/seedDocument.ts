import { PageSizes, PDFDocument } from 'pdf-lib';

import { saveDocument, type SaveDocumentRequest } from '@/services/documents/saveDocument';
import { EngineClient } from '@/services/engine/EngineClient';
import type { Storage } from '@/storage/openStorage';

import type { SimulatedDevice } from '../../dev/server/SimulatedDevice';

export interface DocumentSeed extends Partial<Omit<SaveDocumentRequest, 'temporaryUri'>> {
  title: string;
  /** By default, `pageCount` A4 pages that read "<title> page <n>". Encrypted bytes need `pageCount`. */
  bytes?: Uint8Array;
}

async function createNumberedPdf(title: string, pageCount: number) {
  const pdf = await PDFDocument.create();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const text = `${title} page ${pageNumber}`.replace(/[^ -~]/g, '?');
    pdf.addPage(PageSizes.A4).drawText(text, { x: 56, y: 760, size: 24 });
  }
  return pdf.save();
}

export async function seedDocument(device: SimulatedDevice, storage: Storage, seed: DocumentSeed) {
  const { bytes = await createNumberedPdf(seed.title, seed.pageCount ?? 1), ...fields } = seed;
  const relativePath = `cache/${device.apis.createId()}.pdf`;
  await device.storeFile(relativePath, bytes);
  return saveDocument(
    { ...device.apis, ...storage, engine: new EngineClient(device.apis.fileSystem) },
    {
      sourceType: 'import',
      sourceRef: null,
      encrypted: false,
      ...fields,
      pageCount: seed.pageCount ?? (await PDFDocument.load(bytes)).getPageCount(),
      temporaryUri: device.resolvePath(relativePath),
    },
  );
}
