import type { Delivery } from '@treuva/domain/contract/deliveries';
import { findResendError, MAX_RESENDS } from '@treuva/domain/deliveries/resending';
import { ApiError } from '@treuva/domain/errors/apiError';
import { recordActivity } from '../activity/recordActivity';
import { getContact } from '../contacts/queries';
import type { WriteContext } from '../context';
import { enqueueJob } from '../jobs/job';
import { deliverDocumentJob } from './deliverDocument';
import { buildDeliveryUpdate, getDelivery, getStoredInvoice, lockDeliveryRow } from './queries';

const NO_FAILURE = { failureReason: null, failureDetail: null };

export async function resendDelivery(
  context: WriteContext,
  { id }: { id: string },
): Promise<Delivery> {
  const { db, companyId, now } = context;
  const delivery = await lockDeliveryRow(context, id);
  const invoice = await getStoredInvoice(context, delivery.invoiceId);
  const errorCode = findResendError(delivery, invoice);
  if (errorCode) throw new ApiError(errorCode, { maxResends: MAX_RESENDS });
  const { email } = await getContact(context, { id: invoice.contactId });
  if (!email) throw new ApiError('contact_has_no_email');

  const resendCount = delivery.resendCount + 1;
  await buildDeliveryUpdate(context, id)
    .set({ ...NO_FAILURE, status: 'queued', statusChangedAt: now, recipient: email, resendCount })
    .execute();
  await enqueueJob(db, deliverDocumentJob, { companyId, deliveryId: id, resendCount });
  await recordActivity(context, { type: 'invoice_resent', invoiceId: invoice.id, subject: email });
  return getDelivery(context, id);
}

/** Leaves a delivery in any status other than `failed` unchanged. */
export async function markDeliveryShared(
  context: WriteContext,
  { id }: { id: string },
): Promise<Delivery> {
  await buildDeliveryUpdate(context, id)
    .set({ ...NO_FAILURE, status: 'shared', statusChangedAt: context.now })
    .where('status', '=', 'failed')
    .execute();
  return getDelivery(context, id);
}
