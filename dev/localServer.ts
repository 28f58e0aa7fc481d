import type { Logger } from 'pino';
import { migrateDatabase } from '../server/src/db/migrate';
import { createDiskFileStore } from '../server/src/files/fileStore';
import { startApi } from '../server/src/http/api';
import type { RateLimits } from '../server/src/http/rateLimiter';
import { startWorker } from '../server/src/jobs/worker';
import { createLogger } from '../server/src/logger';
import { createSmtpMailer } from '../server/src/mail/mailer';
import type { CompanyRegister } from '../server/src/register/companyRegister';
import { closeServices, createServices, type Services } from '../server/src/services';
import type { ServerAccess } from './accounts';
import { createAdjustableClock, type AdjustableClock } from './adjustableClock';
import { fakeRegister } from './fakeRegister';
import { startMailCatcher, type MailCatcher } from './mailCatcher';

export interface LocalServerOptions {
  databaseUrl: string;
  filesDirectory: string;
  port?: number;
  runsJobs?: boolean;
  logger?: Logger;
  register?: CompanyRegister;
  rateLimits?: Partial<RateLimits>;
}

export interface LocalServer extends ServerAccess {
  services: Services;
  clock: AdjustableClock;
  mailCatcher: MailCatcher;
  stop(): Promise<void>;
}

/** Starts the real API and worker on loopback, with a mail catcher and a fake register. */
export async function startLocalServer({
  databaseUrl,
  filesDirectory,
  port = 0,
  runsJobs = true,
  logger = createLogger('error'),
  register = fakeRegister,
  rateLimits,
}: LocalServerOptions): Promise<LocalServer> {
  await migrateDatabase(databaseUrl, logger);
  const clock = createAdjustableClock();
  const mailCatcher = await startMailCatcher();
  const mailer = createSmtpMailer(mailCatcher.url, 'Treuva <no-reply@treuva.test>');
  const fileStore = createDiskFileStore(filesDirectory);
  const services = createServices(
    databaseUrl,
    { clock, logger, mailer, register, fileStore },
    { rateLimits },
  );
  const api = await startApi(services, { host: '127.0.0.1', port });
  const worker = runsJobs ? await startWorker(services, databaseUrl) : undefined;

  return {
    url: api.url,
    db: services.db,
    services,
    clock,
    mailCatcher,
    async stop() {
      await Promise.all([api.stop(), worker?.stop()]);
      await closeServices(services);
      await mailCatcher.stop();
    },
  };
}
