import { DeviceError, errorCodeOf } from '@/services/platform/device/errors';
import type { Device } from '@/services/platform/device/gateway';
import { numbersIn } from '@/services/platform/device/walkBatch';

import type { Bundle } from './schemas';
import { tryTwice } from './tryTwice';

/** The files could not be read just now, and may well be sound. */
export class UnreadableBundleError extends Error {}

/** Text and numbers lie apart, so that each is decoded natively and not by Hermes. */
export interface BundleContent {
  text: string;
  numbers: Float64Array;
}

export function fileNamesOf({ name }: Pick<Bundle, 'name'>): [text: string, numbers: string] {
  return [`${name}.txt`, `${name}.bin`];
}

/** Always under a new name, so a save that stops halfway harms nothing that was saved before. */
export async function writeBundle(
  device: Device,
  prefix: string,
  { text, numbers }: BundleContent
): Promise<Bundle> {
  const { privateFiles } = device;
  const name = prefix + device.newId();
  const [textFile, numbersFile] = fileNamesOf({ name });
  try {
    await privateFiles.write(textFile, text);
    await privateFiles.write(
      numbersFile,
      new Uint8Array(numbers.buffer, numbers.byteOffset, numbers.byteLength)
    );
    const [textMd5, numbersMd5] = await Promise.all(
      [textFile, numbersFile].map(file => privateFiles.md5Of(file))
    );
    return { name, textMd5, numbersMd5 };
  } catch (error) {
    await removeBundle(device, { name });
    throw error;
  }
}

/** Throws unless both files are as they were written. */
export async function readBundle({ privateFiles }: Device, bundle: Bundle): Promise<BundleContent> {
  const [textFile, numbersFile] = fileNamesOf(bundle);
  const [text, bytes, textMd5, numbersMd5] = await tryTwice(() =>
    Promise.all([
      privateFiles.readText(textFile),
      privateFiles.readBytes(numbersFile),
      privateFiles.md5Of(textFile),
      privateFiles.md5Of(numbersFile),
    ])
  ).catch((error: unknown) => {
    throw errorCodeOf(error) === 'NOT_FOUND' ? error : new UnreadableBundleError();
  });
  if (textMd5 !== bundle.textMd5 || numbersMd5 !== bundle.numbersMd5) throw new DeviceError('IO');
  return { text, numbers: numbersIn(bytes) };
}

/** What cannot be deleted now is left to the next launch. */
export async function removeBundle(
  { privateFiles }: Device,
  bundle: Pick<Bundle, 'name'>
): Promise<void> {
  await Promise.allSettled(fileNamesOf(bundle).map(name => privateFiles.remove(name)));
}

/**
 * Deletes the files with this prefix that belong to none of the bundles. Returns those that stay,
 * or null when the files could not be listed.
 */
export async function removeOtherBundles(
  { privateFiles }: Device,
  prefix: string,
  kept: Bundle[]
): Promise<Set<string> | null> {
  const keptNames = new Set(kept.flatMap(fileNamesOf));
  const all = await tryTwice(() => privateFiles.list()).catch(() => null);
  if (!all) return null;
  const names = all.filter(name => name.startsWith(prefix));
  // What cannot be deleted now is tried again at the next save or launch.
  await Promise.allSettled(
    names.filter(name => !keptNames.has(name)).map(name => privateFiles.remove(name))
  );
  return new Set(names.filter(name => keptNames.has(name)));
}
