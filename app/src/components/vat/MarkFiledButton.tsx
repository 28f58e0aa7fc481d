import type { VatReturn } from '@treuva/domain/contract/vat';
import { addDays } from '@treuva/domain/dates';
import { getFiscalYear } from '@treuva/domain/fiscalYear';
import { useTranslation } from 'react-i18next';
import { useFileVatReturnMutation } from '../../services/vat';
import { Button, showSuccessToast, useConfirm } from '../common';

interface MarkFiledButtonProps {
  vatReturn: VatReturn;
  fiscalYearStart: number;
  disabled: boolean;
}

export function MarkFiledButton({ vatReturn, fiscalYearStart, disabled }: MarkFiledButtonProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [fileVatReturn] = useFileVatReturnMutation();
  const { from, to, payableTax, status } = vatReturn;
  const kind = status === 'changed' ? 'correction' : 'first';

  async function confirmFiling() {
    const message = t(`vat.filing.${kind}.message`, { to });
    const endsFiscalYear =
      getFiscalYear(addDays(to, 1), fiscalYearStart) > getFiscalYear(from, fiscalYearStart);
    const isConfirmed = await confirm({
      title: t('vat.filing.confirmTitle'),
      message: endsFiscalYear ? `${message}\n\n${t('vat.filing.yearEnd')}` : message,
      confirmLabel: t('vat.filing.confirm'),
    });
    if (!isConfirmed) return;
    const { data } = await fileVatReturn({ from, to, payableTax });
    if (data) showSuccessToast(t('vat.filing.done'));
  }

  return (
    <Button
      label={t(`vat.filing.${kind}.action`)}
      disabled={disabled}
      requiresServer
      onPress={confirmFiling}
    />
  );
}
