import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation/routes';
import { useDismissDocumentBookingMutation } from '../../../services/documents';
import { Button, Fill, Row } from '../../common';

export function BookingActions({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [dismissBooking] = useDismissDocumentBookingMutation();
  return (
    <Row>
      <Button
        label={t('documents.booking.dismiss')}
        variant="secondary"
        requiresServer
        onPress={() => dismissBooking({ id: documentId })}
      />
      <Fill>
        <Button
          label={t('documents.booking.book')}
          requiresServer
          onPress={() => navigation.navigate('ExpenseEditor', { documentId })}
        />
      </Fill>
    </Row>
  );
}
