import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A loopback TCP proxy in front of PostgreSQL, which a test stops to simulate an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set();
  const proxy = createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, connect(Number(port || 5432), hostname), socket, () => sockets.delete(socket));
  });
  const listenOn = (proxyPort) => once(proxy.listen(proxyPort, '127.0.0.1'), 'listening');
  await listenOn(0);
  const proxyPort = proxy.address().port;

  function stopProxy() {
    proxy.close();
    for (const socket of sockets) socket.destroy();
  }
  onTestFinished(stopProxy);

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxyPort}` }).href,
    stopProxy,
    restartProxy: () => listenOn(proxyPort),
  };
}
