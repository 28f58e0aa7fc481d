import type { Logger } from 'pino';
import { warmUpComputePool } from './compute/computePool';
import { ConfigError, readConfig, type Config } from './config';
import { migrateDatabase } from './db/migrate';
import { createDiskFileStore } from './files/fileStore';
import { startApi } from './http/api';
import { startWorker } from './jobs/worker';
import { exitOnUncaughtException, waitForStopRequest } from './lifecycle/shutdown';
import { runStartupChecks } from './lifecycle/startupChecks';
import { lowerProcessPriority, superviseWorkerProcess } from './lifecycle/workerProcess';
import { createLogger } from './logger';
import { createSmtpMailer } from './mail/mailer';
import { createUidRegister } from './register/uidRegister';
import { closeServices, createServices, type Services } from './services';

type Stop = () => Promise<unknown>;

async function startApiRole(config: Config, services: Services): Promise<Stop> {
  const workerProcess =
    config.PROCESS_ROLE === 'all'
      ? superviseWorkerProcess(import.meta.filename, services.logger)
      : undefined;
  await warmUpComputePool(services.compute);
  const { HOST: host, PORT: port, TRUSTED_PROXY_COUNT: trustedProxyCount } = config;
  const api = await startApi(services, { host, port, trustedProxyCount });
  return () => Promise.all([api.stop(), workerProcess?.stop()]);
}

async function startWorkerRole(config: Config, services: Services): Promise<Stop> {
  lowerProcessPriority();
  const [worker] = await Promise.all([
    startWorker(services, config.DATABASE_URL),
    warmUpComputePool(services.compute),
  ]);
  return () => worker.stop();
}

async function startServer(config: Config, logger: Logger): Promise<Stop> {
  await runStartupChecks(config);
  await migrateDatabase(config.DATABASE_URL, logger);
  const adapters = {
    clock: { now: () => new Date() },
    logger,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    register: createUidRegister(config.REGISTER_URL),
    fileStore: createDiskFileStore(config.FILES_DIR),
  };
  const isWorker = config.PROCESS_ROLE === 'worker';
  const services = createServices(config.DATABASE_URL, adapters, {
    // One process renders PDFs as fast as a worker mails them, and leaves more CPU to the API.
    computeProcessCount: isWorker ? 1 : undefined,
  });
  const startRole = isWorker ? startWorkerRole : startApiRole;
  const stopRole = await startRole(config, services);
  return async () => {
    await stopRole();
    await closeServices(services);
  };
}

async function runServer(config: Config): Promise<void> {
  const logger = createLogger(config.LOG_LEVEL);
  exitOnUncaughtException(logger);
  const stopRequested = waitForStopRequest(logger);

  // Start-up can be abandoned: nothing is served yet, and a migration in progress rolls back.
  const stopServer = await Promise.race([startServer(config, logger), stopRequested]);
  await stopRequested;
  await stopServer?.();
}

try {
  await runServer(readConfig(process.env));
  process.exit(0);
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exit(1);
}
