import type { InvoiceHeader } from '@treuva/domain/contract/invoices';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { Notice } from '../common';

/** Explains why an invoice offers fewer actions, or has no PDF. */
export function StatusNotice({ invoice: { status, isCarriedOver } }: { invoice: InvoiceHeader }) {
  const { t } = useTranslation();
  if (status === 'paid' || status === 'cancelled') {
    return (
      <Notice
        icon={Lock}
        tone={status === 'paid' ? 'good' : 'neutral'}
        message={t(`invoices.locked.${status}`)}
      />
    );
  }
  return isCarriedOver ? <Notice message={t('invoices.carryOver.notice')} /> : null;
}
