import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useGetInvoicePagesQuery } from '../../services/deliveries';
import { PreviewCard } from '../files/PreviewCard';

interface InvoicePreviewCardProps {
  /** Not a carried-over invoice, which has no PDF. */
  invoice: Pick<InvoiceHeader, 'id' | 'number' | 'version'>;
}

function FirstPage({ invoice }: InvoicePreviewCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useGetInvoicePagesQuery({ id: invoice.id, pageLimit: 1 });
  const title = invoice.number ?? t('deliveries.draftPreview');
  return (
    <PreviewCard
      query={query}
      onPress={() => navigation.navigate('InvoicePdf', { invoiceId: invoice.id, title })}
    />
  );
}

/** Pictures are not refetched after a write, so each new version remounts the card. */
export function InvoicePreviewCard({ invoice }: InvoicePreviewCardProps) {
  return <FirstPage key={invoice.version} invoice={invoice} />;
}
