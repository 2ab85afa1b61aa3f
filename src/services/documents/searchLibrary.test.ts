import { openTestServices } from '@test/support/nodeServices';
import { addDocument } from '@test/support/storageFixtures';

import { searchLibrary } from './searchLibrary';

it('counts the matches beyond limit', async () => {
  const services = await openTestServices();
  for (const title of ['Invoice 1', 'Invoice 2', 'Report']) await addDocument(services, { title });

  expect(await searchLibrary(services, { text: 'invoice', limit: 1 })).toMatchObject({
    documents: [{ title: 'Invoice 2' }],
    matchCount: 2,
  });
});
