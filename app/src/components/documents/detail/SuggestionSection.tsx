import { formatDate } from '@treuva/domain/dates';
import { formatPercentage } from '@treuva/domain/money';
import type { ReceiptSuggestion } from '@treuva/domain/receipts/suggestion';
import { formatIban } from '@treuva/domain/swiss/iban';
import { formatReference } from '@treuva/domain/swiss/reference';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { Card, Chip, DetailRow, Row, Section, Text } from '../../common';
import { useIsVatRegistered } from '../../company/useIsVatRegistered';
import { formatTotal } from '../formatting';

interface SuggestionSectionProps {
  suggestion: ReceiptSuggestion;
  isBooked: boolean;
}

function formatValues(suggestion: ReceiptSuggestion) {
  const { supplier, date, vat, dueDate, supplierUid, iban, reference } = suggestion;
  const values = [
    { field: 'supplier', text: supplier },
    { field: 'date', text: date && formatDate(date) },
    { field: 'total', text: formatTotal(suggestion) },
    { field: 'vat', text: vat.map(({ rate }) => formatPercentage(rate)).join(', ') },
    { field: 'dueDate', text: dueDate && formatDate(dueDate) },
    { field: 'supplierUid', text: supplierUid },
    { field: 'iban', text: iban && formatIban(iban) },
    { field: 'reference', text: reference && formatReference(reference) },
  ] as const;
  return values.filter(({ text }) => text);
}

/** The values read from the document. Doubtful ones are marked until a person has booked it. */
export function SuggestionSection({ suggestion, isBooked }: SuggestionSectionProps) {
  const { t } = useTranslation();
  const isVatRegistered = useIsVatRegistered();
  const values = formatValues(suggestion).filter(({ field }) => isVatRegistered || field !== 'vat');
  if (values.length === 0) return null;
  return (
    <Section
      title={t('documents.values.title')}
      action={
        suggestion.source === 'qr' && (
          <Chip tone="good" icon={QrCode} label={t('documents.values.fromQrCode')} />
        )
      }
    >
      <Card>
        {values.map(({ field, text }) => (
          <DetailRow key={field} label={t(`documents.values.${field}`)}>
            <Row style={{ flexShrink: 1 }}>
              {!isBooked && suggestion.doubtfulFields.includes(field) && (
                <Chip tone="attention" label={t('documents.values.doubtful')} />
              )}
              <Text selectable variant={field === 'total' ? 'strong' : 'body'}>
                {text}
              </Text>
            </Row>
          </DetailRow>
        ))}
      </Card>
    </Section>
  );
}
