import { useSyncExternalStore } from 'react';

import type { Settings } from '@/domain/settings';

import { useServices } from './RuntimeProvider';

export function useSettings(): Settings {
  const { settings, subscribeToChanges } = useServices();
  return useSyncExternalStore(subscribeToChanges, () => settings.getSettings());
}
