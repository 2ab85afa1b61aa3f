import type { DeviceApis } from '@/adapters/deviceApis';
import { openServices, type Services } from '@/services/Services';

import { createTestDeviceApis } from './nodeServices';

/** An `error` fails one call. After a `crash`, no later call has any effect either. */
export const FAULT_TYPES = ['error', 'crash'] as const;

type FaultType = (typeof FAULT_TYPES)[number];

interface FaultScenario<Context> {
  setUp: (services: Services) => Promise<Context>;
  runOperation: (services: Services, context: Context) => Promise<unknown>;
  /** Runs after the next launch. `isResolved` tells whether the operation reported success. */
  verifyState: (services: Services, context: Context, isResolved: boolean) => Promise<void>;
}

function interceptCalls<Target extends object>(target: Target, beforeCall: () => void): Target {
  return new Proxy(target, {
    get(_, name) {
      const member: unknown = Reflect.get(target, name);
      if (typeof member !== 'function') return member;
      return (...parameters: unknown[]) =>
        Promise.resolve()
          .then(beforeCall)
          .then((): unknown => Reflect.apply(member, target, parameters));
    },
  });
}

function interceptStorageCalls(deviceApis: DeviceApis, beforeCall: () => void): DeviceApis {
  const { fileSystem, database } = deviceApis;
  return {
    ...deviceApis,
    fileSystem: interceptCalls(fileSystem, beforeCall),
    database: {
      openConnection: async () => interceptCalls(await database.openConnection(), beforeCall),
    },
  };
}

/** Returns false if the operation made fewer than `faultCallNumber` calls. */
async function runWithFault<Context>(
  faultType: FaultType,
  faultCallNumber: number,
  { setUp, runOperation, verifyState }: FaultScenario<Context>,
) {
  const deviceApis = await createTestDeviceApis();
  let callCount: number | null = null;
  const services = await openServices(
    interceptStorageCalls(deviceApis, () => {
      if (callCount === null) return;
      callCount += 1;
      const hasCrashed = faultType === 'crash' && callCount > faultCallNumber;
      if (callCount === faultCallNumber || hasCrashed) throw new Error(`injected ${faultType}`);
    }),
  );
  const context = await setUp(services);

  callCount = 0;
  const [outcome] = await Promise.allSettled([runOperation(services, context)]);
  if (faultType === 'crash') {
    // SQLite rolls back the open transaction, if any, of a process that has ended.
    const connection = await deviceApis.database.openConnection();
    await Promise.allSettled([connection.executeScript('ROLLBACK')]);
  }
  await verifyState(await openServices(deviceApis), context, outcome.status === 'fulfilled');
  return callCount >= faultCallNumber;
}

/** Runs `scenario` on fresh storage once for each file or SQL call that its operation makes. */
export async function injectFaultAtEachCall<Context>(
  faultType: FaultType,
  scenario: FaultScenario<Context>,
) {
  const warningSpy = jest.spyOn(console, 'warn').mockImplementation();
  let faultCallNumber = 1;
  while (await runWithFault(faultType, faultCallNumber, scenario)) faultCallNumber += 1;
  warningSpy.mockRestore();
  expect(faultCallNumber).toBeGreaterThan(1);
}
