import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useShareDeliveryPdf } from '../../components/deliveries/useSharePdf';
import { ViewerScreen } from '../../components/files/ViewerScreen';
import type { ScreenProps } from '../../navigation/routes';
import { useGetDeliveryPagesQuery } from '../../services/deliveries';

export function DeliveryPdfScreen({ route }: ScreenProps<'DeliveryPdf'>) {
  const { deliveryId: id, title } = route.params;
  const { t } = useTranslation();
  const [firstPage, setFirstPage] = useState(1);
  const query = useGetDeliveryPagesQuery({ id, firstPage });
  const sharePdf = useShareDeliveryPdf();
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
