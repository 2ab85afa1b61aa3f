import type { Services } from '@/services/Services';
import { openTestServices } from '@test/support/nodeServices';
import { addDocument, searchTitles } from '@test/support/storageFixtures';

let services: Services;

beforeEach(async () => {
  services = await openTestServices();
});

async function addLabel(name: string, ...documents: { id: string }[]) {
  const label = await services.labels.createLabel({ name, color: '#2563EB' });
  for (const { id } of documents) await services.labels.addDocumentLabel(id, label.id);
  return label;
}

describe('search text', () => {
  beforeEach(() => addDocument(services, { title: 'Other' }));

  it.each([
    ['Annual Report', 'NUAL rep'],
    ['Café résumé', 'CAFE RESUME'],
    ['Cafe', 'café'],
    ['Cafe\u0301', 'caf\u00e9'],
    ['Straße', 'STRASSE'],
    ['İstanbul ışık', 'istanbul ISIK'],
    ['Łódź Søren', 'lodz soren'],
    ['Đường phố', 'duong pho'],
    ['Οδυσσεύς', 'ΟΔΥΣ'],
    ['Отчёт', 'ОТЧЕТ'],
    ['שָׁלוֹם', 'שלום'],
    ['كِتَاب', 'كتاب'],
    ['أحمد', 'احمد'],
    ['हिन्दी किताब', 'किताब'],
    ['東京の地図', '京'],
    ['서울 여행', '여행'],
    ['ＰＤＦ ﬁle', 'pdf file'],
    ['It’s “done”', `it's "done"`],
  ])('finds "%s" by "%s"', async (title, text) => {
    await addDocument(services, { title });

    expect(await searchTitles(services, { text })).toEqual([title]);
  });

  it.each(['%', '_', "'", '"', '\\', '*', '?', '[', "';--"])(
    'treats %s as plain text',
    async (text) => {
      await addDocument(services, { title: `a${text}b` });

      expect(await searchTitles(services, { text })).toEqual([`a${text}b`]);
    },
  );

  it.each(['wikipedia', 'москва', 'https://ru.wikipedia.org/wiki/%D0%9C'])(
    'matches the source by "%s"',
    async (text) => {
      const sourceRef = encodeURI('https://ru.wikipedia.org/wiki/Москва');
      await addDocument(services, { title: 'Capital', sourceRef });

      expect(await searchTitles(services, { text })).toEqual(['Capital']);
    },
  );

  it('matches a source that has a literal percent sign', async () => {
    await addDocument(services, { title: 'Sale', sourceRef: '50% off.html' });

    expect(await searchTitles(services, { text: '50%' })).toEqual(['Sale']);
  });

  it('matches the current name of a folder', async () => {
    const folder = await services.folders.createFolder('Work');
    await addDocument(services, { title: 'Invoice', folderId: folder.id });
    await services.folders.renameFolder(folder.id, 'Büro');

    expect(await searchTitles(services, { text: 'buro' })).toEqual(['Invoice']);
    expect(await searchTitles(services, { text: 'work' })).toEqual([]);
  });

  it('matches the current title', async () => {
    const { id } = await addDocument(services, { title: 'Draft', sourceRef: 'report.html' });
    await services.documents.renameDocument(id, 'Final');

    expect(await searchTitles(services, { text: 'final report' })).toEqual(['Final']);
    expect(await searchTitles(services, { text: 'draft' })).toEqual([]);
  });

  it('lists a document once when several of its labels match', async () => {
    const document = await addDocument(services, { title: 'Invoice' });
    await addLabel('Tax 2025', document);
    await addLabel('Tax 2026', document);

    expect(await searchTitles(services, { text: 'tax' })).toEqual(['Invoice']);
  });

  it('requires every word, each in any field', async () => {
    await addLabel('Tax', await addDocument(services, { title: 'Invoice 1' }));
    await addDocument(services, { title: 'Invoice 2' });

    expect(await searchTitles(services, { text: ' tax  invoice ' })).toEqual(['Invoice 1']);
  });

  it('accepts thousands of words', async () => {
    expect(await searchTitles(services, { text: 'other '.repeat(5000) })).toEqual(['Other']);
  });
});

it('returns the labels of a document by name', async () => {
  const document = await addDocument(services);
  const travelLabel = await addLabel('Travel', document);
  const archiveLabel = await addLabel('archive "old"', document);

  expect(await services.documents.searchDocuments()).toMatchObject([
    { labels: [archiveLabel, travelLabel] },
  ]);
});

describe('filters', () => {
  it('totals only the matching documents', async () => {
    await addDocument(services, { title: 'Invoice 1', content: 'x' });
    await addDocument(services, { title: 'Invoice 2', content: 'xx' });
    await addDocument(services, { title: 'Report' });

    expect(await services.documents.getTotals({ text: 'invoice' })).toMatchObject({
      documentCount: 2,
      sizeBytes: 3,
    });
  });

  it('selects one folder, or the documents without a folder', async () => {
    const { id: folderId } = await services.folders.createFolder('Work');
    await addDocument(services, { title: 'Filed', folderId });
    await addDocument(services, { title: 'Unfiled' });

    expect(await searchTitles(services, { folderId })).toEqual(['Filed']);
    expect(await searchTitles(services, { folderId: null })).toEqual(['Unfiled']);
  });

  it('requires every selected label', async () => {
    const ticket = await addDocument(services, { title: 'Ticket' });
    const invoice = await addDocument(services, { title: 'Invoice' });
    const labels = [await addLabel('Tax', ticket, invoice), await addLabel('Travel', ticket)];

    const labelIds = labels.map(({ id }) => id);
    expect(await searchTitles(services, { labelIds })).toEqual(['Ticket']);
  });
});

describe('order', () => {
  beforeEach(async () => {
    await addDocument(services, { title: 'Part 10', content: 'xx' });
    await addDocument(services, { title: 'Étude', content: 'x' });
    await addDocument(services, { title: 'part 2', content: 'xxx' });
  });

  it.each([
    ['date', 'descending', ['part 2', 'Étude', 'Part 10']],
    ['date', 'ascending', ['Part 10', 'Étude', 'part 2']],
    ['name', 'ascending', ['Étude', 'part 2', 'Part 10']],
    ['size', 'descending', ['part 2', 'Part 10', 'Étude']],
  ] as const)('sorts by %s, %s', async (field, direction, expectedTitles) => {
    const sortOrder = { field, direction };
    expect(await searchTitles(services, { sortOrder })).toEqual(expectedTitles);
  });

  it('applies limit after sorting', async () => {
    expect(await searchTitles(services, { limit: 1 })).toEqual(['part 2']);
  });
});
