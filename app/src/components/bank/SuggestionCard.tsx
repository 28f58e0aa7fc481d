import type { Suggestion } from '@treuva/domain/bank/suggestions';
import { getEntryLabel } from '@treuva/domain/books/descriptions';
import { formatDate } from '@treuva/domain/dates';
import { isZero } from '@treuva/domain/money';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/i18n';
import { Amount, Button, Card, Chip, Column, Row, Text } from '../common';

interface SuggestionCardProps {
  suggestion: Suggestion;
  isBest: boolean;
  onAccept: () => Promise<void>;
}

export function SuggestionCard({ suggestion, isBest, onAccept }: SuggestionCardProps) {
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
        onPress={onAccept}
      />
    </Card>
  );
}
