import type { Clock } from '@treuva/domain/dates';
import type { Logger } from 'pino';
import { createComputePool, type ComputePool } from './compute/computePool';
import { createDatabaseHandles, type DatabaseHandles } from './db/database';
import type { FileStore } from './files/fileStore';
import { createRateLimiter, type RateLimiter, type RateLimits } from './http/rateLimiter';
import type { Mailer } from './mail/mailer';
import { createOcrPool, type OcrPool } from './ocr/ocrPool';
import type { CompanyRegister } from './register/companyRegister';

/** What an entry point hands in. */
export interface Adapters {
  clock: Clock;
  logger: Logger;
  mailer: Mailer;
  register: CompanyRegister;
  fileStore: FileStore;
}

export interface Services extends Adapters, DatabaseHandles {
  rateLimiter: RateLimiter;
  /** Child processes for CPU-heavy work that a request or a mail waits for. */
  compute: ComputePool;
  ocr: OcrPool;
}

interface ServiceOptions {
  rateLimits?: Partial<RateLimits>;
  computeProcessCount?: number;
}

export function createServices(
  databaseUrl: string,
  adapters: Adapters,
  { rateLimits, computeProcessCount }: ServiceOptions,
): Services {
  return {
    ...adapters,
    ...createDatabaseHandles(databaseUrl, adapters.logger),
    rateLimiter: createRateLimiter(databaseUrl, adapters.logger, rateLimits),
    compute: createComputePool(adapters.logger, computeProcessCount),
    ocr: createOcrPool(adapters.logger),
  };
}

export async function closeServices(services: Services): Promise<void> {
  services.mailer.close();
  await Promise.all([
    services.compute.close(),
    services.ocr.close(),
    services.rateLimiter.close(),
    services.db.destroy(),
  ]);
}
