import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { loadNodeGenerator } from '../node-engine/node-generator';
import { handleRequest } from './request-handler';

const LOOPBACK_ADDRESS = '127.0.0.1';

export interface ModelServer {
  url: string;
  close(): Promise<void>;
}

/**
 * Serves the production adapter to the browser preview. The model stays loaded until `close`, and
 * all tabs share it. `port` 0 selects a free port.
 */
export async function startModelServer({
  modelPath,
  port,
}: {
  modelPath: string;
  port: number;
}): Promise<ModelServer> {
  const generator = await loadNodeGenerator(modelPath);
  const server = createServer((request, response) => handleRequest(generator, request, response));
  try {
    await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  } catch (error) {
    await generator.unload();
    throw error;
  }
  return {
    url: `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await generator.unload();
    },
  };
}
