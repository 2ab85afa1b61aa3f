import type { Label } from '@/domain/library';
import type { Services } from '@/services/Services';
import { openTestServices } from '@test/support/nodeServices';
import { addDocument } from '@test/support/storageFixtures';

let services: Services;
let label: Label;
let documentId: string;

beforeEach(async () => {
  services = await openTestServices();
  label = await services.labels.createLabel({ name: 'Tax', color: '#D97706' });
  documentId = (await addDocument(services)).id;
  await services.labels.addDocumentLabel(documentId, label.id);
});

it.each([
  ['nameTooLong', 'x'.repeat(31)],
  ['duplicateLabelName', 'TAX'],
])('rejects a name with %s', async (code, name) => {
  await expect(services.labels.createLabel({ ...label, name })).rejects.toMatchObject({ code });
});

it('changes the name and colour for the documents that have the label', async () => {
  const updatedLabel = { id: label.id, name: 'Paid', color: '#059669' };
  await services.labels.updateLabel(updatedLabel);

  expect(await services.labels.listDocumentLabels(documentId)).toEqual([updatedLabel]);
});

it('counts a document once if the label is added twice', async () => {
  await services.labels.addDocumentLabel(documentId, label.id);

  expect(await services.labels.listLabels()).toEqual([{ ...label, documentCount: 1 }]);
});

it('keeps a label that is removed from its last document', async () => {
  await services.labels.removeDocumentLabel(documentId, label.id);

  expect(await services.labels.listLabels()).toEqual([{ ...label, documentCount: 0 }]);
});

it('keeps the documents of a deleted label', async () => {
  await services.labels.deleteLabel(label.id);

  expect(await services.documents.searchDocuments()).toMatchObject([
    { id: documentId, labels: [] },
  ]);
});
