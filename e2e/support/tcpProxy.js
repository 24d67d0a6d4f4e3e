import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import getPort from 'get-port';

/**
 * Forwards a loopback port to `target`. Between `stop` and `start`, `target` is unreachable.
 *
 * @param {{host: string, port: number}} target
 */
export async function startTcpProxy(target) {
  const port = await getPort();
  const clientSockets = new Set();
  const server = createServer({ noDelay: true }, (client) => {
    clientSockets.add(client);
    pipeline(client, connect({ ...target, noDelay: true }), client, () =>
      clientSockets.delete(client),
    );
  });

  async function start() {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  }

  function stop() {
    server.close();
    clientSockets.forEach((client) => client.destroy());
  }

  await start();
  return { port, start, stop };
}
