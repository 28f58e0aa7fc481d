import { once } from 'node:events';
import { createServer } from 'node:net';
import pg from 'pg';
import { ConfigError, type Config } from '../config';
import { createDiskFileStore } from '../files/fileStore';

const CONNECTION_TIMEOUT_MS = 10_000;

async function probeDatabase(connectionString: string): Promise<void> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  await client.end();
}

async function probeFilesDirectory(directory: string): Promise<void> {
  const fileStore = createDiskFileStore(directory);
  const key = `write-probe-${crypto.randomUUID()}`;
  await fileStore.write(key, new Uint8Array());
  await fileStore.remove(key);
}

async function probePort(host: string, port: number): Promise<void> {
  const server = createServer(socket => socket.destroy());
  await once(server.listen(port, host), 'listening');
  await once(server.close(), 'close');
}

/** A connection refused on several addresses has a `code` but an empty `message`. */
function rethrowAsConfigError(summary: string) {
  return ({ message, code }: NodeJS.ErrnoException) => {
    throw new ConfigError(`${summary}: ${message || code}.`);
  };
}

/** Throws a ConfigError for the first setting that names something unusable. */
export async function runStartupChecks(config: Config): Promise<void> {
  await probeDatabase(config.DATABASE_URL).catch(
    rethrowAsConfigError('Cannot connect to PostgreSQL at DATABASE_URL'),
  );
  await probeFilesDirectory(config.FILES_DIR).catch(
    rethrowAsConfigError('Cannot write to FILES_DIR'),
  );
  if (config.PROCESS_ROLE === 'worker') return;
  await probePort(config.HOST, config.PORT).catch(
    rethrowAsConfigError('Cannot listen on HOST and PORT'),
  );
}
