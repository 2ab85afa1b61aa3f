import pLimit from 'p-limit';

import type { DeviceApis } from '@/adapters/deviceApis';
import type { Settings } from '@/domain/settings';

import { translateWriteError } from './freeSpace';
import { parseStoredSettings } from './storedSettings';

const SETTINGS_KEY = 'settings';

export interface SettingsStore {
  /** Returns the same object until the settings change. */
  getSettings: () => Settings;
  /** A failed write leaves the settings unchanged. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export async function openSettingsStore(
  { settingsStorage, fileSystem }: Pick<DeviceApis, 'settingsStorage' | 'fileSystem'>,
  onChange: () => void,
): Promise<SettingsStore> {
  const enqueue = pLimit(1);
  let settings = parseStoredSettings(await settingsStorage.getItem(SETTINGS_KEY));

  async function writeSettings(changes: Partial<Settings>): Promise<void> {
    const updatedSettings = { ...settings, ...changes };
    await translateWriteError(fileSystem, () =>
      settingsStorage.setItem(SETTINGS_KEY, JSON.stringify(updatedSettings)),
    );
    settings = updatedSettings;
    onChange();
  }

  return {
    getSettings: () => settings,
    updateSettings: (changes) => enqueue(writeSettings, changes),
  };
}
