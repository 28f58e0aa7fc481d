import type { ForecastExplanation } from '@treuva/domain/contract/dashboard';
import { useTranslation } from 'react-i18next';
import { formatMonth } from '../../i18n/i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useGetForecastQuery } from '../../services/dashboard';
import { Amount, Button, Card, DetailRow, ListRow, RowGroup, Section, Text } from '../common';

export function DueInvoicesSection({ dueInvoices, hasMoreDueInvoices }: ForecastExplanation) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: forecast } = useGetForecastQuery();
  return (
    <Section title={t('home.figures.receivablesDue')}>
      <Card>
        <Text color="secondary">{t('home.forecast.dueHint')}</Text>
        {forecast?.months.map(({ month, receivablesDue }) => (
          <DetailRow key={month} label={formatMonth(month)}>
            <Amount value={receivablesDue} />
          </DetailRow>
        ))}
      </Card>
      {dueInvoices.length > 0 && (
        <RowGroup>
          {dueInvoices.map(({ id, contactName, number, dueDate, openAmount }) => (
            <ListRow
              key={id}
              title={contactName}
              subtitle={`${number} · ${t('home.dueOn', { date: dueDate })}`}
              trailing={<Amount value={openAmount} showsCurrency={false} />}
              onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: id })}
            />
          ))}
        </RowGroup>
      )}
      {(hasMoreDueInvoices || dueInvoices.length === 0) && (
        <Button
          label={t('home.forecast.allOpenInvoices')}
          variant="link"
          onPress={() => navigation.navigate('InvoiceList', { filter: 'open' })}
        />
      )}
    </Section>
  );
}
