import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareInvoicePdf } from '../../components/deliveries/useSharePdf';
import { ViewerScreen } from '../../components/files/ViewerScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useGetInvoicePagesQuery } from '../../services/deliveries';

export function InvoicePdfScreen({ route }: ScreenProps<'InvoicePdf'>) {
  const { invoiceId: id, title } = route.params;
  const { t } = useTranslation();
  const [firstPage, setFirstPage] = useState(1);
  const query = useGetInvoicePagesQuery({ id, firstPage });
  const sharePdf = useShareInvoicePdf();
  return (
    <ViewerScreen
      title={title}
      query={query}
      firstPage={firstPage}
      onFirstPageChange={setFirstPage}
      shareLabel={t('deliveries.sharePdf')}
      onShare={() => sharePdf({ id })}
    />
  );
}
