import { degrees, PDFDocument, PDFHexString } from 'pdf-lib';

import { INK_COLORS, type Annotation } from '@/domain/annotation';
import { createAnnotation } from '@test/support/createAnnotation';
import { expect, readUri, test as engineTest } from '@test/support/engineTest';
import { readPdf } from '@test/support/readPdf';
import { readPixel } from '@test/support/readPixel';

import type { Services } from '../Services';
import { openAnnotationDraft, saveAnnotationDraft } from './annotationDraft';
import { protectDocument } from '../tools/protectDocument';
import { createDocumentInput, openPickedFile, type ToolInput } from '../tools/toolInput';

const ink = createAnnotation({
  points: [
    [0.1, 0.7],
    [0.3, 0.7],
  ],
  strokeWidth: 6,
});
const highlight = createAnnotation({
  kind: 'highlight',
  points: [
    [0.2, 0.1],
    [0.6, 0.2],
  ],
});
const note = createAnnotation({ kind: 'note', points: [[0.8, 0.3]], text: 'Заметка (注释) 📎' });

/** `openInput` makes a cropped page with one line of text and another app's note. */
const test = engineTest.extend<{ openInput: (rotation?: number) => Promise<ToolInput> }>({
  openInput: ({ services, writeInputFile }, provideFixture) =>
    provideFixture(async (rotation = 0) => {
      const pdf = await PDFDocument.create();
      const page = pdf.addPage([600, 800]);
      page.drawText('One line of text', { x: 200, y: 500, size: 20 });
      page.setCropBox(100, 200, 400, 500);
      page.setRotation(degrees(rotation));
      const foreignNote = {
        Subtype: 'Text',
        Rect: [290, 440, 310, 460],
        Contents: PDFHexString.fromText('Foreign'),
      };
      page.node.addAnnot(pdf.context.register(pdf.context.obj(foreignNote)));
      return openPickedFile(services, {
        uri: await writeInputFile('a.pdf', await pdf.save()),
        name: 'a.pdf',
      });
    }),
});

async function saveVersion(services: Services, input: ToolInput, annotations: Annotation[]) {
  const draft = await openAnnotationDraft(services, input);
  const document = await saveAnnotationDraft(services, draft, annotations);
  return { ...createDocumentInput(services, document), document, password: input.password };
}

for (const rotation of [0, 90, 180, 270]) {
  test(`draws a stroke at its displayed position at rotation ${rotation}`, async ({
    services,
    openInput,
  }) => {
    const version = await saveVersion(services, await openInput(rotation), [ink]);
    expect(await readPixel(await readUri(version.uri), [0.2, 0.7])).toBe(INK_COLORS.Red);
  });

  test(`reads back each kind of annotation at rotation ${rotation}`, async ({
    services,
    openInput,
  }) => {
    const version = await saveVersion(services, await openInput(rotation), [ink, highlight, note]);
    expect((await openAnnotationDraft(services, version)).annotations).toEqual(
      [ink, highlight, note].map((annotation) => ({
        ...annotation,
        id: expect.any(String),
        points: annotation.points.map((point) => point.map((value) => expect.closeTo(value, 3))),
      })),
    );
  });
}

test('replaces its own annotations in a second version and keeps the others', async ({
  services,
  openInput,
}) => {
  const firstVersion = await saveVersion(services, await openInput(), [ink, highlight]);
  const { pages } = await readPdf(
    await readUri((await saveVersion(services, firstVersion, [ink])).uri),
  );
  expect(pages[0]!.annotations.map(({ subtype }) => subtype)).toEqual(['Text', 'Ink']);
});

test('stores a row for each annotation', async ({ services, openInput }) => {
  const { document } = await saveVersion(services, await openInput(), [ink, note]);
  expect(await services.annotations.listAnnotations(document.id)).toEqual([ink, note]);
});

test('keeps the note text of an encrypted document inside the encrypted PDF', async ({
  services,
  openInput,
}) => {
  const original = await protectDocument(services, {
    input: await openInput(),
    newPassword: 'abcd',
  });
  const input = { ...createDocumentInput(services, original), password: 'abcd' };
  const { document, uri } = await saveVersion(services, input, [note]);
  await expect(readPdf(await readUri(uri))).rejects.toThrow('No password given');
  expect(await services.annotations.listAnnotations(document.id)).toEqual([
    { ...note, text: null },
  ]);
});

test('lists the notes of every app', async ({ services, openInput }) => {
  const { uri } = await saveVersion(services, await openInput(), [note]);
  const notes = await services.engine.runOperation('listNotes', { uri });
  expect(notes.map(({ text }) => text)).toEqual(['Foreign', note.text]);
});

test('locates a line of text on a rotated and cropped page', async ({ services, openInput }) => {
  const { uri } = await openInput(90);
  const [line] = await services.engine.runOperation('readTextLines', { uri, pageNumber: 1 });
  expect(line).toMatchObject({
    direction: 'down',
    rectangle: [[expect.closeTo(0.59), expect.closeTo(0.25)], expect.anything()],
  });
});
