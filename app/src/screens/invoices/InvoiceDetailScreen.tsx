import type { Invoice } from '@treuva/domain/contract/invoices';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PostingsSection } from '../../components/books/PostingsSection';
import { ActionMenu, BelowTheFold, FadeIn, QueryFallback, Screen } from '../../components/common';
import { DeliverySection } from '../../components/deliveries/DeliverySection';
import { InvoicePreviewCard } from '../../components/deliveries/InvoicePreviewCard';
import { LinkedDocumentsSection } from '../../components/documents/LinkedDocumentsSection';
import { CancelSheet } from '../../components/invoices/CancelSheet';
import { HistorySection } from '../../components/invoices/HistorySection';
import { InvoiceOverview } from '../../components/invoices/InvoiceOverview';
import { LinesSection } from '../../components/invoices/LinesSection';
import { NextSteps } from '../../components/invoices/NextSteps';
import { SharePdfButton } from '../../components/invoices/SharePdfButton';
import { StatusNotice } from '../../components/invoices/StatusNotice';
import { useInvoiceActions } from '../../components/invoices/useInvoiceActions';
import type { InvoiceSheetName } from '../../components/invoices/useSettlementActions';
import { NotesSection } from '../../components/notes/NotesSection';
import { CreditOffer } from '../../components/payments/CreditOffer';
import { PaymentSheet } from '../../components/payments/PaymentSheet';
import { PaymentsSection } from '../../components/payments/PaymentsSection';
import { WriteOffSheet } from '../../components/payments/WriteOffSheet';
import { RemindersSection } from '../../components/reminders/RemindersSection';
import type { ScreenProps } from '../../navigation/routes';
import { useGetContactQuery } from '../../services/contacts';
import { useGetInvoiceQuery } from '../../services/invoices';

function LoadedInvoice({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const [sheetName, setSheetName] = useState<InvoiceSheetName | null>(null);
  const { allowed, nextSteps, menuActions } = useInvoiceActions(invoice, setSheetName);
  const { currentData: contact } = useGetContactQuery({ id: invoice.contactId });
  const hasPreview = invoice.status === 'draft' || invoice.sentAt !== null;
  const sheetProps = { invoice, onClose: () => setSheetName(null) };

  return (
    <Screen
      title={invoice.number ?? t('invoices.draftTitle')}
      actions={
        <>
          <SharePdfButton invoice={invoice} />
          <ActionMenu actions={menuActions} />
        </>
      }
      footer={nextSteps.length > 0 && <NextSteps steps={nextSteps} />}
    >
      <FadeIn>
        <InvoiceOverview invoice={invoice} />
        <StatusNotice invoice={invoice} />
        {allowed.applyCredit && <CreditOffer invoice={invoice} />}
        {hasPreview && <InvoicePreviewCard invoice={invoice} />}
        <DeliverySection invoice={invoice} />
        <BelowTheFold>
          <LinesSection invoice={invoice} />
          <PaymentsSection payments={invoice.payments} canReverse={allowed.reversePayment} />
          <RemindersSection invoice={invoice} />
          {invoice.number !== null && <PostingsSection filter={{ invoiceId: invoice.id }} />}
          <LinkedDocumentsSection invoiceId={invoice.id} />
          <HistorySection history={invoice.history} />
          <NotesSection target={{ type: 'invoice', id: invoice.id }} />
        </BelowTheFold>
      </FadeIn>
      {sheetName === 'payment' && <PaymentSheet {...sheetProps} />}
      {sheetName === 'writeOff' && <WriteOffSheet {...sheetProps} />}
      {sheetName === 'cancel' && <CancelSheet {...sheetProps} contactEmail={contact?.email} />}
    </Screen>
  );
}

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>) {
  const { t } = useTranslation();
  const query = useGetInvoiceQuery({ id: route.params.invoiceId });
  if (query.currentData) return <LoadedInvoice invoice={query.currentData} />;
  return (
    <Screen title={t('invoices.title')}>
      <QueryFallback query={query} />
    </Screen>
  );
}
