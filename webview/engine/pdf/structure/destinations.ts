import { PDFArray, PDFDict, PDFNumber, type PDFObject } from 'pdf-lib';

import { flattenOutline, readOutline } from './outline';
import { getAnnotations, getPageRefs, getPages } from './pageTree';
import { getDict, getValue, hasName, isTextObject, setValue } from '../objects/dictionaries';
import { readTree } from '../objects/trees';

/** Returns the explicit form of a destination, whose first element refers to its page. */
type DestinationResolver = (destination: PDFObject | undefined) => PDFArray | undefined;

function getGoToAction(item: PDFDict): PDFDict | undefined {
  const action = getDict(item, 'A');
  return hasName(action, 'S', 'GoTo') ? action : undefined;
}

/** `item` is a link annotation or an outline item. */
export function getDestination(item: PDFDict): PDFObject | undefined {
  return getValue(getGoToAction(item), 'D') ?? getValue(item, 'Dest');
}

function setDestination(item: PDFDict, destination: PDFArray): void {
  const action = getGoToAction(item);
  if (action) setValue(action, 'D', destination);
  else setValue(item, 'Dest', destination);
}

export function getDestinationTree(catalog: PDFDict): PDFDict | undefined {
  return getDict(getDict(catalog, 'Names'), 'Dests');
}

export function createDestinationResolver(catalog: PDFDict): DestinationResolver {
  const entries = [
    ...(getDict(catalog, 'Dests')?.entries() ?? []),
    ...readTree(getDestinationTree(catalog), 'Names'),
  ];
  const destinationsByName = new Map<string, PDFObject>();
  for (const [name, destination] of entries) {
    if (isTextObject(name)) destinationsByName.set(name.decodeText(), destination);
  }

  return function resolveDestination(destination) {
    const value = catalog.context.lookup(
      isTextObject(destination) ? destinationsByName.get(destination.decodeText()) : destination,
    );
    const array = value instanceof PDFDict ? getValue(value, 'D') : value;
    return array instanceof PDFArray ? array : undefined;
  };
}

/**
 * Makes every link and outline item refer to its page object. A name can collide in a merge, and
 * the page index that some producers write is wrong once pages move.
 */
export function makeDestinationsExplicit(catalog: PDFDict): void {
  const resolveDestination = createDestinationResolver(catalog);
  const pageRefs = getPageRefs(catalog);
  const items = [...getAnnotations(getPages(catalog)), ...flattenOutline(readOutline(catalog))];
  for (const item of items) {
    const destination = resolveDestination(getDestination(item));
    if (!destination) continue;
    const page = destination.get(0);
    if (page instanceof PDFNumber) destination.set(0, pageRefs[page.asNumber()] ?? page);
    setDestination(item, destination);
  }
}
