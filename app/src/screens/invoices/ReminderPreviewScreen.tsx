import type { DueReminder } from '@treuva/domain/contract/reminders';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OfflineHint, Screen, showSuccessToast } from '../../components/common';
import { useSharePdf } from '../../components/deliveries/useSharePdf';
import { PageViewer } from '../../components/files/PageViewer';
import { ReminderFacts } from '../../components/reminders/ReminderFacts';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { usePreviewReminderQuery, useSendReminderMutation } from '../../services/reminders';

function SendFooter({ reminder }: { reminder: DueReminder }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sharePdf = useSharePdf();
  const [sendReminder] = useSendReminderMutation();
  const isMailed = reminder.recipient !== null;

  async function issueReminder() {
    const delivery = isMailed ? 'email' : 'share';
    const { data: invoice } = await sendReminder({ id: reminder.invoice.id, delivery });
    const issued = invoice?.reminders.at(-1);
    if (!issued) return;
    navigation.goBack();
    if (isMailed) showSuccessToast(t('reminders.sent'));
    else await sharePdf({ deliveryId: issued.deliveryId });
  }

  return (
    <>
      <ReminderFacts reminder={reminder} />
      <OfflineHint />
      <Button
        label={t(isMailed ? 'reminders.send' : 'reminders.issueAndShare')}
        icon={isMailed ? Send : Share}
        requiresServer
        onPress={issueReminder}
      />
    </>
  );
}

export function ReminderPreviewScreen({ route }: ScreenProps<'ReminderPreview'>) {
  const { t } = useTranslation();
  const [firstPage, setFirstPage] = useState(1);
  const query = usePreviewReminderQuery({ id: route.params.invoiceId, firstPage });
  const reminder = query.currentData?.reminder;
  return (
    <Screen
      title={t('reminders.previewTitle')}
      layout="list"
      footer={reminder && <SendFooter reminder={reminder} />}
    >
      <PageViewer query={query} firstPage={firstPage} onFirstPageChange={setFirstPage} />
    </Screen>
  );
}
