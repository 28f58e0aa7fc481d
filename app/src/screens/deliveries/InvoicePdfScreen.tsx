import { useState } from 'react';
import { PdfScreen } from '../../components/deliveries/PdfScreen';
import { useShareInvoicePdf } from '../../components/deliveries/useSharePdf';
import type { ScreenProps } from '../../navigation/routes';
import { useGetInvoicePagesQuery } from '../../services/deliveries';

export function InvoicePdfScreen({ route }: ScreenProps<'InvoicePdf'>) {
  const { invoiceId: id, title } = route.params;
  const [firstPage, setFirstPage] = useState(1);
  const query = useGetInvoicePagesQuery({ id, firstPage });
  const sharePdf = useShareInvoicePdf();
  return (
    <PdfScreen
      title={title}
      query={query}
      firstPage={firstPage}
      onFirstPageChange={setFirstPage}
      onShare={() => sharePdf({ id })}
    />
  );
}
