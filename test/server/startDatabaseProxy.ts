import { once } from 'node:events';
import net, { type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';

/** `forward` passes data, `refuse` closes every connection, and `discard` passes nothing. */
type ProxyMode = 'forward' | 'refuse' | 'discard';

/** Starts a loopback proxy to the PostgreSQL at `databaseUrl`, to simulate its outages. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', data => mode === 'forward' && destination.write(data));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  function setMode(newMode: ProxyMode) {
    mode = newMode;
    if (mode === 'refuse') {
      sockets.forEach(socket => socket.destroy());
    }
  }

  const proxy = net.createServer(client => {
    if (mode === 'refuse') {
      client.destroy();
      return;
    }
    const upstream = host.startsWith('/')
      ? net.connect(`${host}/.s.PGSQL.${port}`)
      : net.connect(port, host);
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', String((proxy.address() as AddressInfo).port));
  return {
    url: url.href,
    setMode,
    async stop() {
      setMode('refuse');
      await once(proxy.close(), 'close');
    },
  };
}
