import type { SelectionRule } from '@/domain/conversionJob';
import { expect, test } from '@test/support/engineTest';
import { readPdf } from '@test/support/readPdf';

const LONG_TEXT = 'The tide leaves a film of silt on the marsh. '.repeat(12);

/** A4 with the default margins has 180 mm of content. */
const MIN_FULL_WIDTH_MM = 165;

function selectParts({ keep = [], hide = [] }: { keep?: string[]; hide?: string[] }) {
  const selectionRules = [
    ...keep.map((selector): SelectionRule => ({ selector, action: 'keep' })),
    ...hide.map((selector): SelectionRule => ({ selector, action: 'hide' })),
  ];
  return { mode: 'select', selectionRules } as const;
}

async function readFirstLine(bytes: Uint8Array) {
  return (await readPdf(bytes)).pages[0]?.textRuns[0];
}

test('prints the kept elements without hidden parts or anything around them', async ({
  convertHtml,
}) => {
  const { bytes } = await convertHtml(
    `<style>main::before { content: 'Generated' }</style>
     <main>Loose <section><p>One</p><p id="advert">Advert</p></section><p>Between</p><h2>Two</h2></main>`,
    selectParts({ keep: ['section', 'h2'], hide: ['#advert'] }),
  );
  expect((await readPdf(bytes)).text.match(/\w+/g)).toEqual(['One', 'Two']);
});

test('widens a kept column to the page', async ({ convertHtml }) => {
  const { bytes } = await convertHtml(
    `<div style="display: flex; max-width: 400px"><nav>Menu</nav><p style="width: 200px">${LONG_TEXT}</p></div>`,
    selectParts({ keep: ['p'] }),
  );
  expect((await readFirstLine(bytes))?.widthMm).toBeGreaterThan(MIN_FULL_WIDTH_MM);
});

test('gives the grid track of a hidden column to the remaining content', async ({
  convertHtml,
}) => {
  const { bytes } = await convertHtml(
    `<meta name="viewport" content="width=device-width">
     <style>@media (min-width: 600px) { div { display: grid; grid-template-columns: 150px 1fr } }</style>
     <div><nav>Menu</nav><p>${LONG_TEXT}</p></div>`,
    selectParts({ hide: ['nav'] }),
  );
  expect((await readFirstLine(bytes))?.widthMm).toBeGreaterThan(MIN_FULL_WIDTH_MM);
});

test('retains a stylesheet that lies in an excluded element', async ({ convertHtml }) => {
  const { bytes } = await convertHtml(
    '<header><style>main > :nth-child(2) { font-size: 30pt }</style></header><main><p>One</p><p id="kept">Two</p></main>',
    selectParts({ keep: ['#kept'] }),
  );
  expect((await readFirstLine(bytes))?.fontSizePt).toBeCloseTo(30, 0);
});

test('reports a rule that matches nothing or is invalid', async ({ convertHtml }) => {
  const { notices } = await convertHtml('<p>Text</p>', selectParts({ hide: ['#missing', 'p['] }));
  expect(notices).toEqual(['2 selected parts were not found on the page.']);
});
