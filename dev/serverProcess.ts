import { spawn, type ChildProcess, type IOType } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { waitUntil } from './waitUntil';

interface ServerProcess {
  url: string;
  pid: number;
  /** Sends SIGTERM and waits for the exit. */
  stop: () => Promise<void>;
}

type Settings = Record<string, string>;

const ENTRY_PATH = path.join(import.meta.dirname, '../server/dist/main.js');

async function findFreePort(): Promise<string> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return String(port);
}

function isHealthy(url: string): Promise<boolean> {
  return fetch(`${url}/health`).then(
    response => response.ok,
    () => false,
  );
}

/** Runs the production build on loopback, as the leader of a new process group. */
export function spawnServer(
  settings: Settings & { PORT: string },
  output: { stdout: IOType; stderr: IOType },
): ChildProcess {
  return spawn(process.execPath, [ENTRY_PATH], {
    env: {
      ...process.env,
      MAIL_FROM: 'no-reply@treuva.test',
      // An unrouted path of the server itself, so that no lookup can reach the real register.
      REGISTER_URL: `http://127.0.0.1:${settings.PORT}/unavailable-register`,
      ...settings,
      HOST: '127.0.0.1',
    },
    // The server stops when this IPC channel closes, so it cannot outlive the caller.
    stdio: ['ignore', output.stdout, output.stderr, 'ipc'],
    detached: true,
  });
}

/** Runs the production build and waits for /health. */
export async function startServerProcess(settings: Settings): Promise<ServerProcess> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawnServer({ ...settings, PORT: port }, { stdout: 'ignore', stderr: 'inherit' });
  const exited = once(child, 'exit');

  await waitUntil(`${url} is healthy`, () => {
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    return isHealthy(url);
  });

  return {
    url,
    pid: child.pid!,
    async stop() {
      child.kill();
      await exited;
    },
  };
}
