import type { Delivery, DeliveryStatus } from '@treuva/domain/contract/deliveries';
import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import { formatTimestamp } from '@treuva/domain/dates';
import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import FileText from 'lucide-react-native/icons/file-text';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailX from 'lucide-react-native/icons/mail-x';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';
import { i18n } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import type { Tone } from '../../theme/themes';
import { ActionMenu, Fill, IconTile, Row, Text } from '../common';
import { formatReminderLevel } from '../reminders/reminderLevel';
import { DeliveryFailure } from './DeliveryFailure';
import { useDeliveryActions } from './useDeliveryActions';

const APPEARANCE_BY_STATUS: Record<DeliveryStatus, { icon: LucideIcon; tone: Tone }> = {
  queued: { icon: Clock, tone: 'attention' },
  handed_over: { icon: MailCheck, tone: 'good' },
  failed: { icon: MailX, tone: 'danger' },
  shared: { icon: Share, tone: 'brand' },
  withdrawn: { icon: Ban, tone: 'neutral' },
};

const Container = styled.View`
  gap: 8px;
  padding: 12px 0px;
`;

function translateKind({ kind, reminderLevel }: Delivery): string {
  return kind === 'reminder'
    ? formatReminderLevel(reminderLevel ?? 1)
    : i18n.t(`deliveries.kinds.${kind}`);
}

export function DeliveryRow({ delivery, invoice }: { delivery: Delivery; invoice: InvoiceHeader }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actions = useDeliveryActions(delivery, invoice);
  const { icon, tone } = APPEARANCE_BY_STATUS[delivery.status];
  const title = translateKind(delivery);
  const time = formatTimestamp(delivery.statusChangedAt);

  const openPdf = () => navigation.navigate('InvoicePdf', { deliveryId: delivery.id, title });
  const menuActions = [
    { label: t('deliveries.viewPdf'), icon: FileText, onPress: openPdf, requiresServer: true },
    {
      label: t('deliveries.sharePdf'),
      icon: Share,
      onPress: actions.shareDocument,
      requiresServer: true,
    },
    actions.canResend && {
      label: t(delivery.recipient ? 'deliveries.resend.action' : 'deliveries.sendByEmail'),
      icon: Send,
      onPress: actions.resendDocument,
      requiresServer: true,
    },
  ];

  return (
    <Container>
      <Row $gap={12}>
        <IconTile icon={icon} tone={tone} />
        <Fill $gap={2}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color={tone}>
            {t(`deliveries.statuses.${delivery.status}`)}
          </Text>
        </Fill>
        <ActionMenu label={t('deliveries.actionsFor', { title })} actions={menuActions} />
      </Row>
      <Text variant="caption" color="secondary" selectable>
        {delivery.status === 'shared' ? time : `${time} · ${delivery.recipient}`}
      </Text>
      <DeliveryFailure delivery={delivery} contactId={invoice.contactId} actions={actions} />
    </Container>
  );
}
