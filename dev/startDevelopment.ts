// `npm run dev`: Metro for a development build on a phone, and the browser build beside it.
import { constants } from 'node:os';
import { setTimeout } from 'node:timers/promises';

import getPort from 'get-port';

import { spawnExpoCommand } from './expoCli';
import { launchChromium } from './node/chromium';
import { openHeadlessApp, type HeadlessApp } from './node/headlessApp';
import { createSampleLibrary } from './samples/createSampleLibrary';
import { SAMPLE_PASSWORD } from './samples/sampleDocuments';
import { SimulatedDevice } from './server/SimulatedDevice';
import { startStandInServer } from './server/startStandInServer';

/** A port that is in use is replaced with a free one. */
const PREFERRED_PORTS = { metro: 8081, emptyLibrary: 8090, sampleLibrary: 8091 };

const METRO_POLL_INTERVAL_MS = 250;

async function waitForMetro(port: number): Promise<void> {
  while (!(await fetch(`http://localhost:${port}/status`).catch(() => null))) {
    await setTimeout(METRO_POLL_INTERVAL_MS);
  }
}

async function serveDevice(
  device: SimulatedDevice,
  port: number,
  metroPort: number,
): Promise<string> {
  const { origin } = await startStandInServer({
    device,
    bundleSource: { type: 'metro', metroUrl: `http://localhost:${metroPort}`, isDevelopment: true },
    port: await getPort({ port }),
  });
  return origin;
}

async function createDevice({ services }: HeadlessApp): Promise<SimulatedDevice> {
  const device = await SimulatedDevice.create({ printer: services.printer, hasInternet: true });
  process.on('exit', () => device.deleteStorage());
  return device;
}

async function startDevelopment(): Promise<void> {
  const browser = await launchChromium();
  const metroPort = await getPort({ port: PREFERRED_PORTS.metro });
  const metro = spawnExpoCommand([
    'start',
    '--dev-client',
    '--port',
    `${metroPort}`,
    ...process.argv.slice(2),
  ]);
  metro.on('exit', (exitCode) => process.exit(exitCode));
  process.on('exit', () => metro.kill());

  const headlessApp = await openHeadlessApp(browser);
  await waitForMetro(metroPort);
  const emptyOrigin = await serveDevice(
    await createDevice(headlessApp),
    PREFERRED_PORTS.emptyLibrary,
    metroPort,
  );
  console.log(`Browser build: ${emptyOrigin} (the first load takes about a minute)`);

  const sampleDevice = await createDevice(headlessApp);
  await createSampleLibrary(headlessApp, sampleDevice);
  const sampleOrigin = await serveDevice(sampleDevice, PREFERRED_PORTS.sampleLibrary, metroPort);
  console.log(
    `Browser build with a sample library: ${sampleOrigin} (document password: ${SAMPLE_PASSWORD})`,
  );
}

// A signal would end the process without running its exit listeners.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
  process.on(signal, () => process.exit(128 + constants.signals[signal]));
}

startDevelopment().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
});
