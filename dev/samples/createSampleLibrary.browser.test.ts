import { openStorage } from '@/storage/openStorage';
import { expect, test } from '@test/support/engineTest';

import { createSampleLibrary } from './createSampleLibrary';
import { SimulatedDevice } from '../server/SimulatedDevice';

test('converts every sample into a library document', async ({ headlessApp }) => {
  test.slow();
  const device = await SimulatedDevice.create({
    printer: headlessApp.services.printer,
    hasInternet: false,
  });

  await createSampleLibrary(headlessApp, device);

  const documents = await (await openStorage(device.apis)).documents.searchDocuments();
  device.deleteStorage();
  expect(documents.map((document) => document.title)).toEqual([
    'How salt marshes hold back the sea',
    'Invoice 0142',
    'Annual report 2026',
    'Train ticket to Edinburgh',
    'Tenancy agreement',
    'Receipt for order 48213',
    'A beginner’s guide to tide tables',
    'tide-table',
  ]);
});
