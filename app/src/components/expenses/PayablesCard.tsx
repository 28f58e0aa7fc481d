import type { ExpenseSummary } from '@treuva/domain/contract/expenses';
import { isPositive } from '@treuva/domain/money';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';
import { Amount, Card, Fill, IconTile, Row, Text } from '../common';

export function PayablesCard({ summary }: { summary: ExpenseSummary }) {
  const { unpaidCount, unpaidTotal, overdueTotal } = summary;
  const { t } = useTranslation();
  return (
    <Card $tone="brand" accessible>
      <Row $gap={12}>
        <Fill $gap={2}>
          <Text variant="label" color="brand">
            {t('expenses.unpaidBills', { count: unpaidCount })}
          </Text>
          <Amount value={unpaidTotal} variant="figure" />
          {isPositive(overdueTotal) && (
            <Text variant="caption" color="danger">
              {t('expenses.overdueShare', { overdueTotal })}
            </Text>
          )}
        </Fill>
        <IconTile icon={CalendarClock} size={44} />
      </Row>
    </Card>
  );
}
