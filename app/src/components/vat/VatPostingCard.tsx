import type { VatPosting } from '@treuva/domain/contract/vat';
import { formatPercentage } from '@treuva/domain/money';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks/usePermission';
import { useAppNavigation } from '../../navigation/routes';
import { useSetZeroRateReasonMutation } from '../../services/vat';
import { EntryHeading } from '../books/EntryCard';
import { Amount, Card, Text, Touchable } from '../common';
import { ReasonButton } from './ReasonButton';

export const VatPostingCard = memo(function VatPostingCard({ posting }: { posting: VatPosting }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAssign = usePermission('books.write');
  const [setReason] = useSetZeroRateReasonMutation();
  const { entryId, vatRate, zeroRateReason, figureAmount } = posting;
  return (
    <Card>
      <Touchable onPress={() => navigation.push('JournalEntry', { entryId })}>
        <EntryHeading
          rows={[posting]}
          trailing={<Amount value={figureAmount} showsCurrency={false} />}
        />
        {vatRate && (
          <Text variant="caption" color="secondary">
            {t('vat.postings.rate', { rate: formatPercentage(vatRate) })}
          </Text>
        )}
      </Touchable>
      {vatRate === '0' && canAssign && (
        <ReasonButton
          label={zeroRateReason ? t('vat.reasons.change') : t('vat.reasons.choose')}
          variant="secondary"
          selectedReason={zeroRateReason ?? undefined}
          onSelect={reason => setReason({ entryId, reason })}
        />
      )}
    </Card>
  );
});
