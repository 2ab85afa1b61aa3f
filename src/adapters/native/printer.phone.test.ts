import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { nativeFileCalls } from '@test/phone/expoFileSystemMock';

import { printer } from './printer';

jest.mock('expo-file-system', () => jest.requireActual<object>('@test/phone/expoFileSystemMock'));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn().mockResolvedValue({ uri: 'file:///cache/Print/a.pdf' }),
}));

async function getPrintOptions(widthPx: number, heightPx: number) {
  nativeFileCalls.readText.mockResolvedValue('<h1>Hi</h1>');
  await printer.printToFile({ htmlUri: 'file:///cache/a.html', widthPx, heightPx });
  return jest.mocked(printToFileAsync).mock.lastCall?.[0];
}

it('passes only the HTML, a fixed text zoom and the size in the points of the platform', async () => {
  const size = Platform.OS === 'ios' ? { width: 480, height: 720 } : { width: 450, height: 675 };
  expect(await getPrintOptions(600, 900)).toEqual({ html: '<h1>Hi</h1>', textZoom: 100, ...size });
});

it('adds a point on Android to a length that the conversion to mils would shorten', async () => {
  const options = await getPrintOptions(600, 1122.5);
  expect(options?.height).toBe(Platform.OS === 'ios' ? 898 : 843);
});

it('opens the print dialog with the file', async () => {
  await printer.openPrintDialog('file:///cache/a.pdf');
  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/a.pdf' });
});

it('resolves when the user cancels the print dialog', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('Printing did not complete'));
  await expect(printer.openPrintDialog('file:///cache/a.pdf')).resolves.toBeUndefined();
});

it('rejects when the print dialog fails', async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error('Invalid URL'));
  await expect(printer.openPrintDialog('file:///cache/a.pdf')).rejects.toThrow('Invalid URL');
});
