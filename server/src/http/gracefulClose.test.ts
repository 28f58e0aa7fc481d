import { once } from 'node:events';
import { createServer } from 'node:http';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { createGracefulClose } from './gracefulClose';

test('a connection that has sent nothing does not block the close', async () => {
  const server = createServer();
  const closeServer = createGracefulClose(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  connect(server.address().port, '127.0.0.1');
  await once(server, 'connection');
  await expect(closeServer()).resolves.toBeUndefined();
});
