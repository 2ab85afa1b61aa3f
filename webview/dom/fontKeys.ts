/** Identifies a font face across documents, by descriptors that the browser has normalized. */
export function getFontKey({ family, style, weight, unicodeRange }: FontFace): string {
  const numericWeight = weight.replace(/normal|auto/, '400').replace('bold', '700');
  // The subsets of one family differ in their first range or their length.
  const subset = `${unicodeRange.split(',', 1).join()}:${unicodeRange.length}`;
  // WebKit writes the default range in upper case for a rule, and in lower case for a constructed face.
  return [family.replace(/["'\\]/g, ''), style, numericWeight, subset].join('|').toLowerCase();
}

/** Returns the keys of the faces that some text of `document` needs. */
export function listUsedFontKeys(document: Document): string[] {
  const keys: string[] = [];
  document.fonts.forEach((face) => {
    if (face.status !== 'unloaded') keys.push(getFontKey(face));
  });
  return keys;
}
