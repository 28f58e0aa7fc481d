import { once } from 'node:events';
import type { Server } from 'node:http';
import type { Socket } from 'node:net';

/**
 * Returns a function that closes `server` once its requests have ended. `server.close()` alone
 * also waits for connections that become idle later, and for those that have sent nothing yet.
 */
export function createGracefulClose(server: Server): () => Promise<void> {
  const sockets = new Set<Socket>();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  server.on('request', (_request, response) => {
    response.once('close', () => {
      if (!server.listening) server.closeIdleConnections();
    });
  });

  return async () => {
    server.close();
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    await once(server, 'close');
  };
}
