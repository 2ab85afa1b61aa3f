import { PDFRef, type PDFDict, type PDFObject } from 'pdf-lib';

import {
  getDict,
  getElements,
  getValue,
  hasName,
  resolveDict,
  setValue,
} from '../objects/dictionaries';
import { filterTree } from '../objects/trees';
import {
  createDestinationResolver,
  getDestination,
  getDestinationTree,
} from '../structure/destinations';
import { readOutline, writeOutline, type OutlineItem } from '../structure/outline';
import { getPages } from '../structure/pageTree';

type DestinationPredicate = (destination: PDFObject | undefined) => boolean;

/** The kept children of a removed item move up to its level. */
function pruneOutline(items: OutlineItem[], isRemoved: DestinationPredicate): OutlineItem[] {
  return items.flatMap((item) => {
    const children = pruneOutline(item.children, isRemoved);
    const destination = getDestination(item.dict);
    const isEmptiedGroup = !destination && item.children.length > 0 && children.length === 0;
    return isRemoved(destination) || isEmptiedGroup ? children : [{ ...item, children }];
  });
}

function pruneLinks(page: PDFDict, isRemoved: DestinationPredicate): void {
  const keptAnnotations: PDFObject[] = [];
  for (const entry of getElements(page, 'Annots')) {
    const annotation = resolveDict(page.context, entry);
    if (!annotation) continue;
    const isBrokenLink =
      hasName(annotation, 'Subtype', 'Link') && isRemoved(getDestination(annotation));
    if (!isBrokenLink) keptAnnotations.push(entry);
    else if (entry instanceof PDFRef) page.context.delete(entry);
  }
  setValue(page, 'Annots', keptAnnotations.length > 0 ? keptAnnotations : undefined);
}

/** Removes the outline items, links and named destinations that lead to a deleted page. */
export function pruneNavigation(catalog: PDFDict): void {
  const resolveDestination = createDestinationResolver(catalog);
  const isRemoved: DestinationPredicate = (destination) => {
    const pageRef = resolveDestination(destination)?.get(0);
    return destination !== undefined && !resolveDict(catalog.context, pageRef);
  };

  writeOutline(catalog, pruneOutline(readOutline(catalog), isRemoved));
  for (const page of getPages(catalog)) pruneLinks(page, isRemoved);

  filterTree(getDestinationTree(catalog), 'Names', ([, destination]) => !isRemoved(destination));
  const destinations = getDict(catalog, 'Dests');
  for (const [name, destination] of destinations?.entries() ?? []) {
    if (isRemoved(destination)) destinations?.delete(name);
  }

  const openAction = getDict(catalog, 'OpenAction');
  const openDestination = openAction ? getValue(openAction, 'D') : getValue(catalog, 'OpenAction');
  if (isRemoved(openDestination)) setValue(catalog, 'OpenAction', undefined);
}
