import type { Delivery } from '@treuva/domain/contract/deliveries';
import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import { findResendError } from '@treuva/domain/deliveries/resending';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useGetContactQuery } from '../../services/contacts';
import {
  useMarkDeliverySharedMutation,
  useResendDeliveryMutation,
} from '../../services/deliveries';
import { showSuccessToast, useConfirm } from '../common';
import { useSharePdf } from './useSharePdf';

export function useDeliveryActions(delivery: Delivery, invoice: InvoiceHeader) {
  const { id } = delivery;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const canSend = usePermission('invoices.send');
  const contactQuery = useGetContactQuery({ id: invoice.contactId }, { skip: !canSend });
  const sharePdf = useSharePdf();
  const [resendDelivery] = useResendDeliveryMutation();
  const [markDeliveryShared] = useMarkDeliverySharedMutation();

  async function resendDocument(): Promise<void> {
    // The confirmation must name the address that the server will use.
    const { email } = await contactQuery.refetch().unwrap();
    const isConfirmed = await confirm({
      title: t('deliveries.resend.title'),
      message: t('deliveries.resend.message', { email }),
      confirmLabel: t('deliveries.resend.confirm'),
    });
    if (!isConfirmed) return;
    const { error } = await resendDelivery({ id });
    if (!error) showSuccessToast(t('deliveries.resend.queued'));
  }

  async function shareDocument(): Promise<void> {
    await sharePdf({ deliveryId: id });
    if (!canSend || delivery.status !== 'failed') return;
    // The share sheet does not report whether anything was sent, so the user is asked.
    const isDelivered = await confirm({
      title: t('deliveries.markShared.title'),
      message: t('deliveries.markShared.message'),
      confirmLabel: t('deliveries.markShared.confirm'),
      cancelLabel: t('deliveries.markShared.cancel'),
    });
    if (isDelivered) await markDeliveryShared({ id });
  }

  const hasEmail = Boolean(contactQuery.data?.email);
  const canResend = canSend && hasEmail && findResendError(delivery, invoice) === null;
  return { canSend, canResend, resendDocument, shareDocument };
}

export type DeliveryActions = ReturnType<typeof useDeliveryActions>;
