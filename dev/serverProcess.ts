import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export interface ServerProcess {
  url: string;
  pid: number;
  /** Sends SIGTERM and waits for the exit. */
  stop(): Promise<void>;
  /** Sends SIGKILL to the process and its children, and waits for the exit. */
  kill(): Promise<void>;
}

const SERVER_DIRECTORY = path.join(import.meta.dirname, '../server');
const START_TIMEOUT_MS = 90_000;

const NODE_ARGUMENTS = {
  build: [path.join(SERVER_DIRECTORY, 'dist/main.js')],
  source: ['--import', 'tsx', path.join(SERVER_DIRECTORY, 'src/main.ts')],
};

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

/** Runs the production entry point on loopback. Waits for /health unless it is only a worker. */
export async function startServerProcess(
  entry: keyof typeof NODE_ARGUMENTS,
  settings: Record<string, string>,
): Promise<ServerProcess> {
  const port = settings.PORT ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, NODE_ARGUMENTS[entry], {
    env: {
      ...process.env,
      MAIL_FROM: 'no-reply@treuva.test',
      // An unrouted path of the server itself, so that no lookup can reach the real register.
      REGISTER_URL: `${url}/unavailable-register`,
      ...settings,
      HOST: '127.0.0.1',
      PORT: port,
    },
    // The server stops when this IPC channel closes, so it cannot outlive the caller.
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    detached: true,
  });
  const exited = once(child, 'exit');
  const pid = child.pid!;

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (settings.PROCESS_ROLE !== 'worker' && !(await isHealthy(url))) {
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    if (Date.now() > deadline) throw new Error(`${url} not healthy after ${START_TIMEOUT_MS} ms`);
    await sleep(100);
  }

  return {
    url,
    pid,
    async stop() {
      child.kill();
      await exited;
    },
    async kill() {
      process.kill(-pid, 'SIGKILL');
      await exited;
    },
  };
}
