import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';

/** Forwards to the database of `databaseUrl`, and can cut and refuse its connections. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = {host: url.hostname, port: Number(url.port || 5432)};
  const sockets = new Set();
  const proxy = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  const {port} = proxy.address();
  url.host = `127.0.0.1:${port}`;
  return {
    databaseUrl: url.href,
    stop() {
      sockets.forEach(socket => socket.destroy());
      return new Promise(resolve => proxy.close(resolve));
    },
    restart: () => once(proxy.listen(port, '127.0.0.1'), 'listening'),
  };
}
