import type { ByteStore } from '../privateFiles';

const open = (): Promise<Cache> => caches.open('private-files');

/** The browser's cache storage, which outlives a reload as a phone's files outlive the process. */
export const cacheBytes: ByteStore = {
  keys: async () => (await (await open()).keys()).map(({ url }) => new URL(url).pathname.slice(1)),

  async get(name) {
    const response = await (await open()).match(`/${name}`);
    return response && new Uint8Array(await response.arrayBuffer());
  },

  set: async (name, bytes) => (await open()).put(`/${name}`, new Response(bytes)),
  delete: async name => (await open()).delete(`/${name}`),
};
