import type { Delivery } from '@treuva/domain/contract/deliveries';
import { createNotFoundError } from '@treuva/domain/errors/apiError';
import type { CompanyContext, Transactional } from '../context';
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

function selectDelivery({ db, companyId }: CompanyContext, id: string) {
  return db.selectFrom('deliveries').where(eb => eb.and({ companyId, id }));
}

export function buildDeliveryUpdate({ db, companyId }: CompanyContext, id: string) {
  return db.updateTable('deliveries').where(eb => eb.and({ companyId, id }));
}

export function getDelivery(context: CompanyContext, id: string): Promise<Delivery> {
  return selectDelivery(context, id)
    .select(DELIVERY_COLUMNS)
    .executeTakeFirstOrThrow(createNotFoundError);
}

export function getDeliveryRow(context: CompanyContext, id: string): Promise<DeliveryRow> {
  return selectDelivery(context, id).selectAll().executeTakeFirstOrThrow(createNotFoundError);
}

export function lockDeliveryRow(
  context: Transactional<CompanyContext>,
  id: string,
): Promise<DeliveryRow> {
  return selectDelivery(context, id)
    .selectAll()
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Includes the snapshot, which the API does not expose. */
export function getStoredInvoice({ db, companyId }: CompanyContext, id: string) {
  return db
    .selectFrom('invoices')
    .selectAll()
    .where(eb => eb.and({ companyId, id }))
    .executeTakeFirstOrThrow(createNotFoundError);
}

export type StoredInvoice = Awaited<ReturnType<typeof getStoredInvoice>>;
