import { ActivityResult } from '@/modules/storage-bridge/src/settingsPages';
import type { KeyValueStore } from '@/services/platform/device/gateway';

import type { SystemUi } from './simulatedAndroid';

/** A system with access granted and nobody to operate it. */
export function unattendedSystem(overrides: Partial<SystemUi> = {}): SystemUi {
  return {
    granted: true,
    startActivity: async () => ({ resultCode: ActivityResult.cancelled }),
    promptForReadWrite: async () => 'denied',
    pickFile: async () => null,
    pickDate: async () => null,
    shareText: async () => {},
    ...overrides,
  };
}

export function memoryStore(items = new Map<string, string>()): KeyValueStore {
  return {
    getAllKeys: async () => [...items.keys()],
    multiGet: async keys => keys.map(key => [key, items.get(key) ?? null] as const),
    setItem: async (key, value) => void items.set(key, value),
    multiRemove: async keys => keys.forEach(key => items.delete(key)),
  };
}
