import {
  PDFArray,
  PDFContext,
  PDFDict,
  PDFNull,
  PDFRawStream,
  PDFRef,
  PDFStream,
  type PDFObject,
} from 'pdf-lib';

/**
 * Returns a function that copies an object, and everything it refers to, into `target`. Each object
 * is copied once, and a reference to a deleted object becomes null. Stream data is shared.
 * pdf-lib's PDFObjectCopier follows references recursively, which a long outline overflows.
 */
export function createObjectCopier(
  source: PDFContext,
  target: PDFContext,
): (object: PDFObject) => PDFObject {
  const targetRefs = new Map<PDFRef, PDFRef>();
  const queue: [targetRef: PDFRef, object: PDFObject][] = [];

  function mapRef(ref: PDFRef): PDFObject {
    let targetRef = targetRefs.get(ref);
    if (targetRef) return targetRef;
    const object = source.lookup(ref);
    if (!object) return PDFNull;
    targetRef = target.nextRef();
    targetRefs.set(ref, targetRef);
    queue.push([targetRef, object]);
    return targetRef;
  }

  function copyDict(dict: PDFDict): PDFDict {
    const copy = PDFDict.withContext(target);
    // entries() would allocate an array for each entry.
    for (const key of dict.keys()) copy.set(key, copyValue(dict.get(key) ?? PDFNull));
    return copy;
  }

  function copyValue(object: PDFObject): PDFObject {
    if (object instanceof PDFRef) return mapRef(object);
    if (object instanceof PDFDict) return copyDict(object);
    if (object instanceof PDFArray) return target.obj(object.asArray().map(copyValue));
    if (!(object instanceof PDFStream)) return object;
    // A stream that pdf-lib created gets its Filter entry only here.
    object.updateDict();
    return PDFRawStream.of(copyDict(object.dict), object.getContents());
  }

  return function copyObject(object) {
    const copy = copyValue(object);
    // The queue grows during the iteration.
    for (const [targetRef, queuedObject] of queue)
      target.assign(targetRef, copyValue(queuedObject));
    queue.length = 0;
    return copy;
  };
}

/** Returns the objects that the trailer leads to. pdf-lib would write all that it has loaded. */
export function copyReachableObjects(source: PDFContext): PDFContext {
  const target = PDFContext.create();
  const copyObject = createObjectCopier(source, target);
  for (const key of ['Root', 'Info', 'ID'] as const) {
    const value = source.trailerInfo[key];
    if (value && source.lookup(value)) target.trailerInfo[key] = copyObject(value);
  }
  return target;
}
