import { useState } from 'react';
import { PdfScreen } from '../../components/deliveries/PdfScreen';
import { useShareDeliveryPdf } from '../../components/deliveries/useSharePdf';
import type { ScreenProps } from '../../navigation/routes';
import { useGetDeliveryPagesQuery } from '../../services/deliveries';

export function DeliveryPdfScreen({ route }: ScreenProps<'DeliveryPdf'>) {
  const { deliveryId: id, title } = route.params;
  const [firstPage, setFirstPage] = useState(1);
  const query = useGetDeliveryPagesQuery({ id, firstPage });
  const sharePdf = useShareDeliveryPdf();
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
