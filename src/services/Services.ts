import type { DeviceApis } from '@/adapters/deviceApis';
import { openStorage, type Storage } from '@/storage/openStorage';

import { EngineClient } from './engine/EngineClient';
import { recoverAfterLaunch } from './recoverAfterLaunch';

/** What the use cases in this directory take as their first parameter. */
export interface Services extends Storage, Omit<DeviceApis, 'database' | 'settingsStorage'> {
  engine: EngineClient;
}

export async function openServices(deviceApis: DeviceApis): Promise<Services> {
  const { fileSystem, printer, network, createId } = deviceApis;
  const storage = await openStorage(deviceApis);
  const engine = new EngineClient(fileSystem);
  const services: Services = { ...storage, engine, fileSystem, printer, network, createId };
  await recoverAfterLaunch(services);
  return services;
}
