import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('opens the share sheet with the file and its type', async () => {
  await sharing.shareFile('file:///cache/Lease.pdf', 'application/pdf');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Lease.pdf', {
    mimeType: 'application/pdf',
  });
});
