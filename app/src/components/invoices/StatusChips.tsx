import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import type { InvoiceStatus } from '@treuva/domain/invoices/status';
import { isPositive } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/themes';
import { Chip, Row } from '../common';
import { formatReminderLevel } from '../reminders/reminderLevel';

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  draft: 'neutral',
  sent: 'brand',
  partially_paid: 'attention',
  paid: 'good',
  overdue: 'danger',
  cancelled: 'neutral',
};

/** The status and the facts that qualify it. */
export function StatusChips({ invoice }: { invoice: InvoiceHeader }) {
  const { t } = useTranslation();
  const { status, reminderLevel } = invoice;
  const isDraft = status === 'draft';
  const isOverdue = status === 'overdue';
  return (
    <Row $gap={4} $wrap style={{ flexShrink: 1 }}>
      <Chip label={t(`invoices.status.${status}`)} tone={STATUS_TONES[status]} />
      {isDraft && invoice.readyToSend && <Chip label={t('invoices.readyToSend')} tone="brand" />}
      {isDraft && invoice.isConflictCopy && (
        <Chip label={t('invoices.conflictCopy')} tone="attention" />
      )}
      {isOverdue && isPositive(invoice.paidAmount) && (
        <Chip label={t('invoices.status.partially_paid')} tone="attention" />
      )}
      {isOverdue && reminderLevel > 0 && <Chip label={formatReminderLevel(reminderLevel)} />}
      {status === 'paid' && isPositive(invoice.writtenOffAmount) && (
        <Chip label={t('invoices.writtenOff')} />
      )}
    </Row>
  );
}
