import type { PageResults } from '@/bridge/page/pageApi';
import { TRANSFER_CHUNK_LENGTH, type PageCapture } from '@/domain/capture';
import type { SelectionRule } from '@/domain/conversionJob';
import type { LayoutSettings } from '@/domain/layout';
import { getPrintSize } from '@/domain/pageGeometry';
import type { TaskOptions } from '@/domain/task';
import type { ConversionWarning } from '@/domain/warnings';
import { assertFreeSpace, translateWriteError } from '@/storage/freeSpace';

import type { PageClient } from '../conversion/PageClient';
import type { Services } from '../Services';
import { receiveTransfer } from './receiveTransfer';

/** The page script limits its own waits; this ends a capture whose page has stopped responding. */
const CAPTURE_TIMEOUT_MS = 120_000;
const RESTORE_TIMEOUT_MS = 1000;

/** Sizes that scripts compute in this range still fit when the user then chooses another paper. */
const MIN_VIEWPORT_WIDTH_PX = 640;
const MAX_VIEWPORT_WIDTH_PX = 1280;

interface CapturePageRequest {
  page: PageClient;
  directoryUri: string;
  selectionRules: SelectionRule[];
  layout: LayoutSettings;
}

function getViewportWidth(layout: LayoutSettings): number {
  const { widthPx } = getPrintSize(layout, MIN_VIEWPORT_WIDTH_PX);
  return Math.floor(Math.min(widthPx, MAX_VIEWPORT_WIDTH_PX));
}

function listWarnings(result: PageResults['captureDocument']): ConversionWarning[] {
  const warnings: ConversionWarning[] = [
    { code: 'unmatchedRules', value: result.unmatchedRuleCount },
    { code: 'truncatedFeed', value: result.truncatedScreenCount ?? 0 },
  ];
  return warnings.filter(({ value }) => value > 0);
}

/** Serializes the Preview's page into `directoryUri`, and leaves the page as it was. */
export async function capturePage(
  { fileSystem }: Pick<Services, 'fileSystem'>,
  { page, directoryUri, selectionRules, layout }: CapturePageRequest,
  { signal, onProgress }: TaskOptions = {},
): Promise<PageCapture> {
  const htmlUri = `${directoryUri}page.html`;
  const unsubscribe = page.subscribeToEvent('captureProgress', ({ fraction }) =>
    onProgress?.(fraction),
  );
  try {
    const result = await page.runOperation(
      'captureDocument',
      { viewportWidthPx: getViewportWidth(layout), selectionRules },
      { signal, timeoutMs: CAPTURE_TIMEOUT_MS },
    );
    await assertFreeSpace(fileSystem, result.html.chunkCount * TRANSFER_CHUNK_LENGTH);
    await translateWriteError(fileSystem, async () => {
      await fileSystem.writeText(htmlUri, '');
      await receiveTransfer(
        page,
        result.html,
        (chunk) => fileSystem.appendText(htmlUri, chunk),
        signal,
      );
    });
    onProgress?.(1);
    const { url, title, colorScheme, usedFontKeys, stylesheetUrls } = result;
    const warnings = listWarnings(result);
    return {
      directoryUri,
      htmlUri,
      url,
      title,
      colorScheme,
      usedFontKeys,
      stylesheetUrls,
      warnings,
    };
  } catch (error) {
    // A page that has navigated or crashed cannot answer, and `error` is the one to report.
    await Promise.allSettled([
      page.runOperation('cancelCapture', null, { timeoutMs: RESTORE_TIMEOUT_MS }),
    ]);
    throw error;
  } finally {
    unsubscribe();
  }
}
