import type { Delivery } from '@treuva/domain/contract/deliveries';
import type { DeliveryMethod } from '@treuva/domain/contract/invoices';
import type { DeliveryContent } from '@treuva/domain/deliveries/content';
import type { Insertable } from 'kysely';
import type { WriteContext } from '../context';
import { compileOnce, type Placeholders } from '../db/compileOnce';
import { getFirstRow } from '../db/queries';
import { buildEnqueueCall } from '../jobs/job';
import { deliverDocumentJob, type DeliveryPayload } from './deliverDocument';
import { DELIVERY_COLUMNS } from './queries';
import type { DeliveriesTable } from './tables';

interface NewDelivery {
  invoiceId: string;
  method: DeliveryMethod;
  /** Required if `method` is `email`, and ignored otherwise. */
  recipient: string | null;
  content: DeliveryContent;
}

type QueuedDelivery = Insertable<DeliveriesTable> & { payload: DeliveryPayload };

const insertDeliveryAndJob = compileOnce((db, { payload, ...row }: Placeholders<QueuedDelivery>) =>
  db
    .insertInto('deliveries')
    .values(row)
    .returning([...DELIVERY_COLUMNS, buildEnqueueCall(deliverDocumentJob, payload).as('job')]),
);

/** Queues the job that renders, files and mails a document. */
export async function queueDelivery(
  { db, companyId, user, now }: WriteContext,
  { invoiceId, method, recipient, content }: NewDelivery,
): Promise<Delivery> {
  const id = crypto.randomUUID();
  const rows = await insertDeliveryAndJob(db, {
    id,
    companyId,
    invoiceId,
    content,
    ...(method === 'email' ? { status: 'queued', recipient } : { status: 'shared' }),
    statusChangedAt: now,
    createdBy: user.id,
    createdAt: now,
    payload: { companyId, deliveryId: id, resendCount: 0 },
  });
  const { job, ...delivery } = getFirstRow(rows);
  return delivery;
}
