import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSharePdf } from '../../components/deliveries/useSharePdf';
import { ViewerScreen } from '../../components/files/ViewerScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useGetDeliveryPagesQuery, useGetInvoicePagesQuery } from '../../services/deliveries';

export function InvoicePdfScreen({ route }: ScreenProps<'InvoicePdf'>) {
  const { title, ...source } = route.params;
  const { t } = useTranslation();
  const sharePdf = useSharePdf();
  const [firstPage, setFirstPage] = useState(1);
  const invoiceQuery = useGetInvoicePagesQuery(
    'invoiceId' in source ? { id: source.invoiceId, firstPage } : skipToken,
  );
  const deliveryQuery = useGetDeliveryPagesQuery(
    'deliveryId' in source ? { id: source.deliveryId, firstPage } : skipToken,
  );
  return (
    <ViewerScreen
      title={title}
      query={'invoiceId' in source ? invoiceQuery : deliveryQuery}
      firstPage={firstPage}
      onFirstPageChange={setFirstPage}
      shareLabel={t('deliveries.sharePdf')}
      onShare={() => sharePdf(source)}
    />
  );
}
