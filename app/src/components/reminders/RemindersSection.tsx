import type { Invoice } from '@treuva/domain/contract/invoices';
import { formatDate } from '@treuva/domain/dates';
import { isZero } from '@treuva/domain/money';
import { findNextReminderDate, MAX_REMINDER_LEVEL } from '@treuva/domain/reminders/reminders';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday';
import { IconTile, ListRow, RowGroup, Section, Text } from '../common';
import { formatReminderLevel } from './reminderLevel';

export function RemindersSection({ invoice }: { invoice: Invoice }) {
  const { t } = useTranslation();
  const nextDate = findNextReminderDate(invoice, useToday());
  if (invoice.reminders.length === 0) return null;
  return (
    <Section title={t('reminders.title')}>
      <RowGroup>
        {invoice.reminders.map(({ id, level, date, feeChf }) => (
          <ListRow
            key={id}
            title={formatReminderLevel(level)}
            subtitle={`${formatDate(date)} · ${isZero(feeChf) ? t('reminders.noFee') : t('reminders.fee', { feeChf })}`}
            leading={<IconTile icon={BellRing} tone="attention" />}
          />
        ))}
      </RowGroup>
      {invoice.status === 'overdue' && nextDate && invoice.reminderLevel < MAX_REMINDER_LEVEL && (
        <Text variant="caption" color="secondary">
          {t('invoices.errors.reminder_too_soon', { nextDate })}
        </Text>
      )}
    </Section>
  );
}
