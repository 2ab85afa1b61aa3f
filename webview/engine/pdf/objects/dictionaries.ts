// pdf-lib's own lookups throw on a value of the wrong type, which real PDFs often contain.
import {
  PDFArray,
  PDFDict,
  PDFHexString,
  PDFName,
  PDFNumber,
  PDFStream,
  PDFString,
  type PDFContext,
  type PDFObject,
} from 'pdf-lib';

/** Follows a reference, and returns the dictionary of a stream. */
export function resolveDict(
  context: PDFContext,
  object: PDFObject | undefined,
): PDFDict | undefined {
  const value = context.lookup(object);
  if (value instanceof PDFStream) return value.dict;
  return value instanceof PDFDict ? value : undefined;
}

export function getValue(dict: PDFDict | undefined, key: string): PDFObject | undefined {
  return dict?.lookup(PDFName.of(key));
}

export function getDict(dict: PDFDict | undefined, key: string): PDFDict | undefined {
  return dict && resolveDict(dict.context, dict.get(PDFName.of(key)));
}

export function getOrCreateDict(dict: PDFDict, key: string): PDFDict {
  const existingDict = getDict(dict, key);
  if (existingDict) return existingDict;
  const newDict = dict.context.obj({});
  setValue(dict, key, dict.context.register(newDict));
  return newDict;
}

export function getNumber(dict: PDFDict | undefined, key: string): number | undefined {
  const value = getValue(dict, key);
  return value instanceof PDFNumber ? value.asNumber() : undefined;
}

export function hasName(dict: PDFDict | undefined, key: string, name: string): boolean {
  return getValue(dict, key) === PDFName.of(name);
}

/** Returns the unresolved elements of an array. A single value counts as one element. */
export function getElements(dict: PDFDict | undefined, key: string): PDFObject[] {
  const entry = dict?.get(PDFName.of(key));
  const value = dict?.context.lookup(entry);
  if (value instanceof PDFArray) return value.asArray();
  return entry && value ? [entry] : [];
}

export function getDictElements(dict: PDFDict | undefined, key: string): PDFDict[] {
  if (!dict) return [];
  return getElements(dict, key).flatMap((element) => resolveDict(dict.context, element) ?? []);
}

/** An undefined `value` deletes the entry. */
export function setValue(
  dict: PDFDict,
  key: string,
  value: PDFObject | PDFObject[] | undefined,
): void {
  if (value === undefined) dict.delete(PDFName.of(key));
  else dict.set(PDFName.of(key), Array.isArray(value) ? dict.context.obj(value) : value);
}

export function appendElements(dict: PDFDict, key: string, elements: PDFObject[]): void {
  if (elements.length > 0) setValue(dict, key, [...getElements(dict, key), ...elements]);
}

export function addMissingEntries(target: PDFDict, source: PDFDict | undefined): void {
  for (const [key, value] of source?.entries() ?? []) {
    if (!target.has(key)) target.set(key, value);
  }
}

export function isTextObject(object: unknown): object is PDFName | PDFString | PDFHexString {
  return object instanceof PDFName || object instanceof PDFString || object instanceof PDFHexString;
}
