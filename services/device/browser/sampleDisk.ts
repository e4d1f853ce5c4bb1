import type { Disk } from '../simulator/disk';
import { createMemoryDisk } from '../simulator/memoryDisk';
import { createSamplePhone, receiveSampleVideo } from '../simulator/samplePhone';

const LATENCY_MS = { listing: 60, writing: 12 };
const NEW_VIDEO_EVERY_MS = 20_000;

/** The sample phone, at about a real phone's pace. Tests reach it as `window.samplePhone`. */
export function createSampleDisk(pause: () => Promise<void>, keepsFilling: boolean): Disk {
  const phone = createSamplePhone();
  Reflect.set(window, 'samplePhone', phone);
  if (keepsFilling) setInterval(() => receiveSampleVideo(phone), NEW_VIDEO_EVERY_MS);
  return createMemoryDisk(phone, work =>
    work === 'hashing' ? pause() : new Promise(resolve => setTimeout(resolve, LATENCY_MS[work]))
  );
}
