import { setImmediate } from 'node:timers/promises';

import { createDevice } from '@/services/device/createDevice';
import type { Device, KeyValueStore } from '@/services/device/gateway';
import { simulateAndroid, type SystemUi } from '@/services/device/simulator/simulatedAndroid';
import { memoryStore, unattendedSystem } from '@/services/device/simulator/unattended';

import type { EngineProcess } from './engineProcess';
import { createHostDisk } from './hostDisk';

/** The phone's adapter over a real folder, with access granted. */
export function createHostDevice(
  root: string,
  engine: EngineProcess,
  system: SystemUi = unattendedSystem(),
  store: KeyValueStore = memoryStore()
): Device {
  const disk = createHostDisk(root, engine);
  return createDevice(simulateAndroid({ disk, system, store, pause: () => setImmediate() }));
}
