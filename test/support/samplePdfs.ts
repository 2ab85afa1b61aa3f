// Small PDFs for the tool tests. Page n of the sample "A" reads "A page n".
import { PDFDocument, PDFName, PDFString, StandardFonts, type PDFObject } from 'pdf-lib';

export const PAGE_WIDTH_PT = 200;
export const PAGE_HEIGHT_PT = 300;

export type PdfFeature = (document: PDFDocument, name: string) => void | Promise<void>;

function setCatalogEntry(document: PDFDocument, key: string, value: PDFObject) {
  document.catalog.set(PDFName.of(key), value);
}

export async function createSamplePdf(
  name: string,
  pageCount: number,
  features: PdfFeature[] = [],
) {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = document.addPage([PAGE_WIDTH_PT, PAGE_HEIGHT_PT]);
    page.drawText(`${name} page ${pageNumber}`, { x: 20, y: 260, size: 14, font });
  }
  for (const addFeature of features) await addFeature(document, name);
  return document.save({ useObjectStreams: false });
}

/** Adds "A chapter n" for page n, through a destination name that every sample shares. */
export const addOutline: PdfFeature = (document, name) => {
  const { context } = document;
  const rootRef = context.nextRef();
  const items = document.getPages().map((page) => ({ page, ref: context.nextRef() }));
  const destinations = context.obj({});
  items.forEach(({ page, ref }, index) => {
    const destinationName = PDFName.of(`chapter${index + 1}`);
    destinations.set(destinationName, context.obj([page.ref, 'Fit']));
    const item = context.obj({
      Title: PDFString.of(`${name} chapter ${index + 1}`),
      Dest: destinationName,
      Parent: rootRef,
      Prev: items[index - 1]?.ref,
      Next: items[index + 1]?.ref,
    });
    context.assign(ref, item);
  });
  context.assign(rootRef, context.obj({ First: items[0]?.ref, Last: items.at(-1)?.ref }));
  setCatalogEntry(document, 'Outlines', rootRef);
  setCatalogEntry(document, 'Dests', destinations);
};

/** Links each page to the next one. */
export const addLinks: PdfFeature = (document) => {
  const { context } = document;
  document.getPages().forEach((page, index, pages) => {
    const link = context.obj({ Subtype: 'Link', Rect: [0, 0, 50, 50], Dest: [page.ref, 'Fit'] });
    pages[index - 1]?.node.addAnnot(context.register(link));
  });
};

/** Adds the field "field n" with the value "A value n" to page n. */
export const addForm: PdfFeature = (document, name) => {
  document.getPages().forEach((page, index) => {
    const field = document.getForm().createTextField(`field ${index + 1}`);
    field.setText(`${name} value ${index + 1}`);
    field.addToPage(page, { x: 20, y: 100, width: 150, height: 20 });
  });
};

export const addHiddenLayer: PdfFeature = (document, name) => {
  const { context } = document;
  const layer = context.register(context.obj({ Type: 'OCG', Name: PDFString.of(`${name} layer`) }));
  setCatalogEntry(document, 'OCProperties', context.obj({ OCGs: [layer], D: { OFF: [layer] } }));
};

/** Tags page n as a figure with the alternative text "A figure n". */
export const addTags: PdfFeature = (document, name) => {
  const { context } = document;
  const rootRef = context.nextRef();
  const elements = document.getPages().map((page, index) => {
    page.node.set(PDFName.of('StructParents'), context.obj(index));
    const Alt = PDFString.of(`${name} figure ${index + 1}`);
    return context.register(context.obj({ S: 'Figure', P: rootRef, Pg: page.ref, K: 0, Alt }));
  });
  const ParentTree = { Nums: elements.flatMap((element, index) => [index, [element]]) };
  context.assign(rootRef, context.obj({ Type: 'StructTreeRoot', K: elements, ParentTree }));
  setCatalogEntry(document, 'StructTreeRoot', rootRef);
};

export const addRomanPageLabels: PdfFeature = (document) => {
  setCatalogEntry(document, 'PageLabels', document.context.obj({ Nums: [0, { S: 'r' }] }));
};

export const addAttachment: PdfFeature = (document, name) =>
  document.attach(new TextEncoder().encode(name), 'notes.txt');

/** Draws "A drawing n" on page n with a form XObject. All pages and forms share one dictionary. */
export const addSharedResources: PdfFeature = (document, name) => {
  const { context } = document;
  const XObject = context.obj({});
  const Font = { F1: { Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' } };
  const Resources = context.register(context.obj({ XObject, Font }));
  document.getPages().forEach(({ node }, index) => {
    const content = `BT /F1 12 Tf 20 20 Td (${name} drawing ${index + 1}) Tj ET`;
    const form = context.stream(content, { Subtype: 'Form', BBox: [0, 0, 200, 300], Resources });
    XObject.set(PDFName.of(`X${index}`), context.register(form));
    node.set(PDFName.of('Resources'), Resources);
    node.set(PDFName.of('Contents'), context.register(context.stream(`/X${index} Do`)));
  });
};

/** Rotates every page through an entry that it inherits from the page tree. */
export const addInheritedRotation: PdfFeature = (document) => {
  document.catalog.Pages().set(PDFName.of('Rotate'), document.context.obj(90));
};

export const IMAGE_SIDE_PX = 400;

/** Shows one noisy red image, whose right half is transparent, at `sidesPt[n - 1]` on page n. */
export function createImageFeature(sidesPt: number[]): PdfFeature {
  return (document) => {
    const { context } = document;
    const pixelCount = IMAGE_SIDE_PX * IMAGE_SIDE_PX;
    const colors = new Uint8Array(3 * pixelCount).map((_, index) =>
      index % 3 === 0 ? 255 : 8 + 8 * Math.sin(index ** 2),
    );
    const alphas = new Uint8Array(pixelCount).map((_, index) =>
      index % IMAGE_SIDE_PX < IMAGE_SIDE_PX / 2 ? 255 : 0,
    );
    const format = {
      Subtype: 'Image',
      Width: IMAGE_SIDE_PX,
      Height: IMAGE_SIDE_PX,
      BitsPerComponent: 8,
    };
    const SMask = context.register(context.stream(alphas, { ...format, ColorSpace: 'DeviceGray' }));
    const imageRef = context.register(
      context.stream(colors, { ...format, ColorSpace: 'DeviceRGB', SMask }),
    );
    sidesPt.forEach((sidePt, index) => {
      const { node } = document.getPage(index);
      node.setXObject(PDFName.of('Photo'), imageRef);
      const content = `q ${sidePt} 0 0 ${sidePt} 0 0 cm /Photo Do Q`;
      node.addContentStream(context.register(context.stream(content)));
    });
  };
}
