import type { DeliveryMethod } from '@treuva/domain/contract/invoices';
import type { DeliveryContent } from '@treuva/domain/deliveries/content';
import type { WriteContext } from '../context';
import { enqueueJob } from '../jobs/job';
import { deliverDocumentJob } from './deliverDocument';

export interface NewDelivery {
  invoiceId: string;
  method: DeliveryMethod;
  /** Required if `method` is `email`, and ignored otherwise. */
  recipient: string | null;
  content: DeliveryContent;
}

/** Queues the job that renders, files and mails a document. Returns the delivery's id. */
export async function queueDelivery(
  { db, companyId, user, now }: WriteContext,
  { invoiceId, method, recipient, content }: NewDelivery,
): Promise<string> {
  const id = crypto.randomUUID();
  await db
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
    .execute();
  await enqueueJob(db, deliverDocumentJob, { companyId, deliveryId: id, resendCount: 0 });
  return id;
}
