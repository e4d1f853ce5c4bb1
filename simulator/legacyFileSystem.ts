import { READABLE_BYTES } from '@/services/platform/device/gateway';
import type { LegacyFileSystem } from '@/services/platform/device/natives';

import type { Disk } from './disk';

/** As Android's `Uri.getPath`: the path ends at `?` or `#`, and is then decoded. */
function pathOfUri(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, '').split(/[?#]/)[0]);
}

/** expo-file-system/legacy over a disk, with the quirks that it has on Android. */
export function simulateLegacyFileSystem(disk: Disk): LegacyFileSystem {
  return {
    getInfoAsync: async uri => ({ exists: (await disk.sizeOf(pathOfUri(uri))) !== null }),

    async readAsStringAsync(uri, { position, length }) {
      if (position > READABLE_BYTES) throw new RangeError('The position is not a 32-bit integer.');
      return disk.readBase64(pathOfUri(uri), position, length);
    },
  };
}
