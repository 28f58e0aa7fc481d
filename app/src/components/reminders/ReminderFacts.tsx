import type { DueReminder } from '@treuva/domain/contract/reminders';
import { isPositive } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import { Amount, Chip, Column, Row, Text } from '../common';
import { formatReminderLevel } from './reminderLevel';

/** Who gets which reminder, and for what amount. */
export function ReminderFacts({ reminder }: { reminder: DueReminder }) {
  const { t } = useTranslation();
  const { invoice, level, feeChf, openAmount, recipient } = reminder;
  return (
    <Column $gap={8}>
      <Column $gap={2}>
        <Text variant="strong" numberOfLines={2}>
          {invoice.contactName}
        </Text>
        <Text
          variant="caption"
          color="secondary"
        >{`${invoice.number} · ${recipient ?? t('reminders.noEmail')}`}</Text>
      </Column>
      <Row $justify="space-between" $gap={4} $wrap>
        <Chip label={formatReminderLevel(level)} tone="attention" />
        <Amount value={openAmount} />
      </Row>
      {isPositive(feeChf) && (
        <Text variant="caption" color="secondary" align="right">
          {t('reminders.includesFee', { feeChf })}
        </Text>
      )}
    </Column>
  );
}
