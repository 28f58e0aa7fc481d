import type { Delivery } from '@treuva/domain/contract/deliveries';
import { isDeliveryObsolete } from '@treuva/domain/deliveries/resending';
import { getCompany } from '../company/queries';
import type { CompanyContext } from '../context';
import { compileOnce, type Placeholders } from '../db/compileOnce';
import type { RecordKey } from '../db/queries';
import type { NewFile } from '../files/storedFiles';
import type { Job, JobContext } from '../jobs/job';
import { composeMail } from './deliveryMail';
import { getOrCreatePdf, loadDeliveryDocument, type DeliveryDocument } from './deliveryPdf';
import { buildDeliveryUpdate } from './queries';
import { classifySmtpError, type DeliveryFailure } from './smtpFailure';

export interface DeliveryPayload {
  companyId: string;
  deliveryId: string;
  /** A later Resend raises the delivery's count, which supersedes this job. */
  resendCount: number;
}

type AttemptContext = CompanyContext & JobContext & DeliveryPayload;

type AttemptOutcome = RecordKey &
  Pick<Delivery, 'resendCount' | 'status' | 'failureReason' | 'failureDetail' | 'statusChangedAt'>;

const PDF_FAILURE: DeliveryFailure = { reason: 'pdf_failed', detail: null, isPermanent: false };

const updateQueuedDelivery = compileOnce(
  (db, { companyId, id, resendCount, ...outcome }: Placeholders<AttemptOutcome>) =>
    db
      .updateTable('deliveries')
      .set(outcome)
      .where(eb => eb.and({ companyId, id, resendCount, status: 'queued' })),
);

async function recordOutcome(
  { db, companyId, deliveryId, resendCount, now }: AttemptContext,
  status: Delivery['status'],
  failure?: DeliveryFailure,
) {
  await updateQueuedDelivery(db, {
    companyId,
    id: deliveryId,
    resendCount,
    status,
    failureReason: failure?.reason ?? null,
    failureDetail: failure?.detail ?? null,
    statusChangedAt: now,
  });
}

function recordFailedAttempt(context: AttemptContext, failure: DeliveryFailure): Promise<void> {
  const isFinal = failure.isPermanent || context.isLastAttempt;
  return recordOutcome(context, isFinal ? 'failed' : 'queued', failure);
}

async function sendMail(context: AttemptContext, document: DeliveryDocument, pdf: NewFile) {
  const { delivery, invoice } = document;
  const isPending = delivery.status === 'queued' && delivery.resendCount === context.resendCount;
  if (!isPending || !delivery.recipient) return;
  // A retry can come hours later, when the invoice may have been cancelled or paid.
  if (delivery.failureReason && isDeliveryObsolete(delivery, invoice)) {
    return recordOutcome(context, 'withdrawn');
  }

  const { mailer, logger } = context.services;
  const replyTo = (await getCompany(context)).replyToEmail ?? undefined;
  try {
    await mailer.send({ ...composeMail(document, pdf), to: delivery.recipient, replyTo });
  } catch (error) {
    const failure = classifySmtpError(error);
    await recordFailedAttempt(context, failure);
    if (!failure.isPermanent) throw error;
    return logger.warn({ error, deliveryId: delivery.id }, 'mail permanently rejected');
  }
  await recordOutcome(context, 'handed_over');
}

/** Renders and files the document, then mails it unless it is shared. */
export const deliverDocumentJob: Job<DeliveryPayload> = {
  name: 'deliver_document',
  lane: 'default',
  // The pauses between 13 attempts add up to 22 hours.
  maxAttempts: 13,
  async run(jobContext, payload) {
    const context = { ...jobContext, ...payload };
    const document = await loadDeliveryDocument(context, payload.deliveryId);
    const pdf = await getOrCreatePdf(context, document).catch(async (error: unknown) => {
      await recordFailedAttempt(context, PDF_FAILURE);
      throw error;
    });
    await sendMail(context, document, pdf);
  },
  async recordFailure(context, { companyId, deliveryId, resendCount }) {
    await buildDeliveryUpdate({ ...context, companyId }, deliveryId)
      .set(eb => ({
        status: 'failed',
        failureReason: eb.fn.coalesce('failureReason', eb.val('server_unreachable' as const)),
        statusChangedAt: context.now,
      }))
      .where(eb => eb.and({ status: 'queued', resendCount }))
      .execute();
  },
};
