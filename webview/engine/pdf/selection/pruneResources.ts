import { strFromU8 } from 'fflate';
import {
  decodePDFRawStream,
  PDFDict,
  PDFName,
  PDFRawStream,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib';

import { getDict, getElements, getValue, hasName } from '../objects/dictionaries';
import { getAnnotations, getPages } from '../structure/pageTree';

/** The resource categories that can hold a page's text or pictures. */
const CONTENT_CATEGORIES = ['XObject', 'Pattern'];
const PRUNED_CATEGORIES = [...CONTENT_CATEGORIES, 'Shading', 'Font', 'ExtGState', 'Properties'];

const NAME_PATTERN = /\/([^\0\t\n\f\r ()<>[\]{}/%]*)/g;

/** The names in use of each category dictionary, such as a page's XObject dictionary. */
type ResourceUsage = Map<PDFDict, Set<PDFName>>;

/** Returns every name in the streams, or null if pdf-lib cannot decode one of them. */
function readNames(context: PDFContext, streams: PDFObject[]): Set<PDFName> | null {
  const names = new Set<PDFName>();
  for (const stream of streams.map((object) => context.lookup(object))) {
    if (!(stream instanceof PDFRawStream)) continue;
    // pdf-lib ignores predictors, and would return scrambled content.
    if (getValue(stream.dict, 'DecodeParms')) return null;
    try {
      const content = strFromU8(decodePDFRawStream(stream).decode(), true);
      for (const [, name = ''] of content.matchAll(NAME_PATTERN)) names.add(PDFName.of(name));
    } catch {
      return null;
    }
  }
  return names;
}

function markContent(usage: ResourceUsage, streams: PDFObject[], resources?: PDFDict): void {
  if (!resources) return;
  const names = readNames(resources.context, streams);
  for (const category of PRUNED_CATEGORIES.flatMap((key) => getDict(resources, key) ?? [])) {
    const usedNames = usage.get(category) ?? new Set();
    usage.set(category, usedNames);
    for (const name of names ?? category.keys()) {
      if (usedNames.has(name) || !category.has(name)) continue;
      usedNames.add(name);
      markResource(usage, category.lookup(name), resources);
    }
  }
}

/** Forms, tiling patterns, Type 3 glyphs and soft masks have content that uses resources too. */
function markResource(
  usage: ResourceUsage,
  resource: PDFObject | undefined,
  parentResources?: PDFDict,
): void {
  if (resource instanceof PDFRawStream && !hasName(resource.dict, 'Subtype', 'Image')) {
    markContent(usage, [resource], getDict(resource.dict, 'Resources') ?? parentResources);
  } else if (resource instanceof PDFDict) {
    const glyphs = getDict(resource, 'CharProcs')?.values();
    if (glyphs) markContent(usage, glyphs, getDict(resource, 'Resources') ?? parentResources);
    markResource(usage, getValue(getDict(resource, 'SMask'), 'G'), parentResources);
  }
}

/** An appearance is a stream, or a dictionary with one stream for each state. */
function listAppearanceStreams(annotation: PDFDict): (PDFObject | undefined)[] {
  const { context } = annotation;
  return (getDict(annotation, 'AP')?.values() ?? [])
    .map((appearance) => context.lookup(appearance))
    .flatMap((appearance) => (appearance instanceof PDFDict ? appearance.values() : [appearance]))
    .map((stream) => context.lookup(stream));
}

function hasContentResources(page: PDFDict): boolean {
  return CONTENT_CATEGORIES.some((key) => getDict(getDict(page, 'Resources'), key));
}

/** Removes unused resources. Some producers list those of all pages in every page's dictionary. */
export function pruneResources(catalog: PDFDict): void {
  const pages = getPages(catalog);
  if (!pages.some(hasContentResources)) return;

  const usage: ResourceUsage = new Map();
  for (const page of pages) {
    const resources = getDict(page, 'Resources');
    markContent(usage, getElements(page, 'Contents'), resources);
    for (const stream of getAnnotations([page]).flatMap(listAppearanceStreams)) {
      markResource(usage, stream, resources);
    }
  }
  // Form fields name their fonts in strings, and may share the dictionary with the pages.
  const formFonts = getDict(getDict(getDict(catalog, 'AcroForm'), 'DR'), 'Font');
  for (const [category, usedNames] of usage) {
    if (category === formFonts) continue;
    for (const name of category.keys()) {
      if (!usedNames.has(name)) category.delete(name);
    }
  }
}
