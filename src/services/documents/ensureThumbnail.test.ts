import { AppError } from '@/domain/errors';
import { openTestServices } from '@test/support/nodeServices';
import { addDocument } from '@test/support/storageFixtures';

import { ensureThumbnail } from './ensureThumbnail';

it.each([
  [1, 'engineCrashed'],
  [2, 'storageFull'],
] as const)('renders %d of 2 times if rendering fails with %s', async (renderCount, code) => {
  const services = await openTestServices();
  const document = await addDocument(services);
  const runOperation = jest.spyOn(services.engine, 'runOperation');
  runOperation.mockRejectedValue(new AppError(code, 'injected failure'));

  await Promise.allSettled([
    ensureThumbnail(services, document),
    ensureThumbnail(services, document),
  ]);

  expect(runOperation).toHaveBeenCalledTimes(renderCount);
});
