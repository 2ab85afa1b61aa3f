import createLimiter from 'p-limit';

import {
  MAX_RESOURCE_COUNT,
  MAX_TOTAL_RESOURCE_BYTES,
  type PageCapture,
  type ResourceReference,
  type StoredCapture,
} from '@/domain/capture';
import type { ConversionSourceType } from '@/domain/conversionJob';
import type { TaskOptions } from '@/domain/task';
import { translateWriteError } from '@/storage/freeSpace';

import type { PageClient } from '../conversion/PageClient';
import type { Services } from '../Services';
import { storeResource } from './storeResource';

const MAX_CONCURRENT_LOADS = 12;

/** No load starts after this time, so that many unresponsive hosts cannot add up their timeouts. */
const TOTAL_TIMEOUT_MS = 120_000;

interface StoreResourcesRequest {
  page: PageClient;
  capture: PageCapture;
  sourceType: ConversionSourceType;
}

/** Stores the stylesheets, fonts and images that `capture` refers to beside its HTML. */
export async function storeResources(
  services: Pick<Services, 'engine' | 'fileSystem' | 'network' | 'createId'>,
  { page, capture, sourceType }: StoreResourcesRequest,
  { signal, onProgress }: TaskOptions = {},
): Promise<StoredCapture> {
  const { engine, fileSystem } = services;
  const uriPrefix = `${capture.directoryUri}resources-${services.createId()}`;
  const resourceIndexUri = `${uriPrefix}.jsonl`;
  const storedCapture = { ...capture, resourceIndexUri };
  const limiter = createLimiter(MAX_CONCURRENT_LOADS);
  const deadline = Date.now() + TOTAL_TIMEOUT_MS;
  const requestedUrls = new Set<string>();
  const totals = { startedCount: 0, finishedCount: 0, sizeBytes: 0, fraction: 0 };

  async function storeReference(reference: ResourceReference): Promise<void> {
    if (Date.now() > deadline || totals.sizeBytes > MAX_TOTAL_RESOURCE_BYTES) return;
    const fileUri = `${uriPrefix}-${totals.startedCount++}`;
    const resource = await storeResource(services, {
      page,
      sourceType,
      reference,
      fileUri,
      signal,
    });
    if (resource) {
      totals.sizeBytes += resource.sizeBytes;
      const line = `${JSON.stringify(resource)}\n`;
      await translateWriteError(fileSystem, () => fileSystem.appendText(resourceIndexUri, line));
    }
    // A stylesheet can add references, so each load takes a share of the remaining progress.
    totals.fraction += (1 - totals.fraction) / (requestedUrls.size - totals.finishedCount++ + 1);
    onProgress?.(totals.fraction);
  }

  /** Returns whether a stylesheet was among the new references, since it can hold further ones. */
  async function storeNewReferences(references: ResourceReference[]): Promise<boolean> {
    const newReferences = references
      .filter(({ url }) => !requestedUrls.has(url))
      .slice(0, MAX_RESOURCE_COUNT - requestedUrls.size);
    newReferences.forEach(({ url }) => requestedUrls.add(url));
    await limiter.map(newReferences, storeReference).finally(() => limiter.clearQueue());
    return newReferences.some(({ type }) => type === 'stylesheet');
  }

  await translateWriteError(fileSystem, () => fileSystem.writeText(resourceIndexUri, ''));
  await storeNewReferences(
    (capture.stylesheetUrls ?? []).map((url) => ({ url, type: 'stylesheet' })),
  );
  let hasNewStylesheet = true;
  while (hasNewStylesheet) {
    const references = await engine.runOperation('listResources', storedCapture, { signal });
    hasNewStylesheet = await storeNewReferences(references);
  }
  onProgress?.(1);
  return storedCapture;
}
