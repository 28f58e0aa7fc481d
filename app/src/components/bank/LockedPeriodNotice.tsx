import type { BankLine } from '@treuva/domain/bank/line';
import { getFirstOpenDate } from '@treuva/domain/books/journal';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useLockDate } from '../books/useLockDate';
import { Notice } from '../common';

/** Names the date on which a line from a locked period will be posted. */
export function LockedPeriodNotice({ line: { bookingDate } }: { line: BankLine }) {
  const { t } = useTranslation();
  const date = getFirstOpenDate(bookingDate, useLockDate());
  if (date === bookingDate) return null;
  return <Notice tone="attention" icon={Lock} message={t('bank.line.lockedPeriod', { date })} />;
}
