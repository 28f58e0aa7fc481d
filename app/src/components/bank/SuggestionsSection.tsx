import type { Suggestion } from '@treuva/domain/bank/suggestions';
import { getEntryLabel } from '@treuva/domain/books/descriptions';
import { formatDate } from '@treuva/domain/dates';
import { isZero } from '@treuva/domain/money';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { useListBankSuggestionsQuery } from '../../services/bank';
import { Amount, Button, Card, Chip, Column, QueryView, Row, Section, Text } from '../common';

type AcceptHandler = (suggestion: Suggestion) => Promise<void>;

interface SuggestionCardProps {
  suggestion: Suggestion;
  isBest: boolean;
  onAccept: AcceptHandler;
}

function SuggestionCard({ suggestion, isBest, onAccept }: SuggestionCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { type, sourceType, name, invoiceNumber, date, amount, matchedBy } = suggestion;
  const source = [getEntryLabel(sourceType, language), invoiceNumber].filter(Boolean).join(' ');
  const isClosedInvoice = type === 'invoice' && isZero(amount);
  return (
    <Card>
      <Column $gap={2}>
        <Text variant="strong" numberOfLines={2}>
          {name ?? source}
        </Text>
        <Text variant="caption" color="secondary">{`${source} · ${formatDate(date)}`}</Text>
      </Column>
      <Row $justify="space-between" $wrap>
        {isClosedInvoice ? (
          <Chip label={t('reports.nothingOpenTitle')} />
        ) : (
          <Amount value={amount} />
        )}
        <Row $gap={4} $wrap>
          {matchedBy.map(criterion => (
            <Chip
              key={criterion}
              label={t(`bank.suggestions.matchedBy.${criterion}`)}
              tone="good"
              icon={Check}
            />
          ))}
        </Row>
      </Row>
      <Button
        label={
          isClosedInvoice ? t('payments.overpayment.confirm') : t(`bank.suggestions.accept.${type}`)
        }
        variant={isBest ? 'primary' : 'secondary'}
        requiresServer
        onPress={() => onAccept(suggestion)}
      />
    </Card>
  );
}

interface SuggestionsSectionProps {
  lineId: string;
  onAccept: AcceptHandler;
}

export function SuggestionsSection({ lineId, onAccept }: SuggestionsSectionProps) {
  const { t } = useTranslation();
  const query = useListBankSuggestionsQuery({ id: lineId });
  return (
    <Section title={t('bank.suggestions.title')}>
      <QueryView query={query} skeletonCardCount={1}>
        {({ items }) => (
          <Column>
            {items.length === 0 && <Text color="secondary">{t('bank.suggestions.none')}</Text>}
            {items.map((suggestion, index) => (
              <SuggestionCard
                key={suggestion.id}
                suggestion={suggestion}
                isBest={index === 0}
                onAccept={onAccept}
              />
            ))}
          </Column>
        )}
      </QueryView>
    </Section>
  );
}
