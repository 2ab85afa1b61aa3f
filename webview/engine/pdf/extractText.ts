import type { TextItem } from 'pdfjs-dist/types/src/display/api';

import type { EngineRequest, ProgressReporter } from '@/bridge/engine/engineApi';
import type { PageText, TextSummary } from '@/bridge/engine/pdfOperations';

import { writeTextFile } from '../files';
import { readTextItems } from './reader/readTextItems';
import { runWithReader } from './reader/runWithReader';

const MAX_PREVIEW_LENGTH = 20_000;
const MAX_PREVIEW_PAGE_COUNT = 50;

/** A larger distance between two baselines, in font sizes, starts a paragraph. */
const PARAGRAPH_SPACING = 1.9;

/** Measures across the text direction, so that it also holds for rotated text. */
function getBaselineDistance(previousItem: TextItem, item: TextItem): number {
  const [a = 1, b = 0, , , previousX = 0, previousY = 0] = previousItem.transform as number[];
  const [, , , , x = 0, y = 0] = item.transform as number[];
  return Math.abs(a * (y - previousY) - b * (x - previousX)) / Math.hypot(a, b);
}

function startsParagraph(previousItem: TextItem, item: TextItem): boolean {
  const fontSize = Math.max(previousItem.height, item.height);
  return (
    item.dir !== 'ttb' && getBaselineDistance(previousItem, item) > PARAGRAPH_SPACING * fontSize
  );
}

function joinTextItems(items: TextItem[]): string {
  let text = '';
  let previousItem: TextItem | undefined;
  for (const item of items) {
    if (item.str.trim()) {
      if (previousItem && startsParagraph(previousItem, item)) text += '\n\n';
      previousItem = item;
    }
    text += item.hasEOL ? `${item.str}\n` : item.str;
  }
  // A glyph without a Unicode mapping is read as NUL, which makes editors treat a file as binary.
  return text
    .replaceAll('\0', '')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

function summarizeText(pages: PageText[]): TextSummary {
  const previewPages: PageText[] = [];
  let characterCount = 0;
  for (const { pageNumber, text } of pages) {
    if (characterCount < MAX_PREVIEW_LENGTH && previewPages.length < MAX_PREVIEW_PAGE_COUNT) {
      previewPages.push({ pageNumber, text: text.slice(0, MAX_PREVIEW_LENGTH - characterCount) });
    }
    characterCount += text.length;
  }
  const isPreviewTruncated =
    characterCount > MAX_PREVIEW_LENGTH || previewPages.length < pages.length;
  return { previewPages, isPreviewTruncated, characterCount };
}

export async function extractText(
  { pageNumbers, outputUri, ...source }: EngineRequest<'extractText'>,
  reportProgress: ProgressReporter,
): Promise<TextSummary> {
  const pages: PageText[] = [];
  for (const [index, pageNumber] of pageNumbers.entries()) {
    const items = await runWithReader(source, async ({ document }) =>
      readTextItems(await document.getPage(pageNumber)),
    );
    const text = joinTextItems(items);
    if (text) pages.push({ pageNumber, text });
    reportProgress((index + 1) / pageNumbers.length);
  }
  await writeTextFile(outputUri, pages.map(({ text }) => `${text}\n`).join('\n'));
  return summarizeText(pages);
}
