import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common';
import { useSharePdf } from '../deliveries/useSharePdf';

export function SharePdfButton({ invoice }: { invoice: InvoiceHeader }) {
  const { t } = useTranslation();
  const sharePdf = useSharePdf();
  if (invoice.sentAt === null) return null;
  return (
    <IconButton
      icon={Share}
      label={t('deliveries.sharePdf')}
      requiresServer
      onPress={() => sharePdf({ invoiceId: invoice.id })}
    />
  );
}
