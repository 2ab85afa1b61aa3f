import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { Route } from '@playwright/test';
import { subHours } from 'date-fns';

import type { SqlConnection } from '@/adapters/deviceApis';
import { AppError } from '@/domain/errors';
import type { LibraryDocument } from '@/domain/library';
import { createCodeJob, createJob } from '@/services/conversion/createJob';
import { failJob } from '@/services/conversion/failJob';
import type { ConversionResult } from '@/services/conversion/renderCapture';
import { deleteDocuments } from '@/services/documents/deleteDocuments';
import { openServices, type Services } from '@/services/Services';
import { protectDocument } from '@/services/tools/protectDocument';
import { createDocumentInput } from '@/services/tools/toolInput';

import {
  SAMPLE_DOCUMENTS,
  SAMPLE_FOLDER_NAMES,
  SAMPLE_LABEL_COLORS,
  SAMPLE_PASSWORD,
  type SampleDocument,
} from './sampleDocuments';
import { openChromiumPreview, type ChromiumPreview } from '../node/chromiumPreview';
import { convertSource, runConversionJob } from '../node/convertSource';
import type { HeadlessApp } from '../node/headlessApp';
import type { SimulatedDevice } from '../server/SimulatedDevice';
import { fetchFixture } from '../sites/fixtureSites';
import { FIXTURE_URLS } from '../sites/fixtureUrls';

const FAILED_JOB_AGE_HOURS = 26;

type StoredSample = SampleDocument & { documentId: string };

async function fulfillWithFixture(route: Route): Promise<void> {
  const response = await fetchFixture(new Request(route.request().url()));
  const body = Buffer.from(await response.arrayBuffer());
  await route.fulfill({
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body,
  });
}

async function convertSample(
  services: Services,
  preview: ChromiumPreview,
  sample: SampleDocument,
): Promise<ConversionResult> {
  if (sample.sourceType === 'url') return convertSource(services, preview, sample);
  const filePath = path.join(__dirname, 'pages', sample.source);
  if (sample.sourceType === 'file')
    return convertSource(services, preview, { ...sample, source: filePath });
  const job = await createCodeJob(services, await readFile(filePath, 'utf8'));
  return runConversionJob(services, preview, job, sample);
}

async function replaceWithProtectedCopy(
  services: Services,
  original: LibraryDocument,
): Promise<LibraryDocument> {
  const input = createDocumentInput(services, original);
  const copy = await protectDocument(services, { input, newPassword: SAMPLE_PASSWORD });
  await deleteDocuments(services, [original.id]);
  await services.documents.renameDocument(copy.id, original.title);
  return copy;
}

async function organizeSamples(
  { folders, labels, documents }: Services,
  samples: StoredSample[],
): Promise<void> {
  for (const name of SAMPLE_FOLDER_NAMES) {
    const folder = await folders.createFolder(name);
    const members = samples.filter((sample) => sample.folderName === name);
    await documents.moveDocuments(
      members.map((sample) => sample.documentId),
      folder.id,
    );
  }
  for (const [name, color] of Object.entries(SAMPLE_LABEL_COLORS)) {
    const label = await labels.createLabel({ name, color });
    for (const { labelName, documentId } of samples) {
      if (labelName === name) await labels.addDocumentLabel(documentId, label.id);
    }
  }
}

/** Uses SQL because the app has no reason to change a creation date. */
async function backdateSample(
  connection: SqlConnection,
  { documentId, ageHours }: StoredSample,
): Promise<void> {
  const parameters = [subHours(new Date(), ageHours).toISOString(), documentId];
  await connection.runStatement(
    'UPDATE documents SET createdAt = ?1, updatedAt = ?1 WHERE id = ?2',
    parameters,
  );
  await connection.runStatement(
    'UPDATE conversionJobs SET createdAt = ?1 WHERE documentId = ?2',
    parameters,
  );
}

async function addFailedJob(services: Services): Promise<void> {
  const job = await createJob(services, { sourceType: 'url', source: FIXTURE_URLS.hangingRequest });
  await failJob(services, job.id, new AppError('offline', 'the sample job has no connection'));
  await services.jobs.updateJob(job.id, {
    createdAt: subHours(new Date(), FAILED_JOB_AGE_HOURS).toISOString(),
  });
}

/** Fills the library of `device` through the app's own conversion pipeline and tools. */
export async function createSampleLibrary(
  headlessApp: HeadlessApp,
  device: SimulatedDevice,
): Promise<void> {
  const services = { ...(await openServices(device.apis)), engine: headlessApp.services.engine };
  const connection = await device.apis.database.openConnection();
  const storedSamples: StoredSample[] = [];
  for (const sample of SAMPLE_DOCUMENTS) {
    const preview = await openChromiumPreview(headlessApp.browser);
    await preview.page.route(/^https:/, fulfillWithFixture);
    const { document } = await convertSample(services, preview, sample).finally(preview.close);
    await backdateSample(connection, { ...sample, documentId: document.id });
    const { id: documentId } = sample.isProtected
      ? await replaceWithProtectedCopy(services, document)
      : document;
    await backdateSample(connection, { ...sample, documentId });
    storedSamples.push({ ...sample, documentId });
  }
  await organizeSamples(services, storedSamples);
  await addFailedJob(services);
}
