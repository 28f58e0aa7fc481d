import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common';
import { useShareInvoicePdf } from '../deliveries/useSharePdf';

export function SharePdfButton({ invoice }: { invoice: InvoiceHeader }) {
  const { t } = useTranslation();
  const shareInvoicePdf = useShareInvoicePdf();
  if (invoice.sentAt === null) return null;
  return (
    <IconButton
      icon={Share}
      label={t('invoices.sharePdf')}
      requiresServer
      onPress={() => shareInvoicePdf({ id: invoice.id })}
    />
  );
}
