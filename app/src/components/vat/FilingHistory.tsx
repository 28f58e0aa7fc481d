import type { VatFiling } from '@treuva/domain/contract/vat';
import { formatPeriod, formatTimestamp } from '@treuva/domain/dates';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Amount, ListRow, RowGroup, Section } from '../common';

export function FilingHistory({ filings }: { filings: VatFiling[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (filings.length === 0) return null;
  return (
    <Section title={t('vat.filing.history')}>
      <RowGroup>
        {filings.map(({ id, from, to, filedAt, amounts, entryId }) => (
          <ListRow
            key={id}
            title={formatTimestamp(filedAt)}
            subtitle={formatPeriod({ from, to })}
            trailing={<Amount value={amounts.payableTax} />}
            onPress={entryId ? () => navigation.push('JournalEntry', { entryId }) : undefined}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
