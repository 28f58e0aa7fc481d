import type { Delivery } from '@treuva/domain/contract/deliveries';
import type { DeliveryMethod } from '@treuva/domain/contract/invoices';
import type { DeliveryContent } from '@treuva/domain/deliveries/content';
import type { WriteContext } from '../context';
import { buildEnqueueCall } from '../jobs/job';
import { deliverDocumentJob } from './deliverDocument';
import { DELIVERY_COLUMNS } from './queries';

interface NewDelivery {
  invoiceId: string;
  method: DeliveryMethod;
  /** Required if `method` is `email`, and ignored otherwise. */
  recipient: string | null;
  content: DeliveryContent;
}

/** Queues the job that renders, files and mails a document. */
export async function queueDelivery(
  { db, companyId, user, now }: WriteContext,
  { invoiceId, method, recipient, content }: NewDelivery,
): Promise<Delivery> {
  const id = crypto.randomUUID();
  const payload = { companyId, deliveryId: id, resendCount: 0 };
  // One statement, because the caller holds the company's lock.
  const { job, ...delivery } = await db
    .insertInto('deliveries')
    .values({
      id,
      companyId,
      invoiceId,
      content,
      ...(method === 'email' ? { status: 'queued', recipient } : { status: 'shared' }),
      statusChangedAt: now,
      createdBy: user.id,
      createdAt: now,
    })
    .returning([...DELIVERY_COLUMNS, buildEnqueueCall(deliverDocumentJob, payload).as('job')])
    .executeTakeFirstOrThrow();
  return delivery;
}
