import { PDFName, PDFNumber, type PDFDict } from 'pdf-lib';

import {
  addMissingEntries,
  appendElements,
  getDict,
  getDictElements,
  getElements,
  getNumber,
  getOrCreateDict,
  setValue,
} from '../objects/dictionaries';
import { readTree, writeTree, type TreeEntry } from '../objects/trees';
import { getAnnotations, getPages } from '../structure/pageTree';
import { listGraphicResources } from '../structure/resources';

function getKeyNumber([key]: TreeEntry): number {
  return key instanceof PDFNumber ? key.asNumber() : 0;
}

/** Pages, annotations and XObjects find their tags by a key of the parent tree. */
function offsetParentKeys(catalog: PDFDict, offset: number): void {
  const pages = getPages(catalog);
  for (const dict of new Set([
    ...pages,
    ...getAnnotations(pages),
    ...listGraphicResources(pages),
  ])) {
    for (const key of ['StructParent', 'StructParents']) {
      const parentKey = getNumber(dict, key);
      if (parentKey !== undefined) setValue(dict, key, PDFNumber.of(parentKey + offset));
    }
  }
}

/** Keeps the tags that screen readers use. */
export function mergeStructureTrees(target: PDFDict, source: PDFDict): void {
  const targetEntries = readTree(getDict(getDict(target, 'StructTreeRoot'), 'ParentTree'), 'Nums');
  const offset = targetEntries.reduce((next, entry) => Math.max(next, getKeyNumber(entry) + 1), 0);
  offsetParentKeys(source, offset);

  const sourceRoot = getDict(source, 'StructTreeRoot');
  if (!sourceRoot) return;
  const targetRoot = getOrCreateDict(target, 'StructTreeRoot');
  setValue(targetRoot, 'Type', PDFName.of('StructTreeRoot'));

  const sourceEntries = readTree(getDict(sourceRoot, 'ParentTree'), 'Nums').map(
    (entry): TreeEntry => [PDFNumber.of(getKeyNumber(entry) + offset), entry[1]],
  );
  writeTree(getOrCreateDict(targetRoot, 'ParentTree'), 'Nums', [
    ...targetEntries,
    ...sourceEntries,
  ]);
  setValue(targetRoot, 'ParentTreeNextKey', undefined);

  const targetRootRef = target.get(PDFName.of('StructTreeRoot'));
  for (const element of getDictElements(sourceRoot, 'K')) setValue(element, 'P', targetRootRef);
  appendElements(targetRoot, 'K', getElements(sourceRoot, 'K'));
  for (const key of ['RoleMap', 'ClassMap']) {
    const sourceMap = getDict(sourceRoot, key);
    if (sourceMap) addMissingEntries(getOrCreateDict(targetRoot, key), sourceMap);
  }
}
