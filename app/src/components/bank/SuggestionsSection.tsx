import type { BankLine } from '@treuva/domain/bank/line';
import { getSignedAmount } from '@treuva/domain/bank/statement';
import type { Suggestion } from '@treuva/domain/bank/suggestions';
import type { Money } from '@treuva/domain/money';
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

interface SuggestionCardsProps {
  line: BankLine;
  suggestions: Suggestion[];
  vatBalance: Money;
}

function SuggestionCards({ line, suggestions, vatBalance }: SuggestionCardsProps) {
  const { t } = useTranslation();
  const { acceptSuggestion, settleVat } = useLineResolution(line);
  // A recorded instalment can equal the remaining balance, and must not be posted twice.
  const hasMatchingEntry = suggestions.some(({ type }) => type === 'entry');
  const settlesVat = vatBalance === getSignedAmount(line) && !hasMatchingEntry;
  const recommendsFirst = !settlesVat && line.reviewReason !== 'possible_duplicate';
  return (
    <>
      {settlesVat && <VatSettlementCard onAccept={settleVat} />}
      {suggestions.length === 0 && !settlesVat && (
        <Text color="secondary">{t('bank.suggestions.none')}</Text>
      )}
      {suggestions.map((suggestion, index) => (
        <SuggestionCard
          key={suggestion.id}
          suggestion={suggestion}
          isBest={index === 0 && recommendsFirst}
          onAccept={() => acceptSuggestion(suggestion)}
        />
      ))}
    </>
  );
}

export function SuggestionsSection({ line }: { line: BankLine }) {
  const { t } = useTranslation();
  const query = useListBankSuggestionsQuery({ id: line.id });
  const vatBalance = useVatSettlementBalance();
  return (
    <Section title={t('bank.suggestions.title')}>
      <QueryView query={query} skeletonCardCount={1}>
        {({ items }) => <SuggestionCards line={line} suggestions={items} vatBalance={vatBalance} />}
      </QueryView>
    </Section>
  );
}
