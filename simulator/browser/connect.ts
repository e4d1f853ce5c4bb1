import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDevice } from '@/services/platform/device/createDevice';
import type { Device } from '@/services/platform/device/gateway';

import type { Disk } from '../disk';
import { privateFilesIn } from '../privateFiles';
import { clearSampleCaches, createSamplePhone, receiveSampleVideo } from '../samplePhone';
import { simulateAndroid } from '../simulatedAndroid';
import { createBrowserSystem } from './browserSystem';
import { cacheBytes } from './cacheBytes';
import { keepCoveredScreensLaidOut } from './coveredScreens';
import { boundHostDisk } from './hostBinding';
import { keepGesturesOffPlayerControls } from './playerControls';
import { createSampleDisk } from './sampleDisk';
import { watchUncaught } from './uncaught';

function nextTask(): Promise<void> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}

const NEW_VIDEO_EVERY_MS = 20_000;

/** A real folder where one is bound. Else the sample phone, which tests reach as `window.samplePhone`. */
function storageFor(
  apiLevel: number | undefined,
  query: URLSearchParams
): { disk: Disk; clearCaches(): void } {
  const disk = boundHostDisk();
  if (disk) return { disk, clearCaches: () => {} };
  const phone = createSamplePhone(apiLevel);
  Reflect.set(window, 'samplePhone', phone);
  phone.volumes[1].isFat32 = query.has('fat32');
  if (query.has('filling')) setInterval(() => receiveSampleVideo(phone), NEW_VIDEO_EVERY_MS);
  return { disk: createSampleDisk(phone, nextTask), clearCaches: () => clearSampleCaches(phone) };
}

/** A simulated Android. docs/testing.md lists the query strings that change it. */
export function connectDevice(): Device {
  keepCoveredScreensLaidOut();
  keepGesturesOffPlayerControls();
  const query = new URLSearchParams(location.search);
  const apiLevel = Number(query.get('api')) || undefined;
  const { disk, clearCaches } = storageFor(apiLevel, query);
  return createDevice({
    ...simulateAndroid({
      disk,
      system: createBrowserSystem(disk, clearCaches),
      store: AsyncStorage,
      privateFiles: privateFilesIn(cacheBytes),
      pause: nextTask,
      apiLevel,
    }),
    onUncaught: watchUncaught,
  });
}
