import { createTestDeviceApis } from '@test/support/nodeServices';

import { printHtml } from './printHtml';

/** Each print ends when the test calls its entry of `finishPrints`. */
async function createManualPrinter() {
  const deviceApis = await createTestDeviceApis();
  const { cacheDirectoryUri, writeText } = deviceApis.fileSystem;
  const finishPrints: (() => void)[] = [];
  deviceApis.printer.printToFile = async () => {
    await new Promise<void>((resolve) => finishPrints.push(resolve));
    await writeText(`${cacheDirectoryUri}printed.pdf`, '%PDF-1.7');
    return `${cacheDirectoryUri}printed.pdf`;
  };
  const request = {
    htmlUri: 'file:///a.html',
    outputUri: `${cacheDirectoryUri}output.pdf`,
    widthPx: 680,
    heightPx: 1009,
  };
  return {
    deviceApis,
    finishPrints,
    startPrint: (signal?: AbortSignal) => printHtml(deviceApis, request, signal),
  };
}

function flushMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

it('starts a print only after the previous one has ended', async () => {
  const { finishPrints, startPrint } = await createManualPrinter();
  const [firstPrint, secondPrint] = [startPrint(), startPrint()];
  await flushMicrotasks();
  expect(finishPrints).toHaveLength(1);
  finishPrints[0]!();
  await firstPrint.then(flushMicrotasks);
  finishPrints[1]!();
  await secondPrint;
});

it('deletes a result that arrives after a cancellation', async () => {
  const { deviceApis, finishPrints, startPrint } = await createManualPrinter();
  const deletedUri = new Promise((resolve) => {
    deviceApis.fileSystem.deleteFile = (uri) => Promise.resolve(resolve(uri));
  });
  const controller = new AbortController();
  const result = startPrint(controller.signal);
  await flushMicrotasks();
  controller.abort();
  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  finishPrints[0]!();
  expect(await deletedUri).toMatch(/printed\.pdf$/);
});

it('reports a failed print on a full disk as storageFull', async () => {
  const { deviceApis, startPrint } = await createManualPrinter();
  deviceApis.printer.printToFile = () => Promise.reject(new Error('write failed'));
  deviceApis.fileSystem.getFreeSpace = () => Promise.resolve(0);
  await expect(startPrint()).rejects.toMatchObject({ code: 'storageFull' });
});
