import { connect, createServer, type Server } from 'node:net';
import { pipeline } from 'node:stream';

/**
 * Makes the loopback server on `port` available at `host`, for an iPhone. The fake providers stay on
 * loopback, because the server accepts a provider without TLS nowhere else.
 */
export function forwardToLoopback(host: string, port: number): Server {
  return createServer(socket =>
    pipeline(socket, connect(port, '127.0.0.1'), socket, () =>
      socket.destroy(),
    ),
  ).listen(port, host);
}
