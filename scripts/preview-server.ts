import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

/** Where `npm run export:preview` writes the dev entry's web export. */
export const PREVIEW_DIRECTORY = path.resolve('dev/dist');

interface PreviewServer {
  url: string;
  close(): void;
}

/** Serves the web export on a free loopback port. Every deep link gets index.html. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const server = createServer(sirv(PREVIEW_DIRECTORY, { single: true, dev: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, close: () => void server.close() };
}
