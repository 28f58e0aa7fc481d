import type { Delivery } from '@treuva/domain/contract/deliveries';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import type { CompanyContext, Transactional } from '../context';
import { compileOnce, type Placeholders } from '../db/compileOnce';
import type { Db } from '../db/database';
import { getFirstRow, type RecordKey } from '../db/queries';
import type { DeliveryRow } from './tables';

export const DELIVERY_COLUMNS = [
  'id',
  'invoiceId',
  'kind',
  'reminderLevel',
  'status',
  'recipient',
  'failureReason',
  'failureDetail',
  'resendCount',
  'statusChangedAt',
  'createdAt',
] as const;

/** Oldest first. */
export function listDeliveries(
  { db, companyId }: CompanyContext,
  invoiceId: string,
): Promise<Delivery[]> {
  return db
    .selectFrom('deliveries')
    .select(DELIVERY_COLUMNS)
    .where(eb => eb.and({ companyId, invoiceId }))
    .orderBy('sequence')
    .execute();
}

export function buildDeliveryUpdate({ db, companyId }: CompanyContext, id: string) {
  return db.updateTable('deliveries').where(eb => eb.and({ companyId, id }));
}

export function getDelivery({ db, companyId }: CompanyContext, id: string): Promise<Delivery> {
  return db
    .selectFrom('deliveries')
    .select(DELIVERY_COLUMNS)
    .where(eb => eb.and({ companyId, id }))
    .executeTakeFirstOrThrow(createNotFoundError);
}

function buildDeliverySelect(db: Db, key: Placeholders<RecordKey>) {
  return db
    .selectFrom('deliveries')
    .selectAll()
    .where(eb => eb.and(key));
}

const selectDelivery = compileOnce(buildDeliverySelect);
const selectDeliveryForUpdate = compileOnce((db, key: Placeholders<RecordKey>) =>
  buildDeliverySelect(db, key).forNoKeyUpdate(),
);

export async function getDeliveryRow(
  { db, companyId }: CompanyContext,
  id: string,
): Promise<DeliveryRow> {
  return getFirstRow(await selectDelivery(db, { companyId, id }));
}

export async function lockDeliveryRow(
  { db, companyId }: Transactional<CompanyContext>,
  id: string,
): Promise<DeliveryRow> {
  return getFirstRow(await selectDeliveryForUpdate(db, { companyId, id }));
}

const selectStoredInvoice = compileOnce((db, key: Placeholders<RecordKey>) =>
  db
    .selectFrom('invoices')
    .selectAll()
    .where(eb => eb.and(key)),
);

/** Includes the snapshot, which the API does not expose. */
export async function getStoredInvoice({ db, companyId }: CompanyContext, id: string) {
  return getFirstRow(await selectStoredInvoice(db, { companyId, id }));
}

export type StoredInvoice = Awaited<ReturnType<typeof getStoredInvoice>>;
