import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAppNavigation } from '../../../navigation/routes';
import { useDismissDocumentBookingMutation } from '../../../services/documents';
import { Button, Fill, Row } from '../../common';

export function BookingActions({ documentId }: { documentId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [dismissBooking] = useDismissDocumentBookingMutation();
  return (
    <Row>
      <Button
        label={t('documents.booking.dismiss')}
        variant="secondary"
        disabled={!isOnline}
        onPress={() => dismissBooking({ id: documentId })}
      />
      <Fill>
        <Button
          label={t('documents.booking.book')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('ExpenseEditor', { documentId })}
        />
      </Fill>
    </Row>
  );
}
