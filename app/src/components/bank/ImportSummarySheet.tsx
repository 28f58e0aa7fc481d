import type { BankImportSummary } from '@treuva/domain/contract/bank';
import { getAbsoluteMoney, isZero } from '@treuva/domain/money';
import { useTranslation } from 'react-i18next';
import { Button, DetailRow, Notice, Sheet } from '../common';

interface ImportSummarySheetProps {
  summary: BankImportSummary;
  onClose: () => void;
}

export function ImportSummarySheet({ summary, onClose }: ImportSummarySheetProps) {
  const { t } = useTranslation();
  const { matched, toReview, duplicates, pending } = summary;
  const gap = getAbsoluteMoney(summary.balanceGap);
  return (
    <Sheet
      title={t('bank.import.done')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <DetailRow label={t('bank.import.matched')}>{String(matched)}</DetailRow>
      <DetailRow label={t('bank.import.toReview')}>{String(toReview)}</DetailRow>
      <DetailRow label={t('bank.import.duplicates')}>
        {duplicates > 0 && String(duplicates)}
      </DetailRow>
      <DetailRow label={t('bank.import.pending')}>{pending > 0 && String(pending)}</DetailRow>
      {!isZero(gap) && (
        <Notice tone="attention" message={t('bank.import.balanceGap', { amount: gap })} />
      )}
    </Sheet>
  );
}
