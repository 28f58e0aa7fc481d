import type { BankLine } from '@treuva/domain/bank/line';
import { getSignedAmount } from '@treuva/domain/bank/statement';
import { useTranslation } from 'react-i18next';
import { useListBankSuggestionsQuery } from '../../services/bank';
import { Button, Card, Column, QueryView, Section, Text } from '../common';
import { useVatSettlementBalance } from '../vat/useVatSettlementBalance';
import { SuggestionCard } from './SuggestionCard';
import { useLineResolution } from './useLineResolution';

function VatSettlementCard({ onAccept }: { onAccept: () => Promise<void> }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Column $gap={2}>
        <Text variant="strong">{t('bank.suggestions.vat.title')}</Text>
        <Text variant="caption" color="secondary">
          {t('bank.suggestions.vat.message')}
        </Text>
      </Column>
      <Button label={t('bank.suggestions.vat.accept')} requiresServer onPress={onAccept} />
    </Card>
  );
}

export function SuggestionsSection({ line }: { line: BankLine }) {
  const { t } = useTranslation();
  const query = useListBankSuggestionsQuery({ id: line.id });
  const { acceptSuggestion, settleVat } = useLineResolution(line);
  const settlesVat = useVatSettlementBalance() === getSignedAmount(line);
  return (
    <Section title={t('bank.suggestions.title')}>
      <QueryView query={query} skeletonCardCount={1}>
        {({ items }) => (
          <>
            {settlesVat && <VatSettlementCard onAccept={settleVat} />}
            {items.length === 0 && !settlesVat && (
              <Text color="secondary">{t('bank.suggestions.none')}</Text>
            )}
            {items.map((suggestion, index) => (
              <SuggestionCard
                key={suggestion.id}
                suggestion={suggestion}
                isBest={index === 0 && !settlesVat}
                onAccept={() => acceptSuggestion(suggestion)}
              />
            ))}
          </>
        )}
      </QueryView>
    </Section>
  );
}
