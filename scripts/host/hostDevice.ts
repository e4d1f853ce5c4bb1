import { setImmediate } from 'node:timers/promises';

import { createDevice } from '@/services/platform/device/createDevice';
import type { Device } from '@/services/platform/device/gateway';
import type { Settings } from '@/services/platform/records/schemas';
import { createServices, type Services, type VolumeTools } from '@/services/services';
import { simulateAndroid, type SystemUi } from '@/simulator/simulatedAndroid';
import { unattendedSystem } from '@/simulator/unattended';

import type { EngineProcess } from './engineProcess';
import { createHostDisk } from './hostDisk';
import { stateInMemory, type AppState } from './hostState';

/** The phone's adapter over real folders, with access granted. */
export function createHostDevice(
  folders: string | string[],
  engine: EngineProcess,
  system: SystemUi = unattendedSystem(),
  state: AppState = stateInMemory()
): Device {
  const disk = createHostDisk(folders, engine);
  return createDevice(simulateAndroid({ disk, system, ...state, pause: () => setImmediate() }));
}

/** The launched services, with the tools of the one volume. */
export type HostApp = Services & VolumeTools;

export async function launchOn(device: Device, settings: Partial<Settings> = {}): Promise<HostApp> {
  const services = createServices(device);
  await services.launch();
  await services.preferences.update(settings);
  return { ...services, ...services.toolsFor(services.volumes.mounted[0]) };
}

export function launchOnFolder(
  root: string,
  engine: EngineProcess,
  settings?: Partial<Settings>
): Promise<HostApp> {
  return launchOn(createHostDevice(root, engine), settings);
}
