import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export default async function startServers() {
  const child = fork(fileURLToPath(new URL('serve.ts', import.meta.url)), {
    execArgv: ['--import', 'tsx'],
  });
  const exited = once(child, 'exit');
  const [addresses] = await Promise.race([once(child, 'message'), exited]);
  if (child.exitCode !== null) throw new Error(`serve.ts exited with code ${child.exitCode}`);
  process.env.E2E_ADDRESSES = JSON.stringify(addresses);

  return async function stopServers() {
    child.disconnect();
    await exited;
  };
}
