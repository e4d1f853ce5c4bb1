import { md5 } from '@noble/hashes/legacy.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import { DeviceError } from '@/services/platform/device/errors';
import type { PrivateFiles } from '@/services/platform/device/gateway';

type MaybeLater<Value> = Value | Promise<Value>;

/** Where the bytes lie: a Map, a browser's cache or a real folder. */
export interface ByteStore {
  keys(): MaybeLater<Iterable<string>>;
  get(name: string): MaybeLater<Uint8Array | undefined>;
  set(name: string, bytes: Uint8Array<ArrayBuffer>): unknown;
  delete(name: string): unknown;
}

export function privateFilesIn(
  store: ByteStore = new Map<string, Uint8Array>(),
  md5Of = (bytes: Uint8Array): string => bytesToHex(md5(bytes))
): PrivateFiles {
  async function read(name: string): Promise<Uint8Array> {
    const bytes = await store.get(name);
    if (!bytes) throw new DeviceError('NOT_FOUND');
    return bytes;
  }

  return {
    list: async () => [...(await store.keys())],
    async write(name, content) {
      await store.set(
        name,
        typeof content === 'string' ? new TextEncoder().encode(content) : content.slice()
      );
    },
    readText: async name => new TextDecoder().decode(await read(name)),
    readBytes: async name => new Uint8Array(await read(name)),
    md5Of: async name => md5Of(await read(name)),
    remove: async name => void (await store.delete(name)),
  };
}
