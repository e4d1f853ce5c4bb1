import { File } from 'expo-file-system';
import * as legacy from 'expo-file-system/legacy';

import { DeviceError } from './errors';
import type { PrivateFiles } from './gateway';

// Under the app's `files`, which Android never clears by itself. The names are plain ASCII.
const FOLDER = `${legacy.documentDirectory}scans/`;

const ensureFolder = (): Promise<void> =>
  legacy.makeDirectoryAsync(FOLDER, { intermediates: true });

/** Bytes go through the newer `File`, because the legacy API has them only as base64. */
export const expoPrivateFiles: PrivateFiles = {
  list: () => ensureFolder().then(() => legacy.readDirectoryAsync(FOLDER)),

  async write(name, content) {
    await ensureFolder();
    if (typeof content === 'string') return legacy.writeAsStringAsync(FOLDER + name, content);
    const file = new File(FOLDER + name);
    file.write(content);
    // It is one write to a channel, which a nearly full disk cuts short with no error.
    if (file.size !== content.length) throw new DeviceError('NO_SPACE');
  },

  readText: name => legacy.readAsStringAsync(FOLDER + name),
  readBytes: name => new File(FOLDER + name).bytes(),

  async md5Of(name) {
    const info = await legacy.getInfoAsync(FOLDER + name, { md5: true });
    if (!info.exists || !info.md5) throw new DeviceError('NOT_FOUND');
    return info.md5;
  },

  remove: name => legacy.deleteAsync(FOLDER + name, { idempotent: true }),
};
