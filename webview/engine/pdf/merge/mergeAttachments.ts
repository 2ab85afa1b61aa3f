import { PDFHexString, type PDFDict } from 'pdf-lib';

import { createNameAllocator } from '@/domain/uniqueName';

import { getDict, getOrCreateDict, isTextObject } from '../objects/dictionaries';
import { readTree, writeTree, type TreeEntry } from '../objects/trees';

export function mergeAttachments(target: PDFDict, source: PDFDict): void {
  const sourceEntries = readTree(getDict(getDict(source, 'Names'), 'EmbeddedFiles'), 'Names');
  if (sourceEntries.length === 0) return;
  const tree = getOrCreateDict(getOrCreateDict(target, 'Names'), 'EmbeddedFiles');
  const allocateName = createNameAllocator();
  const entries = [...readTree(tree, 'Names'), ...sourceEntries]
    .map(([key, file]) => ({ name: allocateName(isTextObject(key) ? key.decodeText() : ''), file }))
    .sort((first, second) => (first.name < second.name ? -1 : 1))
    .map(({ name, file }): TreeEntry => [PDFHexString.fromText(name), file]);
  writeTree(tree, 'Names', entries);
}
