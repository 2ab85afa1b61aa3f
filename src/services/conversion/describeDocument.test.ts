import { DEFAULT_LAYOUT } from '@/domain/layout';

import { describeDocument } from './describeDocument';

const OPTIONS = { fileNamePattern: '{title}', date: new Date(2027, 0, 8) };
const CAPTURE = { url: 'https://ana:secret@www.example.com/page', title: '' };
const URL_JOB = { sourceType: 'url', source: CAPTURE.url, layout: DEFAULT_LAYOUT } as const;

it('prefers the title from the layout to the title of the page', () => {
  const job = { ...URL_JOB, layout: { ...DEFAULT_LAYOUT, metaTitle: 'Chosen' } };
  expect(describeDocument(job, { ...CAPTURE, title: 'Page' }, OPTIONS).title).toBe('Chosen');
});

it.each([
  ['url', CAPTURE.url, 'example.com'],
  ['file', 'annual.report.ZIP', 'annual.report'],
  ['code', '', 'Untitled'],
] as const)('names an untitled %s source', (sourceType, source, expectedTitle) => {
  expect(describeDocument({ ...URL_JOB, sourceType, source }, CAPTURE, OPTIONS).title).toBe(
    expectedTitle,
  );
});

it('keeps a password in the URL out of the footer', () => {
  expect(describeDocument(URL_JOB, CAPTURE, OPTIONS).stampValues.url).toBe(
    'https://www.example.com/page',
  );
});
