import type { BankImportSummary } from '@treuva/domain/contract/bank';
import { getAbsoluteMoney, isZero } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import { Button, DetailRow, Notice, Sheet } from '../common';

const COUNT_NAMES = ['matched', 'toReview', 'duplicates', 'pending'] as const;

interface ImportSummarySheetProps {
  summary: BankImportSummary;
  onClose: () => void;
}

export function ImportSummarySheet({ summary, onClose }: ImportSummarySheetProps) {
  const { t } = useTranslation();
  const gap = getAbsoluteMoney(summary.balanceGap);
  return (
    <Sheet
      title={t('bank.import.done')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      {COUNT_NAMES.map(name => (
        <DetailRow key={name} label={t(`bank.import.${name}`)}>
          {String(summary[name])}
        </DetailRow>
      ))}
      {!isZero(gap) && (
        <Notice tone="attention" message={t('bank.import.balanceGap', { amount: gap })} />
      )}
      {summary.hasInvalidCharacters && (
        <Notice tone="attention" message={t('bank.import.invalidCharacters')} />
      )}
    </Sheet>
  );
}
