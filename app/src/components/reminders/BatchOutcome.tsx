import type { DueReminder, ReminderOutcome } from '@treuva/domain/contract/reminders';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useListDueRemindersQuery } from '../../services/reminders';
import { IconTile, ListRow, Notice, RowGroup } from '../common';
import { DueReminderCard } from './DueReminderCard';
import { formatReminderLevel } from './reminderLevel';

export type AttemptedReminder = DueReminder & Pick<ReminderOutcome, 'error'>;

export function BatchOutcome({ attempts }: { attempts: AttemptedReminder[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rejected = attempts.filter(attempt => attempt.error);
  const sent = attempts.filter(attempt => !attempt.error);
  const unshared = useListDueRemindersQuery().data?.items.filter(item => !item.recipient) ?? [];
  return (
    <>
      {sent.length > 0 && (
        <Notice
          tone="good"
          title={t('reminders.batch.sent', { count: sent.length })}
          message={t('reminders.batch.sentHint')}
        />
      )}
      {rejected.length > 0 && (
        <Notice tone="danger" message={t('reminders.batch.rejected', { count: rejected.length })} />
      )}
      {unshared.length > 0 && (
        <Notice
          tone="attention"
          message={t('reminders.batch.unshared', { count: unshared.length })}
        />
      )}
      {unshared.map(reminder => (
        <DueReminderCard key={reminder.invoice.id} reminder={reminder} />
      ))}
      <RowGroup>
        {[...rejected, ...sent].map(({ invoice, level, error }) => (
          <ListRow
            key={invoice.id}
            title={invoice.contactName}
            subtitle={`${invoice.number} · ${error ? translateError(error) : formatReminderLevel(level)}`}
            leading={
              <IconTile icon={error ? CircleAlert : MailCheck} tone={error ? 'danger' : 'good'} />
            }
            onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
