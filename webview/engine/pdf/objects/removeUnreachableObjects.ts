import { PDFArray, PDFDict, PDFRef, PDFStream, type PDFContext, type PDFObject } from 'pdf-lib';

function getChildren(
  context: PDFContext,
  object: PDFObject | undefined,
): (PDFObject | undefined)[] {
  if (object instanceof PDFRef) return [context.lookup(object)];
  if (object instanceof PDFDict) return object.values();
  if (object instanceof PDFArray) return object.asArray();
  if (object instanceof PDFStream) return object.dict.values();
  return [];
}

/** pdf-lib writes every object that it has loaded, including those that nothing refers to. */
export function removeUnreachableObjects(context: PDFContext): void {
  const reachableRefs = new Set<PDFRef>();
  const stack = [context.trailerInfo.Root, context.trailerInfo.Info];
  while (stack.length > 0) {
    const object = stack.pop();
    if (object instanceof PDFRef) {
      if (reachableRefs.has(object)) continue;
      reachableRefs.add(object);
    }
    for (const child of getChildren(context, object)) stack.push(child);
  }
  for (const [ref] of context.enumerateIndirectObjects()) {
    if (!reachableRefs.has(ref)) context.delete(ref);
  }
}
