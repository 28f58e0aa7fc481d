import { MAX_REMINDERS_PER_BATCH, type DueReminders } from '@treuva/domain/contract/reminders';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Notice,
  OfflineHint,
  QueryView,
  Screen,
  Text,
} from '../../components/common';
import { BatchOutcome, type AttemptedReminder } from '../../components/reminders/BatchOutcome';
import { DueReminderCard } from '../../components/reminders/DueReminderCard';
import { useAppNavigation } from '../../navigation/routes';
import { useListDueRemindersQuery, useSendRemindersMutation } from '../../services/reminders';

function ReminderSelection({ onSent }: { onSent: (attempts: AttemptedReminder[]) => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListDueRemindersQuery();
  const [sendReminders] = useSendRemindersMutation();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const selected = (query.currentData?.items ?? []).filter(
    ({ invoice, recipient }) => recipient && !excludedIds.includes(invoice.id),
  );

  function toggleInvoice(id: string) {
    setExcludedIds(ids => (ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id]));
  }

  async function sendSelected() {
    const { data } = await sendReminders({ invoiceIds: selected.map(({ invoice }) => invoice.id) });
    if (!data) return;
    const errors = new Map(data.items.map(({ invoiceId, error }) => [invoiceId, error]));
    onSent(
      selected.map(reminder => ({ ...reminder, error: errors.get(reminder.invoice.id) ?? null })),
    );
  }

  function renderReminders({ items, hasMore, nextDate }: DueReminders) {
    if (items.length === 0) {
      const message = nextDate
        ? t('invoices.errors.reminder_too_soon', { nextDate })
        : t('reminders.batch.rule');
      return (
        <EmptyState
          icon={CircleCheck}
          tone="good"
          title={t('reminders.batch.empty')}
          message={message}
        >
          <Button
            label={t('invoices.list.overdue.title')}
            variant="secondary"
            onPress={() => navigation.replace('InvoiceList', { filter: 'overdue' })}
          />
        </EmptyState>
      );
    }
    return (
      <>
        <Text color="secondary">{t('reminders.batch.intro')}</Text>
        {hasMore && (
          <Notice message={t('reminders.batch.hasMore', { limit: MAX_REMINDERS_PER_BATCH })} />
        )}
        {items.map(reminder => (
          <DueReminderCard
            key={reminder.invoice.id}
            reminder={reminder}
            isSelected={selected.includes(reminder)}
            onToggle={() => toggleInvoice(reminder.invoice.id)}
          />
        ))}
      </>
    );
  }

  const footer = selected.length > 0 && (
    <>
      <OfflineHint />
      <Button
        label={t('reminders.batch.send', { count: selected.length })}
        icon={Send}
        requiresServer
        onPress={sendSelected}
      />
    </>
  );
  return (
    <Screen title={t('reminders.batch.title')} footer={footer}>
      <QueryView query={query}>{renderReminders}</QueryView>
    </Screen>
  );
}

export function RemindAllScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [attempts, setAttempts] = useState<AttemptedReminder[] | null>(null);
  if (!attempts) return <ReminderSelection onSent={setAttempts} />;
  return (
    <Screen
      title={t('reminders.batch.title')}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <BatchOutcome attempts={attempts} />
    </Screen>
  );
}
