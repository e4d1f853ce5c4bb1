import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDevice } from '@/services/device/createDevice';
import type { Device } from '@/services/device/gateway';

import { privateFilesIn } from '../privateFiles';
import { simulateAndroid } from '../simulatedAndroid';
import { createBrowserSystem } from './browserSystem';
import { cacheBytes } from './cacheBytes';
import { keepCoveredScreensLaidOut } from './coveredScreens';
import { boundHostDisk } from './hostBinding';
import { createSampleDisk } from './sampleDisk';

function nextTask(): Promise<void> {
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
}

/** A simulated Android. `?api=29` picks its version, and `?filling` lets the sample phone grow. */
export function connectDevice(): Device {
  keepCoveredScreensLaidOut();
  const query = new URLSearchParams(location.search);
  const disk = boundHostDisk() ?? createSampleDisk(nextTask, query.has('filling'));
  return createDevice(
    simulateAndroid({
      disk,
      system: createBrowserSystem(disk),
      store: AsyncStorage,
      privateFiles: privateFilesIn(cacheBytes),
      pause: nextTask,
      apiLevel: Number(query.get('api')) || undefined,
    })
  );
}
