import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

import { exportApp } from './expoCli';

export interface AppServer {
  origin: string;
  close(): void;
}

/** Serves the web build's static files on loopback. A new port means a new, empty store. */
export async function serveApp(): Promise<AppServer> {
  const server = createServer(sirv(exportApp('web'), { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => void server.close().closeAllConnections(),
  };
}
