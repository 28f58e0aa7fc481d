import type { VatFiling } from '@treuva/domain/contract/vat';
import { formatPeriod, isSamePeriod, toZurichDate } from '@treuva/domain/dates';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Amount, ListRow, RowGroup, Section } from '../common';

function FilingRow({ filing, isCorrection }: { filing: VatFiling; isCorrection: boolean }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { filedAt, amounts, entryId } = filing;
  const date = toZurichDate(new Date(filedAt));
  return (
    <ListRow
      title={t(isCorrection ? 'vat.filing.correction.title' : 'vat.filing.first.title', { date })}
      subtitle={formatPeriod(filing)}
      trailing={<Amount value={amounts.payableTax} showsCurrency={false} />}
      onPress={entryId ? () => navigation.push('JournalEntry', { entryId }) : undefined}
    />
  );
}

export function FilingHistory({ filings }: { filings: VatFiling[] }) {
  const { t } = useTranslation();
  if (filings.length === 0) return null;
  return (
    <Section title={t('vat.filing.history')}>
      <RowGroup>
        {filings.map(filing => (
          <FilingRow
            key={filing.id}
            filing={filing}
            isCorrection={filing !== filings.find(other => isSamePeriod(other, filing))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
