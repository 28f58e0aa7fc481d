import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { ConfigError, readConfig, type Config } from './config';
import { migrateDatabase } from './db/migrate';
import { createDiskFileStore } from './files/fileStore';
import { startApi } from './http/api';
import { startWorker } from './jobs/worker';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { createUidRegister } from './register/uidRegister';
import { closeServices, createServices } from './services';

interface Stoppable {
  stop(): Promise<void>;
}

/** Jobs run in their own process so that they never delay a request. */
function forkWorker(): Stoppable {
  const child = fork(fileURLToPath(import.meta.url), {
    env: { ...process.env, PROCESS_ROLE: 'worker' },
  });
  const exited = once(child, 'exit');
  return {
    async stop() {
      child.kill();
      await exited;
    },
  };
}

async function startServer(config: Config): Promise<void> {
  const services = createServices(config.DATABASE_URL, {
    clock: { now: () => new Date() },
    logger: createLogger(config.LOG_LEVEL),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    register: createUidRegister(config.REGISTER_URL),
    fileStore: createDiskFileStore(config.FILES_DIR),
  });
  await migrateDatabase(config.DATABASE_URL, services.logger);

  const components: Stoppable[] = [];
  if (config.PROCESS_ROLE === 'worker') {
    components.push(await startWorker(services, config.DATABASE_URL));
  } else {
    const { HOST: host, PORT: port, TRUSTED_PROXY_COUNT: trustedProxyCount } = config;
    components.push(await startApi(services, { host, port, trustedProxyCount }));
  }
  if (config.PROCESS_ROLE === 'all') components.push(forkWorker());

  await Promise.race(['SIGTERM', 'SIGINT', 'disconnect'].map(event => once(process, event)));
  await Promise.all(components.map(component => component.stop()));
  await closeServices(services);
}

try {
  await startServer(readConfig(process.env));
  process.exit(0);
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
