import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export interface ExportServer {
  origin: string;
  close(): void;
}

/** Serves a web export on a free loopback port. */
export async function serveExport(exportDirectory: string): Promise<ExportServer> {
  const server = createServer(sirv(exportDirectory, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    origin: `http://127.0.0.1:${port}`,
    close: () => server.close().closeAllConnections(),
  };
}
