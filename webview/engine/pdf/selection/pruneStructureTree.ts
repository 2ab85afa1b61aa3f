import {
  PDFArray,
  PDFName,
  PDFNumber,
  PDFRef,
  type PDFContext,
  type PDFDict,
  type PDFObject,
} from 'pdf-lib';

import { getDict, getElements, resolveDict, setValue } from '../objects/dictionaries';
import { filterTree, type TreeEntry } from '../objects/trees';

const PAGE_KEY = PDFName.of('Pg');
const OBJECT_KEY = PDFName.of('Obj');

function isDeleted(context: PDFContext, ref: PDFObject | undefined): boolean {
  return ref !== undefined && !resolveDict(context, ref);
}

/** An element is `empty` if neither it nor any descendant is tied to a page. */
type NodeState = 'kept' | 'removed' | 'empty';

function deleteSubtree(context: PDFContext, node: PDFObject): void {
  const children = getElements(resolveDict(context, node), 'K');
  if (node instanceof PDFRef) context.delete(node);
  for (const child of children) deleteSubtree(context, child);
}

function pruneElements(root: PDFDict): void {
  const { context } = root;
  const states = new Map<PDFDict, NodeState>();

  function pruneNode(node: PDFObject, inheritedPageRef: PDFObject | undefined): NodeState {
    const dict = resolveDict(context, node);
    if (!dict) {
      const isKeptContent = node instanceof PDFNumber && !isDeleted(context, inheritedPageRef);
      return isKeptContent ? 'kept' : 'removed';
    }
    let state = states.get(dict);
    if (!state) {
      // Set before the descent, so that a cycle ends.
      states.set(dict, 'empty');
      state = pruneElement(dict, dict.get(PAGE_KEY) ?? inheritedPageRef);
      states.set(dict, state);
    }
    return state;
  }

  function pruneElement(element: PDFDict, pageRef: PDFObject | undefined): NodeState {
    const children = getElements(element, 'K');
    if (children.length === 0) {
      const contentRef = element.get(OBJECT_KEY) ?? pageRef;
      if (!contentRef) return 'empty';
      return isDeleted(context, contentRef) ? 'removed' : 'kept';
    }
    const childStates = children.map((child) => pruneNode(child, pageRef));
    if (!childStates.includes('removed')) return childStates.includes('kept') ? 'kept' : 'empty';

    const keptChildren: PDFObject[] = [];
    children.forEach((child, index) => {
      if (childStates[index] === 'removed') deleteSubtree(context, child);
      else keptChildren.push(child);
    });
    setValue(element, 'K', keptChildren);
    // A replacement text covers all children, the removed ones too.
    setValue(element, 'ActualText', undefined);
    return childStates.includes('kept') ? 'kept' : 'removed';
  }

  pruneElement(root, undefined);
}

/** Deletes the tags of deleted pages, which can hold their headings and alternative texts. */
export function pruneStructureTree(catalog: PDFDict): void {
  const { context } = catalog;
  const root = getDict(catalog, 'StructTreeRoot');
  if (!root) return;
  pruneElements(root);

  function refersToElement([, entryValue]: TreeEntry): boolean {
    const value = context.lookup(entryValue);
    const elements = value instanceof PDFArray ? value.asArray() : [value];
    return elements.some((element) => resolveDict(context, element));
  }
  filterTree(getDict(root, 'ParentTree'), 'Nums', refersToElement);
  filterTree(getDict(root, 'IDTree'), 'Names', refersToElement);
}
