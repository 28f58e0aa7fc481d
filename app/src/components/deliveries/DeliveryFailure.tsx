import type { Delivery } from '@treuva/domain/contract/deliveries';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Button, Column, Fill, Notice, OfflineHint, Row, Text } from '../common';
import type { DeliveryActions } from './useDeliveryActions';

interface DeliveryFailureProps {
  delivery: Delivery;
  contactId: string;
  actions: DeliveryActions;
}

function RecoveryButtons({ delivery, contactId, actions }: DeliveryFailureProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const buttonProps = { variant: 'secondary', isCompact: true, requiresServer: true } as const;
  return (
    <>
      {delivery.failureReason === 'recipient_rejected' && (
        <Button
          {...buttonProps}
          label={t('deliveries.correctAddress')}
          onPress={() => navigation.navigate('ContactEditor', { contactId })}
        />
      )}
      <Row>
        {actions.canResend && (
          <Fill>
            <Button
              {...buttonProps}
              label={t('deliveries.resend.action')}
              onPress={actions.resendDocument}
            />
          </Fill>
        )}
        <Fill>
          <Button {...buttonProps} label={t('common.share')} onPress={actions.shareDocument} />
        </Fill>
      </Row>
      <OfflineHint />
    </>
  );
}

/** Explains why the last attempt failed. Renders nothing if it did not. */
export function DeliveryFailure(props: DeliveryFailureProps) {
  const { t } = useTranslation();
  const { status, failureReason, failureDetail } = props.delivery;
  if (!failureReason) return null;

  const reason = t(`deliveries.reasons.${failureReason}`);
  return (
    <Column $gap={8}>
      {status === 'queued' ? (
        <Notice tone="attention" message={`${reason} ${t('deliveries.willRetry')}`} />
      ) : (
        <Notice tone="danger" message={reason} />
      )}
      {failureDetail ? (
        <Text variant="caption" color="secondary" selectable>
          {t('deliveries.serverResponse', { response: failureDetail })}
        </Text>
      ) : null}
      {props.actions.canSend && <RecoveryButtons {...props} />}
    </Column>
  );
}
