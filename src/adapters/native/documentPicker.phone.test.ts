import { getDocumentAsync } from 'expo-document-picker';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({
  getDocumentAsync: jest.fn().mockResolvedValue({ canceled: true, assets: null }),
}));

const OPTIONS = { mimeType: 'application/pdf', allowsMultiple: true };

it('asks for copies in the cache directory', async () => {
  await documentPicker.pickFiles(OPTIONS);
  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: 'application/pdf',
    multiple: true,
    copyToCacheDirectory: true,
  });
});

it('returns the copy with the name of the original', async () => {
  const file = { uri: 'file:///cache/DocumentPicker/id.pdf', name: 'Lease.pdf' };
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValueOnce({ canceled: false, assets: [{ ...file, lastModified: 0 }] });
  expect(await documentPicker.pickFiles(OPTIONS)).toEqual([file]);
});

it('returns no files when the user cancels', async () => {
  expect(await documentPicker.pickFiles(OPTIONS)).toEqual([]);
});
